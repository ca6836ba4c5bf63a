import {
  capture,
  createUser,
  expect,
  getDemoAccount,
  holdResponse,
  test,
} from '../support';

test('logbook', async ({ createDevice }) => {
  const page = await createDevice({ account: await getDemoAccount() });
  await page.goto('/logbook');
  await expect(page.getByText('Heritage units')).toBeVisible();
  await capture(page, 'logbook');

  await page.getByRole('radio', { name: 'By model' }).click();
  await page.getByText('First seen').nth(2).scrollIntoViewIfNeeded();
  await capture(page, 'logbook-units');
});

test('empty logbook', async ({ createDevice }) => {
  const page = await createDevice({ account: await createUser() });
  await page.goto('/logbook');
  await expect(page.getByText('Your logbook is empty')).toBeVisible();
  await capture(page, 'logbook-empty');
});

test('loading logbook', async ({ createDevice }) => {
  const page = await createDevice({ account: await getDemoAccount() });
  await holdResponse(page, '/logbook');
  await page.goto('/logbook');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture(page, 'logbook-loading');
});
