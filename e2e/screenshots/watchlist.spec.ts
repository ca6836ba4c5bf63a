import {
  captureScreen,
  expect,
  getDemoAccount,
  setOffline,
  test,
  testQueryStates,
} from '../support';

test('watchlist', async ({ createDevice }) => {
  const page = await createDevice({ account: await getDemoAccount() });
  await page.goto('/watchlist');
  await expect(page.getByText('SD70ACe').first()).toBeVisible();
  await captureScreen(page, 'watchlist');

  await setOffline(page, true);
  await captureScreen(page, 'watchlist-offline');
});

test('watchlist with notifications blocked', async ({ createDevice }) => {
  const page = await createDevice({
    account: await getDemoAccount(),
    deniedPermissions: ['notifications'],
  });
  await page.goto('/watchlist');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'watchlist-blocked');
});

test('watchlist as a guest', async ({ createDevice }) => {
  const page = await createDevice();
  await page.goto('/watchlist');
  await expect(page.getByText('Sign in to continue')).toBeVisible();
  await captureScreen(page, 'watchlist-guest');
});

testQueryStates({
  name: 'watchlist',
  path: '/watchlist',
  apiPath: '/watchlist',
  emptyText: 'No units watched',
});
