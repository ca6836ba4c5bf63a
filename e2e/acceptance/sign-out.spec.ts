import { createUser, expect, setOffline, test } from '../support';

test('an offline sign-out ends the session once the phone reconnects', async ({
  createDevice,
}) => {
  const account = await createUser();
  const getSessionStatus = async () =>
    (await account.api.get('/me', { validateStatus: null })).status;
  const page = await createDevice({ account });
  await page.goto('/settings');
  await expect(page.getByText(account.email)).toBeVisible();
  await setOffline(page, true);
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Yes, sign out' }).click();
  await expect(page).toHaveURL('/');
  expect(await getSessionStatus()).toBe(200);

  await setOffline(page, false);

  await expect.poll(getSessionStatus).toBe(401);
});
