import {
  captureScreen,
  expect,
  getDemoAccount,
  test,
  testQueryStates,
} from '../support';

test('watchlist with notifications blocked', async ({ createDevice }) => {
  const page = await createDevice({
    account: await getDemoAccount(),
    deniedPermissions: ['notifications'],
  });
  await page.goto('/watchlist');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'watchlist-blocked');
});

testQueryStates({
  name: 'watchlist',
  path: '/watchlist',
  apiPath: '/watchlist',
  loadedText: 'SD70ACe',
  emptyText: 'No units watched',
  guestText: 'Sign in to continue',
});
