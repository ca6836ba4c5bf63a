import { createEmail, expect, signInByEmail, test } from '../support';

test('a guest who taps Log signs up, sets a home and reaches the form', async ({
  createDevice,
}) => {
  const email = createEmail();
  const page = await createDevice();
  await page.goto('/');
  await page.getByRole('button', { name: 'Log a sighting' }).click();

  await signInByEmail(page, email);

  await page
    .getByRole('textbox', { name: 'Handle' })
    .fill(`fan_${email.slice(0, 8)}`);
  await page.getByRole('button', { name: 'Agree and continue' }).click();

  await page.getByRole('button', { name: 'Use current location' }).click();
  await page.getByRole('button', { name: 'Save home location' }).click();

  await expect(page).toHaveURL('/log');
  await page.goto('/settings');
  await expect(
    page.getByRole('button', { name: /Home location.*Fostoria, OH/ })
  ).toBeVisible();
});

test('a first sign-in with a provider asks for a handle', async ({
  createDevice,
}) => {
  const page = await createDevice();
  await page.goto('/sign-in');

  await page.getByRole('button', { name: 'Continue with Apple' }).click();

  await expect(page.getByText('Pick your handle')).toBeVisible();
});
