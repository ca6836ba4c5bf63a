import {
  captureOfflineScreen,
  captureScreen,
  createEmail,
  createUser,
  expect,
  getDemoAccount,
  getEmailCode,
  requestCode,
  setOffline,
  test,
  transformResponse,
} from '../support';

test('welcome', async ({ createDevice }) => {
  const page = await createDevice();
  await page.goto('/sign-in');
  await expect(page.getByText('Continue with Apple')).toBeVisible();
  await captureScreen(page, 'sign-in');

  await page.route('**/auth/email-code', (route) => route.abort());
  await requestCode(page, createEmail());
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'sign-in-unreachable');
});

test('first sign-in', async ({ createDevice }) => {
  const email = createEmail();
  const page = await createDevice({ deniedPermissions: ['geolocation'] });
  await page.goto('/sign-in');
  await requestCode(page, email);
  await page.getByLabel('Sign-in code').fill('481');
  await captureScreen(page, 'sign-in-code');

  const code = await getEmailCode(email);
  await page
    .getByLabel('Sign-in code')
    .fill(code === '000000' ? '000001' : '000000');
  await expect(page.getByText('That code isn’t right')).toBeVisible();
  await captureScreen(page, 'sign-in-code-error');

  await page.getByLabel('Sign-in code').fill(code);
  await page.getByRole('textbox', { name: 'Handle' }).fill('iron_triangle');
  await page.getByRole('button', { name: 'Agree and continue' }).click();
  await expect(page.getByText('Another railfan has that handle')).toBeVisible();
  await captureScreen(page, 'sign-in-handle');

  await captureOfflineScreen(page, 'sign-in-handle-offline');
  await setOffline(page, false);

  await page.getByRole('textbox', { name: 'Handle' }).fill('notch_eight');
  await page.getByRole('button', { name: 'Agree and continue' }).click();
  await expect(page.getByRole('button', { name: 'Skip' })).toBeVisible();
  await captureScreen(page, 'sign-in-home');

  await captureOfflineScreen(page, 'sign-in-home-offline');
  await setOffline(page, false);

  await page.getByRole('button', { name: 'Use current location' }).click();
  await expect(page.getByText('Location is off')).toBeVisible();
  await captureScreen(page, 'sign-in-home-denied');
});

test('pending deletion', async ({ createDevice }) => {
  const page = await createDevice({ account: await createUser() });
  await transformResponse<object>(page, '/me', (user) => ({
    ...user,
    deletionRequestedAt: new Date(),
  }));
  await page.goto('/');
  await expect(page.getByText('Keep my account')).toBeVisible();
  await captureScreen(page, 'sign-in-deletion-pending');

  await captureOfflineScreen(page, 'sign-in-deletion-pending-offline');
});

test('suspension', async ({ createDevice }) => {
  const account = await createUser();
  const moderator = await getDemoAccount('moderator');
  await moderator.api.post(`/moderation/users/${account.id}/suspend`);
  const page = await createDevice({ account });
  await page.goto('/profile');
  await expect(page.getByText('Keep browsing')).toBeVisible();
  await captureScreen(page, 'sign-in-suspended');

  await page.getByRole('button', { name: 'Keep browsing' }).click();
  await captureScreen(page, 'profile-suspended');

  await page.getByRole('button', { name: 'Message the team' }).click();
  await expect(page.getByText('Talk to the Rollby team')).toBeVisible();
  await captureScreen(page, 'messages-suspended');
});
