import type { Page } from '@playwright/test';

import {
  captureOfflineScreen,
  captureScreen,
  createEmail,
  createUser,
  expect,
  failResponse,
  getDemoAccount,
  getEmailCode,
  holdResponse,
  requestCode,
  setOffline,
  signInByEmail,
  test,
  testQueryStates,
  transformResponse,
} from '../support';

/** 254 characters, the limit of an email address. */
const LONGEST_EMAIL = `${'r'.repeat(64)}@${'trackside.'.repeat(17)}railfan.example.com`;

function markDeletionPending(page: Page): Promise<void> {
  return transformResponse<object>(page, '/me', (user) => ({
    ...user,
    deletionRequestedAt: new Date(),
  }));
}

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

test('welcome with an invalid email', async ({ createDevice }) => {
  const page = await createDevice();
  await page.goto('/sign-in');
  await requestCode(page, 'railfan@');
  const banner = page.getByText('Enter an email address');
  await captureScreen(page, 'sign-in-invalid-email', banner);
});

test('welcome with a rejected credential', async ({ createDevice }) => {
  const page = await createDevice();
  await failResponse(page, '/auth/social', {
    status: 401,
    code: 'credential_rejected',
  });
  await page.goto('/sign-in');
  await page.getByRole('button', { name: 'Continue with Google' }).click();
  const banner = page.getByText('We couldn’t confirm that sign-in');
  await captureScreen(page, 'sign-in-provider-error', banner);
});

test('code verification with the longest email', async ({ createDevice }) => {
  const page = await createDevice();
  await holdResponse(page, '/auth/verify');
  await page.goto('/sign-in');
  await signInByEmail(page, LONGEST_EMAIL);
  const status = page.getByText('Signing you in');
  await captureScreen(page, 'sign-in-code-longest-loading', status);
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
  await markDeletionPending(page);
  await page.goto('/');
  await expect(page.getByText('Keep my account')).toBeVisible();
  await captureScreen(page, 'sign-in-deletion-pending');

  await captureOfflineScreen(page, 'sign-in-deletion-pending-offline');
});

test('pending deletion with a failed cancellation', async ({
  createDevice,
}) => {
  const page = await createDevice({ account: await createUser() });
  await markDeletionPending(page);
  await failResponse(page, '/account/deletion');
  await page.goto('/');
  await page.getByRole('button', { name: 'Keep my account' }).click();
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureScreen(page, 'sign-in-deletion-pending-error');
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

testQueryStates({ name: 'sign-in-account', path: '/sign-in', apiPath: '/me' });
