import {
  captureScreen,
  expect,
  getDemoAccount,
  LONG_LOCALITY,
  LONG_ROSTER_TEXT,
  test,
  testQueryStates,
  transformItems,
} from '../support';

test('watchlist with the longest text', async ({ createDevice }) => {
  const page = await createDevice({ account: await getDemoAccount() });
  await transformItems(page, '/watchlist', (watch) => ({
    ...watch,
    scheme: LONG_ROSTER_TEXT,
    lastSighting: null,
  }));
  await page.goto('/watchlist');
  await expect(page.getByText('Statue of Liberty').first()).toBeVisible();
  await captureScreen(page, 'watchlist-longest');
});

test('watchlist with the longest number and locality', async ({
  createDevice,
}) => {
  const page = await createDevice({ account: await getDemoAccount() });
  await transformItems<{ lastSighting: object | null }>(
    page,
    '/watchlist',
    (watch, index) => ({
      ...watch,
      number: `WWWWW${index}`,
      lastSighting: watch.lastSighting && {
        ...watch.lastSighting,
        locality: LONG_LOCALITY,
      },
    })
  );
  await page.goto('/watchlist');
  await expect(page.getByText(LONG_LOCALITY).first()).toBeVisible();
  await captureScreen(page, 'watchlist-longest-sighting');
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
