import type { Browser, Locator, Page } from '@playwright/test';

import type { Position } from '@/core/geography/position';
import type { Session } from '@/core/session/session-context';

import type { Account } from './accounts';
import { getServerUrl } from './environment';
import { PHOTO_PATH } from './photos';
import { FOSTORIA } from './positions';
import { SCREEN_SIZES, setScreenSize } from './screen-sizes';

const PERMISSIONS = ['geolocation', 'camera', 'notifications'] as const;

export interface DeviceOptions {
  /** Without one, the device is a guest's. */
  readonly account?: Account;
  /** Defaults to Fostoria. */
  readonly position?: Position;
  /** Every other permission is granted. */
  readonly deniedPermissions?: readonly (typeof PERMISSIONS)[number][];
}

function toGeolocation({ lat, lng }: Position): {
  latitude: number;
  longitude: number;
} {
  return { latitude: lat, longitude: lng };
}

/** A blank page with storage of its own. */
export async function createDevicePage(
  browser: Browser,
  { account, position = FOSTORIA, deniedPermissions = [] }: DeviceOptions
): Promise<Page> {
  const localStorage = [{ name: 'dev.apiUrl', value: getServerUrl('api') }];
  if (account) {
    const session: Session = { token: account.token, userId: account.id };
    localStorage.push({ name: 'session', value: JSON.stringify(session) });
  }

  const context = await browser.newContext({
    baseURL: getServerUrl('web'),
    viewport: SCREEN_SIZES.regular.viewport,
    deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1),
    locale: 'en-US',
    timezoneId: 'America/New_York',
    reducedMotion: 'reduce',
    geolocation: toGeolocation(position),
    permissions: PERMISSIONS.filter(
      (name) => !deniedPermissions.includes(name)
    ),
    storageState: {
      cookies: [],
      origins: [{ origin: getServerUrl('web'), localStorage }],
    },
  });
  const page = await context.newPage();
  await setScreenSize(page, 'regular');
  return page;
}

export async function setPosition(
  page: Page,
  position: Position
): Promise<void> {
  await page.context().setGeolocation(toGeolocation(position));
}

/** Airplane mode. The app's own files still load, as they do on a phone. */
export async function setOffline(
  page: Page,
  isOffline: boolean
): Promise<void> {
  const context = page.context();
  const appFiles = `${getServerUrl('web')}/**`;
  if (isOffline) {
    await context.route(appFiles, async (route) =>
      route.fulfill({ response: await route.fetch() })
    );
  }
  await context.setOffline(isOffline);
  if (!isOffline) await context.unroute(appFiles);
}

/** Presses the control that opens the photo library, and picks photos. */
export async function pickPhotos(
  control: Locator,
  photoCount = 1
): Promise<void> {
  const chooser = control.page().waitForEvent('filechooser');
  await control.click();
  await (
    await chooser
  ).setFiles(Array.from({ length: photoCount }, () => PHOTO_PATH));
}
