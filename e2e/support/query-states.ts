import { expect, type Page } from '@playwright/test';

import { type Account, getDemoAccount } from './accounts';
import { captureOfflineScreen, captureScreen } from './capture';
import { test } from './fixtures';
import {
  type ApiPath,
  failResponse,
  holdResponse,
  replaceResponse,
} from './responses';

interface QueryScreen {
  readonly name: string;
  readonly path: string | ((account: Account) => string);
  /** The request that the screen's content waits for. */
  readonly apiPath: ApiPath;
  readonly role?: 'user' | 'moderator';
  /** Text of the demo data. Adds the captures `<name>` and `<name>-offline`. */
  readonly loadedText?: string;
  /** Adds the capture `<name>-empty`. */
  readonly emptyText?: string;
  /** Adds the capture `<name>-guest`. */
  readonly guestText?: string;
}

/** The states of a query without data, each with its cause and its element. */
export const FALLBACK_STATES = [
  {
    state: 'loading',
    interceptResponse: holdResponse,
    getIndicator: (page: Page) =>
      page.getByRole('progressbar', { name: 'Loading' }),
  },
  {
    state: 'error',
    interceptResponse: failResponse,
    getIndicator: (page: Page) =>
      page.getByRole('button', { name: 'Try again' }),
  },
];

async function waitForText(page: Page, text: string): Promise<void> {
  await expect(page.getByText(text).first()).toBeVisible();
}

/** Declares a test that captures `path` as a guest, once it shows `expectedText`. */
export function testGuestScreen(
  name: string,
  path: QueryScreen['path'],
  expectedText: string
): void {
  test(name, async ({ createDevice }) => {
    const page = await createDevice();
    await page.goto(
      typeof path === 'string' ? path : path(await getDemoAccount())
    );
    await waitForText(page, expectedText);
    await captureScreen(page, name);
  });
}

/** Declares one test per state. It always captures `<name>-loading` and `<name>-error`. */
export function testQueryStates({
  name,
  path,
  apiPath,
  role,
  loadedText,
  emptyText,
  guestText,
}: QueryScreen): void {
  function testState(
    state: string,
    interceptResponse: typeof holdResponse | null,
    captureState: (page: Page) => Promise<void>
  ): void {
    test(`${name} ${state}`, async ({ createDevice }) => {
      const account = await getDemoAccount(role);
      const page = await createDevice({ account });
      await interceptResponse?.(page, apiPath);
      await page.goto(typeof path === 'string' ? path : path(account));
      await captureState(page);
    });
  }

  for (const { state, interceptResponse, getIndicator } of FALLBACK_STATES)
    testState(state, interceptResponse, async (page) => {
      await expect(getIndicator(page).first()).toBeVisible();
      await captureScreen(page, `${name}-${state}`);
    });
  if (emptyText)
    testState('empty', replaceResponse, async (page) => {
      await waitForText(page, emptyText);
      await captureScreen(page, `${name}-empty`);
    });
  if (loadedText)
    testState('loaded and offline', null, async (page) => {
      await waitForText(page, loadedText);
      await captureScreen(page, name);
      await captureOfflineScreen(page, `${name}-offline`);
    });
  if (guestText) testGuestScreen(`${name}-guest`, path, guestText);
}
