import {
  captureOfflineScreen,
  captureScreen,
  createUser,
  expect,
  getDemoAccount,
  setOffline,
  test,
  testQueryStates,
} from '../support';

test('logbook', async ({ createDevice }) => {
  const page = await createDevice({ account: await getDemoAccount() });
  await page.goto('/logbook');
  await expect(page.getByText('Heritage units')).toBeVisible();
  await captureScreen(page, 'logbook');

  await captureOfflineScreen(page, 'logbook-offline');
  await setOffline(page, false);

  await page.getByRole('radio', { name: 'By model' }).click();
  await page
    .getByRole('button', { name: /^Show all/ })
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'logbook-models');

  await page.getByText('First seen').nth(2).scrollIntoViewIfNeeded();
  await captureScreen(page, 'logbook-units');
});

test('empty logbook', async ({ createDevice }) => {
  const page = await createDevice({ account: await createUser() });
  await page.goto('/logbook');
  await expect(page.getByText('Your logbook is empty')).toBeVisible();
  await captureScreen(page, 'logbook-empty');
});

testQueryStates({
  name: 'logbook',
  path: '/logbook',
  apiPath: '/logbook',
  guestText: 'Sign in to continue',
});
