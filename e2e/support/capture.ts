import { join } from 'node:path';

import { expect, type Locator, type Page } from '@playwright/test';

import { setOffline } from './device';
import { type ScreenSize, setScreenSize } from './screen-sizes';

const OUTPUT_DIRECTORY = 'screenshots';
const RELAYOUT_DURATION_MS = 500;
const POLL_INTERVAL_MS = 100;
const DRAW_TIMEOUT_MS = 30_000;

type Variant = readonly [ScreenSize, 'light' | 'dark'];

/** Ordered so that each step changes either the size or the scheme. */
const ALL_VARIANTS: readonly Variant[] = [
  ['regular', 'light'],
  ['regular', 'dark'],
  ['small', 'dark'],
  ['small', 'light'],
];

const QUICK_VARIANTS: readonly Variant[] = [
  ['small', 'dark'],
  ['regular', 'light'],
];

/** Draws a phone's clock and home indicator in the safe-area insets. */
const SYSTEM_BARS_CSS = `
  html::before, html::after { position: fixed; z-index: 9999; color: #111; }
  html::before {
    content: '9:41';
    top: 0;
    left: 11%;
    font: 15px/env(safe-area-inset-top) Inter_600SemiBold, sans-serif;
  }
  html::after {
    content: '';
    left: 33%;
    right: 33%;
    bottom: 8px;
    height: min(5px, env(safe-area-inset-bottom));
    border-radius: 3px;
    background: currentColor;
  }
  @media (prefers-color-scheme: dark) {
    html::before, html::after { color: #fff; }
  }
`;

/**
 * In the browser, expo-image's fade leaves a photo transparent when its
 * `load` event fires twice before the first frame.
 */
const OPAQUE_PHOTOS_CSS = '[data-expoimage] img { opacity: 1 !important; }';

/** Runs in the page. Returns the HTML of each visible map or photo that is not drawn. */
function findLoadingElements(): string[] {
  const busyMaps = document.querySelectorAll(
    '[data-testid=map]:not([aria-busy=false])'
  );
  // expo-image fetches a photo that needs headers before it adds the <img>.
  const fetchingPhotos = document.querySelectorAll(
    '[data-expoimage] > div:empty'
  );
  for (const image of document.images) image.loading = 'eager';
  const loadingImages = [...document.images].filter((image) => !image.complete);
  return [...busyMaps, ...fetchingPhotos, ...loadingImages]
    .filter((element) => element.checkVisibility())
    .map((element) => element.outerHTML);
}

async function waitUntilDrawn(page: Page): Promise<void> {
  await page.waitForTimeout(RELAYOUT_DURATION_MS);
  await expect
    .poll(() => page.evaluate(findLoadingElements), {
      intervals: [POLL_INTERVAL_MS],
      timeout: DRAW_TIMEOUT_MS,
    })
    .toEqual([]);
}

/**
 * Writes `screenshots/<name>.<size>-<scheme>.png` for both sizes and schemes.
 *
 * @param subject - Scrolled into view at each size.
 */
export async function captureScreen(
  page: Page,
  name: string,
  subject?: Locator
): Promise<void> {
  // The app can miss a change of scheme while it launches.
  await subject?.waitFor();
  const variants = process.env.QUICK_CAPTURE ? QUICK_VARIANTS : ALL_VARIANTS;
  for (const [size, colorScheme] of variants) {
    await setScreenSize(page, size);
    await page.emulateMedia({ colorScheme });
    await subject?.scrollIntoViewIfNeeded();
    await waitUntilDrawn(page);
    await page.screenshot({
      path: join(OUTPUT_DIRECTORY, `${name}.${size}-${colorScheme}.png`),
      style: SYSTEM_BARS_CSS + OPAQUE_PHOTOS_CSS,
      // Ends a photo's fade-in.
      animations: 'disabled',
    });
  }
  await setScreenSize(page, 'regular');
  // The app applies new insets after a transition. An earlier click can miss.
  await waitUntilDrawn(page);
}

/** Takes the device offline, and captures the screen with its offline banner. */
export async function captureOfflineScreen(
  page: Page,
  name: string
): Promise<void> {
  await setOffline(page, true);
  await expect(
    page.getByText('You’re offline').filter({ visible: true }).first()
  ).toBeVisible();
  await captureScreen(page, name);
}
