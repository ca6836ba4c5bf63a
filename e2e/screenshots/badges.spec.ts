import {
  captureScreen,
  createUser,
  expect,
  getDemoAccount,
  logSighting,
  setOffline,
  test,
  testQueryStates,
} from '../support';

test('badges', async ({ createDevice }) => {
  const page = await createDevice({ account: await getDemoAccount() });
  await page.goto('/badges');
  await expect(page.getByText('Ten Railroads')).toBeVisible();
  await captureScreen(page, 'badges');

  await setOffline(page, true);
  await expect(page.getByRole('alert')).toContainText('You’re offline');
  await captureScreen(page, 'badges-offline');
});

test('badge celebration', async ({ createDevice }) => {
  const account = await createUser();
  const page = await createDevice({ account });
  await page.goto('/badges');
  await expect(page.getByText('0 of 100')).toBeVisible();
  await logSighting(account);
  await expect(page.getByText('Badge earned')).toBeVisible();
  await captureScreen(page, 'badges-celebration');
});

test('badges as a guest', async ({ createDevice }) => {
  const page = await createDevice();
  await page.goto('/badges');
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await captureScreen(page, 'badges-guest');
});

testQueryStates({ name: 'badges', path: '/badges', apiPath: '/badges' });
