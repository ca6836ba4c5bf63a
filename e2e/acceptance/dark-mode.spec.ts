import type { Page } from '@playwright/test';

import { createUser, expect, test } from '../support';

const PATHS = [
  '/',
  '/gallery',
  '/log',
  '/roster',
  '/profile',
  '/edits',
  '/giveaways',
  '/messages',
  '/legal/rules',
];
/** Photos cover much of the gallery. A light screen measures below 0.1. */
const MIN_DARK_FRACTION = 0.3;

/** The fraction of the screen's pixels whose every channel is below 25%. */
async function measureDarkFraction(page: Page) {
  const screenshot = await page.screenshot();
  return page.evaluate(async (base64) => {
    const response = await fetch(`data:image/png;base64,${base64}`);
    const image = await createImageBitmap(await response.blob());
    const context = new OffscreenCanvas(image.width, image.height).getContext(
      '2d'
    );
    if (!context) throw new Error('The canvas has no 2D context');
    context.drawImage(image, 0, 0);
    const { data } = context.getImageData(0, 0, image.width, image.height);
    const pixels = new Uint32Array(data.buffer);
    return (
      pixels.filter((pixel) => (pixel & 0xc0c0c0) === 0).length / pixels.length
    );
  }, screenshot.toString('base64'));
}

test('with the dark theme, every screen and the map are dark', async ({
  createDevice,
}) => {
  test.slow();
  const page = await createDevice({ account: await createUser() });
  await page.goto('/settings');
  await expect(page.getByText('Appearance')).toBeVisible();
  expect(await measureDarkFraction(page)).toBeLessThan(0.1);

  await page.getByRole('radio', { name: 'Dark' }).click();

  await expect
    .poll(() => measureDarkFraction(page))
    .toBeGreaterThan(MIN_DARK_FRACTION);
  for (const path of PATHS) {
    await page.goto(path);
    await expect(page.getByRole('heading').first()).toBeVisible();
    if (path === '/')
      await expect(page.getByTestId('map')).toHaveAttribute(
        'aria-busy',
        'false'
      );
    expect(await measureDarkFraction(page), path).toBeGreaterThan(
      MIN_DARK_FRACTION
    );
  }
});

test("the theme follows the account to the user's other phone", async ({
  createDevice,
}) => {
  const account = await createUser();
  const firstPhone = await createDevice({ account });
  await firstPhone.goto('/settings');
  await firstPhone.getByRole('radio', { name: 'Dark' }).click();
  await expect
    .poll(async () => (await account.api.get('/me')).data.theme)
    .toBe('dark');

  const secondPhone = await createDevice({ account });
  await secondPhone.goto('/settings');

  await expect(secondPhone.getByRole('radio', { name: 'Dark' })).toBeChecked();
});
