import {
  captureOfflineScreen,
  captureScreen,
  createUser,
  expect,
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
