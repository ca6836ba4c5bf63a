import {
  createApiClient,
  createUser,
  expect,
  signInByEmail,
  test,
} from '../support';

test('signing in after a deletion request offers to keep the account', async ({
  createDevice,
}) => {
  const account = await createUser();
  const getProfileStatus = async () =>
    (
      await createApiClient().get(`/users/${account.id}`, {
        validateStatus: null,
      })
    ).status;
  const page = await createDevice({ account });
  await page.goto('/settings/delete-account');
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Yes, delete it' }).click();
  await expect(page).toHaveURL('/');
  expect(await getProfileStatus()).toBe(404);

  await page.goto('/sign-in');
  await signInByEmail(page, account.email);
  await page.getByRole('button', { name: 'Keep my account' }).click();

  await expect(page).toHaveURL('/');
  expect(await getProfileStatus()).toBe(200);
});
