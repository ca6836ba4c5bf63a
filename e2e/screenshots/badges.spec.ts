import {
  capture,
  createUser,
  expect,
  getDemoAccount,
  logSighting,
  test,
} from '../support';

test('badges', async ({ createDevice }) => {
  const page = await createDevice({ account: await getDemoAccount() });
  await page.goto('/badges');
  await expect(page.getByText('Ten Railroads')).toBeVisible();
  await capture(page, 'badges');
});

test('badge celebration', async ({ createDevice }) => {
  const account = await createUser();
  const page = await createDevice({ account });
  await page.goto('/badges');
  await expect(page.getByText('0 of 100')).toBeVisible();
  await logSighting(account);
  await expect(page.getByText('Badge earned')).toBeVisible();
  await capture(page, 'badges-celebration');
});
