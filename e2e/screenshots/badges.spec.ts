import {
  captureScreen,
  createUser,
  expect,
  logSighting,
  test,
  testQueryStates,
} from '../support';

test('badge celebration', async ({ createDevice }) => {
  const account = await createUser();
  const page = await createDevice({ account });
  await page.goto('/badges');
  await expect(page.getByText('0 of 100')).toBeVisible();
  await logSighting(account);
  await expect(page.getByText('Badge earned')).toBeVisible();
  await captureScreen(page, 'badges-celebration');
});

testQueryStates({
  name: 'badges',
  path: '/badges',
  apiPath: '/badges',
  loadedText: 'Ten Railroads',
  guestText: 'Sign in to continue',
});
