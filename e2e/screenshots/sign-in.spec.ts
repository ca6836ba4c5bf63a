import type { Page } from '@playwright/test';

import {
  captureScreen,
  createEmail,
  createUser,
  expect,
  getEmailCode,
  test,
  transformResponse,
} from '../support';

async function requestCode(page: Page, email: string) {
  await page.getByLabel('Email address').fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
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

  await page.getByRole('textbox', { name: 'Handle' }).fill('notch_eight');
  await page.getByRole('button', { name: 'Agree and continue' }).click();
  await expect(page.getByText('Where’s home?')).toBeVisible();
  await captureScreen(page, 'sign-in-home');

  await page.getByRole('button', { name: 'Use current location' }).click();
  await expect(page.getByText('Location is off')).toBeVisible();
  await captureScreen(page, 'sign-in-home-denied');
});

for (const [name, field, heading] of [
  ['suspended', 'suspendedAt', 'Your account is suspended'],
  [
    'deletion-pending',
    'deletionRequestedAt',
    'Your account is set to be deleted',
  ],
] as const) {
  test(name, async ({ createDevice }) => {
    const page = await createDevice({ account: await createUser() });
    await transformResponse<object>(page, '/me', (user) => ({
      ...user,
      [field]: new Date(),
    }));
    await page.goto('/');
    await expect(page.getByRole('heading', { name: heading })).toBeVisible();
    await captureScreen(page, `sign-in-${name}`);
  });
}
