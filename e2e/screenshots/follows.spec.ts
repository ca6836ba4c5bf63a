import { randomUUID } from 'node:crypto';

import {
  captureOfflineScreen,
  captureScreen,
  createUser,
  expect,
  getDemoAccount,
  LONG_HANDLE,
  replaceResponse,
  setOffline,
  test,
  testQueryStates,
  transformItems,
} from '../support';

test('people search', async ({ createDevice }) => {
  const page = await createDevice({ account: await getDemoAccount() });
  await page.goto('/people');
  await expect(page.getByText('Recently trackside')).toBeVisible();
  await captureScreen(page, 'people');

  await captureOfflineScreen(page, 'people-offline');
  await setOffline(page, false);

  await page.getByRole('searchbox').fill('curve');
  await expect(page.getByRole('link', { name: /profile$/ })).toHaveCount(1);
  await captureScreen(page, 'people-results');

  await page.getByRole('searchbox').fill('zzz');
  await expect(page.getByText('No one has that handle')).toBeVisible();
  await captureScreen(page, 'people-empty');
});

test('people without recent sightings', async ({ createDevice }) => {
  const page = await createDevice();
  await replaceResponse(page, '/users');
  await page.goto('/people');
  await expect(page.getByText('Search for a railfan')).toBeVisible();
  await captureScreen(page, 'people-no-recent');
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

test('removing a follower with the longest handle', async ({
  createDevice,
}) => {
  const account = await getDemoAccount();
  const page = await createDevice({ account });
  await transformItems(page, /\/followers$/, (user, index) =>
    index === 0 ? { ...user, handle: LONG_HANDLE } : user
  );
  await page.goto(`/user/${account.id}/follows`);
  await page
    .getByRole('button', { name: `More options for @${LONG_HANDLE}` })
    .click();
  const removeButton = page.getByRole('button', { name: 'Remove follower' });
  await captureScreen(page, 'followers-menu', removeButton);

  await removeButton.click();
  await expect(page.getByText(`Remove @${LONG_HANDLE}?`)).toBeVisible();
  await captureScreen(page, 'followers-remove');
});

test("another user's empty lists, with the longest handle", async ({
  createDevice,
}) => {
  const user = await createUser({ handle: 'WWWW_MMMM_trackside1' });
  const page = await createDevice();
  await page.goto(`/user/${user.id}/follows`);
  await expect(page.getByText('Nobody follows this railfan')).toBeVisible();
  await captureScreen(page, 'followers-empty-other-user');

  await page.getByText('Following', { exact: true }).click();
  await expect(page.getByText('this railfan follows')).toBeVisible();
  await captureScreen(page, 'following-empty-other-user');
});

test('the followers of an unavailable profile', async ({ createDevice }) => {
  const page = await createDevice();
  await page.goto(`/user/${randomUUID()}/follows`);
  await expect(page.getByText('no longer available')).toBeVisible();
  await captureScreen(page, 'followers-unavailable');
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
  name: 'following',
  path: ({ id }) => `/user/${id}/follows?list=following`,
  apiPath: /\/following$/,
  loadedText: '@heritage_hunter',
  emptyText: 'Not following anyone yet',
  guestText: '@heritage_hunter',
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
