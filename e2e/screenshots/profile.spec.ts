import {
  captureOfflineScreen,
  captureScreen,
  chooseMenuItem,
  createUser,
  expect,
  failResponse,
  FALLBACK_STATES,
  getDemoAccount,
  logSighting,
  LONG_HANDLE,
  pickPhotos,
  setOffline,
  startSighting,
  test,
  testQueryStates,
} from '../support';

const LONGEST_BIO =
  'Fourth-generation railroader turned railfan. Chasing Wheeling & Lake Erie tunnel motors, Norfolk Southern heritage units and anything in Conrail blue since 1987';

test('own profile', async ({ createDevice }) => {
  const page = await createDevice({ account: await getDemoAccount() });
  await page.goto('/profile');
  await expect(page.getByText('Ten Railroads')).toBeVisible();
  await captureScreen(page, 'profile');

  await page.getByText('Ten Railroads').hover();
  await page.mouse.wheel(0, 600);
  await captureScreen(page, 'profile-sightings');

  await page.mouse.wheel(0, -600);
  await captureOfflineScreen(page, 'profile-offline');
});

test('own profile with a pending sighting', async ({ createDevice }) => {
  const page = await createDevice({ account: await getDemoAccount() });
  await page.goto('/profile');
  await expect(page.getByText('Ten Railroads')).toBeVisible();
  await startSighting(page, '1069');
  await setOffline(page, true);
  await page.getByRole('button', { name: 'Post sighting' }).click();
  const toast = page.getByText('Saved. It posts');
  await expect(toast).toBeVisible();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByText('1 sighting not sent yet')).toBeVisible();
  await expect(toast).toBeHidden();
  await captureScreen(page, 'profile-pending');

  await captureScreen(
    page,
    'profile-pending-row',
    page.getByRole('button', { name: 'NS 1069 Pending' }).last()
  );
});

test('editing a new profile to the longest text', async ({ createDevice }) => {
  const page = await createDevice({ account: await createUser() });
  await page.goto('/profile');
  await expect(page.getByText('0 of 100')).toBeVisible();
  await captureScreen(
    page,
    'profile-empty',
    page.getByText(/^Log the next train you see/)
  );

  await page.getByRole('button', { name: 'Edit profile' }).click();
  await page.getByRole('button', { name: 'Add photo' }).click();
  await pickPhotos(page.getByText(/^Choose/), 1);
  await page
    .getByRole('textbox', { name: 'Handle' })
    .fill('wheeling_and_lake_er');
  await page.getByRole('textbox', { name: 'Bio' }).fill(LONGEST_BIO);
  await expect(
    page.getByRole('button', { name: 'Remove photo' })
  ).toBeVisible();
  await captureScreen(page, 'profile-edit');

  await captureOfflineScreen(page, 'profile-edit-offline');
  await setOffline(page, false);

  await page.getByRole('button', { name: 'Save' }).click();
  await expect(
    page.getByRole('heading', { name: '@wheeling_and_lake_er' })
  ).toBeVisible();
  await expect(page.getByText('Profile saved')).toBeHidden();
  await captureScreen(page, 'profile-longest');
});

test('editing a profile with a failed save', async ({ createDevice }) => {
  const page = await createDevice({ account: await createUser() });
  await page.goto('/edit-profile');
  await page.getByRole('textbox', { name: 'Bio' }).fill('Fostoria regular');
  await failResponse(page, '/me');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureScreen(page, 'profile-edit-save-error');
});

test('editing a profile without camera access', async ({ createDevice }) => {
  const page = await createDevice({
    account: await createUser(),
    deniedPermissions: ['camera'],
  });
  await page.goto('/edit-profile');
  await page.getByRole('button', { name: 'Add photo' }).click();
  await page.getByText('Take a photo').click();
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await captureScreen(page, 'profile-edit-denied');
});

test("another user's profile", async ({ createDevice }) => {
  const page = await createDevice({ account: await createUser() });
  await page.goto(`/user/${(await getDemoAccount()).id}`);
  await expect(page.getByRole('button', { name: 'Follow @' })).toBeVisible();
  await captureScreen(page, 'user');

  await chooseMenuItem(page, 'Block');
  await expect(page.getByText('Block @iron_triangle?')).toBeVisible();
  await captureScreen(page, 'user-block');
});

test("a follower's profile with the longest text", async ({ createDevice }) => {
  const viewer = await createUser();
  const follower = await createUser({ handle: LONG_HANDLE });
  await follower.api.patch('/me', { bio: LONGEST_BIO });
  await follower.api.post('/follows', { followeeId: viewer.id });
  await logSighting(follower);
  const page = await createDevice({ account: viewer });
  await page.goto(`/user/${follower.id}`);
  await expect(page.getByText('Follows you')).toBeVisible();
  await captureScreen(page, 'user-longest');

  await page.goto(`/user/${viewer.id}/follows`);
  await expect(page.getByText(`@${follower.handle}`)).toBeVisible();
  await captureScreen(page, 'followers-longest');

  await page.goto('/people');
  await expect(page.getByText(`@${follower.handle}`)).toBeVisible();
  await captureScreen(page, 'people-longest');
});

test('a profile without sightings, offline', async ({ createDevice }) => {
  const page = await createDevice();
  await page.goto(`/user/${(await createUser()).id}`);
  await expect(page.getByText('No sightings to show')).toBeVisible();
  await captureOfflineScreen(page, 'user-empty-offline');
});

test('an unavailable profile', async ({ createDevice }) => {
  const page = await createDevice();
  await failResponse(page, /^\/users\//, { status: 404, code: 'not_found' });
  await page.goto(`/user/${(await getDemoAccount()).id}`);
  await expect(page.getByText('This profile isn’t available')).toBeVisible();
  await captureScreen(page, 'user-unavailable');
});

for (const { state, interceptResponse, getIndicator } of FALLBACK_STATES) {
  test(`a profile's sightings in the ${state} state`, async ({
    createDevice,
  }) => {
    const page = await createDevice();
    await interceptResponse(page, '/sightings');
    await page.goto(`/user/${(await getDemoAccount()).id}`);
    await expect(page.getByText('Joined')).toBeVisible();
    await captureScreen(page, `user-sightings-${state}`, getIndicator(page));
  });
}

testQueryStates({
  name: 'profile',
  path: '/profile',
  apiPath: '/me',
  guestText: 'Keep a record of every train',
});
testQueryStates({
  name: 'profile-moderator',
  path: '/profile',
  apiPath: '/badges',
  role: 'moderator',
});
testQueryStates({
  name: 'profile-edit',
  path: '/edit-profile',
  apiPath: '/me',
  guestText: 'Sign in to continue',
});
testQueryStates({
  name: 'user',
  path: ({ id }) => `/user/${id}`,
  apiPath: /^\/users\//,
});
