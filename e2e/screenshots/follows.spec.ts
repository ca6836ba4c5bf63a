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

test('people search', async ({ createDevice }) => {
  const page = await createDevice({ account: await getDemoAccount() });
  await page.goto('/people');
  await expect(page.getByText('Recently trackside')).toBeVisible();
  await captureScreen(page, 'people');

  await captureOfflineScreen(page, 'people-offline');
  await setOffline(page, false);

  await page.getByRole('searchbox').fill('zzz');
  await expect(page.getByText('No one has that handle')).toBeVisible();
  await captureScreen(page, 'people-empty');
});

test('blocked people', async ({ createDevice }) => {
  const account = await createUser();
  const blockedUser = await createUser({ handle: 'wrong_side_of_tracks' });
  await account.api.post('/blocks', { blockedId: blockedUser.id });
  const page = await createDevice({ account });
  await page.goto('/settings/blocked');
  await expect(page.getByText('@wrong_side_of_tracks')).toBeVisible();
  await captureScreen(page, 'blocked');

  await captureOfflineScreen(page, 'blocked-offline');
  await setOffline(page, false);

  await page.getByRole('button', { name: 'Unblock' }).click();
  await expect(page.getByText('You haven’t blocked anyone')).toBeVisible();
  await captureScreen(page, 'blocked-empty');
});

test('following nobody', async ({ createDevice }) => {
  const account = await createUser();
  const page = await createDevice({ account });
  await page.goto(`/user/${account.id}/follows?list=following`);
  await expect(page.getByText('Not following anyone yet')).toBeVisible();
  await captureScreen(page, 'following-empty');
});

testQueryStates({
  name: 'followers',
  path: ({ id }) => `/user/${id}/follows`,
  apiPath: /\/followers$/,
  loadedText: '@curve_watcher',
  emptyText: 'No followers yet',
  guestText: '@curve_watcher',
});
testQueryStates({
  name: 'people',
  path: '/people',
  apiPath: '/users',
  guestText: 'Recently trackside',
});
testQueryStates({
  name: 'blocked',
  path: '/settings/blocked',
  apiPath: '/blocks',
  guestText: 'Sign in to continue',
});
