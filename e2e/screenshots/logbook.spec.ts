import {
  captureOfflineScreen,
  captureScreen,
  createUser,
  expect,
  getDemoAccount,
  logSighting,
  markFirstBadgeSeen,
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

test('logbook without heritage units', async ({ createDevice }) => {
  const account = await createUser();
  await logSighting(account, {
    locomotives: [{ number: '9354' }],
    visibility: 'followers',
  });
  await markFirstBadgeSeen(account);
  const page = await createDevice({ account });
  await page.goto('/logbook');
  await page.getByRole('checkbox', { name: 'Heritage' }).click();
  const action = page.getByRole('button', { name: 'Open the roster' });
  await expect(action).toBeVisible();
  await captureScreen(page, 'logbook-heritage-empty', action);
});

testQueryStates({
  name: 'logbook',
  path: '/logbook',
  apiPath: '/logbook',
  guestText: 'Sign in to continue',
});
