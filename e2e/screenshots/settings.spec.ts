import {
  captureOfflineScreen,
  captureScreen,
  createUser,
  expect,
  failResponse,
  FOSTORIA,
  getDemoAccount,
  setOffline,
  test,
  testGuestScreen,
  testQueryStates,
} from '../support';

test('settings', async ({ createDevice }) => {
  const page = await createDevice({ account: await getDemoAccount() });
  await page.goto('/settings');
  await expect(page.getByText('@iron_triangle')).toBeVisible();
  await captureScreen(page, 'settings');

  const deleteButton = page.getByRole('button', { name: 'Delete account' });
  await captureScreen(page, 'settings-end', deleteButton);

  await deleteButton.click();
  await expect(page.getByText('Hidden right away')).toBeVisible();
  await captureScreen(page, 'settings-delete-account');

  await captureOfflineScreen(page, 'settings-delete-account-offline');
  await setOffline(page, false);

  await page.getByRole('button', { name: 'Delete my account' }).click();
  await expect(page.getByText('Delete your account?')).toBeVisible();
  await captureScreen(page, 'settings-delete-account-confirmation');
});

test('failed account deletion', async ({ createDevice }) => {
  const page = await createDevice({ account: await createUser() });
  await failResponse(page, '/account/deletion');
  await page.goto('/settings/delete-account');
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Yes, delete it' }).click();
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureScreen(page, 'settings-delete-account-error');
});

testGuestScreen(
  'settings-delete-account-guest',
  '/settings/delete-account',
  'Sign in to continue'
);

test('offline, with the longest handle', async ({ createDevice }) => {
  const account = await createUser({ handle: 'M'.repeat(20) });
  const page = await createDevice({ account });
  await page.goto('/settings');
  await expect(page.getByText(account.email)).toBeVisible();
  await captureOfflineScreen(page, 'settings-offline');
});

test('settings of a suspended user', async ({ createDevice }) => {
  const account = await createUser();
  const moderator = await getDemoAccount('moderator');
  await moderator.api.post(`/moderation/users/${account.id}/suspend`);
  const page = await createDevice({ account });
  await page.goto('/settings');
  await page.getByRole('button', { name: 'Keep browsing' }).click();
  await expect(page.getByText('Suspended', { exact: true })).toBeVisible();
  await captureScreen(page, 'settings-suspended');
});

testQueryStates({
  name: 'settings',
  path: '/settings',
  apiPath: '/me',
  guestText: 'You’re browsing as a guest',
});

test('home location', async ({ createDevice }) => {
  const page = await createDevice({
    account: await createUser({ home: FOSTORIA }),
    deniedPermissions: ['geolocation'],
  });
  await page.goto('/settings/home');
  await expect(page.getByText('Fostoria, OH').last()).toBeVisible();
  await captureScreen(page, 'settings-home');

  await captureOfflineScreen(page, 'settings-home-offline');
  await setOffline(page, false);

  await page.getByRole('button', { name: 'Use current location' }).click();
  await expect(page.getByText('Location is off')).toBeVisible();
  await captureScreen(page, 'settings-home-denied');
});

test('home location with a failed save', async ({ createDevice }) => {
  const page = await createDevice({ account: await createUser() });
  await page.goto('/settings/home');
  await expect(
    page.getByRole('button', { name: 'Save home location' })
  ).toBeDisabled();
  await captureScreen(page, 'settings-home-empty');

  await failResponse(page, '/me');
  await page.getByRole('button', { name: 'Use current location' }).click();
  await page.getByRole('button', { name: 'Save home location' }).click();
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureScreen(page, 'settings-home-save-error');
});

test('home location with the longest locality', async ({ createDevice }) => {
  const page = await createDevice({
    account: await createUser({ home: { lat: 33.25, lng: -107.35 } }),
  });
  await page.goto('/settings');
  const row = page.getByRole('button', { name: /Truth or Consequences/ });
  await captureScreen(page, 'settings-longest-home', row);

  await row.click();
  await expect(page.getByRole('button', { name: 'Find a town' })).toBeVisible();
  await captureScreen(page, 'settings-home-longest');
});

testQueryStates({
  name: 'settings-home',
  path: '/settings/home',
  apiPath: '/me',
  guestText: 'Sign in to continue',
});

for (const name of ['rules', 'privacy', 'credits', 'contact']) {
  test(`legal ${name}`, async ({ createDevice }) => {
    const page = await createDevice();
    await page.goto(`/legal/${name}`);
    await expect(page.getByRole('button', { name: 'Back' })).toBeVisible();
    await captureScreen(page, `legal-${name}`);
  });
}
