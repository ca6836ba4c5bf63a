import type { Locator, Page } from '@playwright/test';

import { expect, setScreenSize, test } from '../support';

function getRows(page: Page): Locator {
  return page.getByRole('button').filter({ hasText: /bound/ });
}

test('the sheet is half open after a deep link', async ({ createDevice }) => {
  const page = await createDevice();
  await page.goto('/sign-in');

  await page.getByRole('button', { name: 'Look around first' }).click();

  await expect(getRows(page).nth(1)).toBeInViewport();
});

test('the sheet stays half open after a visit to a sighting', async ({
  createDevice,
}) => {
  const page = await createDevice();
  await page.goto('/');
  await getRows(page).first().click();

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(getRows(page).nth(1)).toBeInViewport();
});

test('the filter sheet fills a window that shrinks below its height', async ({
  createDevice,
}) => {
  const page = await createDevice();
  await page.goto('/');
  await page.getByRole('button', { name: /^Distance filter/ }).click();
  await expect(page.getByRole('button', { name: 'Done' })).toBeInViewport();

  await setScreenSize(page, 'small');

  const heading = page.getByRole('heading', { name: 'Filters' });
  await expect
    .poll(async () => (await heading.boundingBox())?.y)
    .toBeLessThan(100);
});

test('the map receives taps between the legend and the locate button', async ({
  createDevice,
}) => {
  const page = await createDevice();
  await page.goto('/');
  await expect(getRows(page).nth(1)).toBeInViewport();

  const isMapTopmost = await page
    .getByRole('button', { name: 'Go to my location' })
    .evaluate((button) => {
      const { left, top, width, height } = button.getBoundingClientRect();
      const element = document.elementFromPoint(left - width, top + height / 2);
      return Boolean(element?.closest('[data-testid=map]'));
    });

  expect(isMapTopmost).toBe(true);
});
