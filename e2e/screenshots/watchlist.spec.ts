import {
  captureScreen,
  expect,
  getDemoAccount,
  test,
  testQueryStates,
  transformResponse,
} from '../support';

const LONG_SCHEME =
  'Central Railroad of New Jersey heritage, with the Statue of Liberty on each side';

test('watchlist with the longest text', async ({ createDevice }) => {
  const page = await createDevice({ account: await getDemoAccount() });
  await transformResponse<{ items: object[] }>(
    page,
    '/watchlist',
    (watchlist) => ({
      ...watchlist,
      items: watchlist.items.map((watch) => ({
        ...watch,
        scheme: LONG_SCHEME,
        lastSighting: null,
      })),
    })
  );
  await page.goto('/watchlist');
  await expect(page.getByText('Statue of Liberty').first()).toBeVisible();
  await captureScreen(page, 'watchlist-longest');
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

testQueryStates({
  name: 'watchlist',
  path: '/watchlist',
  apiPath: '/watchlist',
  loadedText: 'SD70ACe',
  emptyText: 'No units watched',
  guestText: 'Sign in to continue',
});
