import { expect, type Page, test as baseTest } from '@playwright/test';

import { getDemoAccount } from './accounts';
import { createDevicePage, type DeviceOptions } from './device';

/** Chromium logs these itself: for a failed request, or a haptic before a tap. */
const BROWSER_ERROR_PATTERN =
  /^(Failed to load resource|WebSocket connection to|Blocked call to navigator\.vibrate)/;

interface Fixtures {
  /** Each call makes another device. Call `goto` on it to launch the app. */
  readonly createDevice: (options?: DeviceOptions) => Promise<Page>;
  /** A device of the demo moderator. */
  readonly moderatorPage: Page;
}

/** A test also fails when the app throws or logs an error. */
export const test = baseTest.extend<Fixtures>({
  createDevice: async ({ browser }, runTest) => {
    const pages: Page[] = [];
    const appErrors: string[] = [];

    await runTest(async (options = {}) => {
      const page = await createDevicePage(browser, options);
      page.on('pageerror', (error) =>
        appErrors.push(error.stack ?? error.message)
      );
      page.on('console', (message) => {
        const text = message.text();
        if (message.type() === 'error' && !BROWSER_ERROR_PATTERN.test(text))
          appErrors.push(text);
      });
      pages.push(page);
      return page;
    });

    for (const page of pages) {
      await page.unrouteAll({ behavior: 'ignoreErrors' });
      await page.context().unrouteAll({ behavior: 'ignoreErrors' });
      await page.context().close();
    }
    expect(appErrors).toEqual([]);
  },
  moderatorPage: async ({ createDevice }, runTest) => {
    const account = await getDemoAccount('moderator');
    await runTest(await createDevice({ account }));
  },
});
