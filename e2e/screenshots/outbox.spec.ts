import {
  captureScreen,
  createUser,
  expect,
  failResponse,
  setOffline,
  startSighting,
  test,
  testGuestScreen,
} from '../support';

test('outbox', async ({ createDevice }) => {
  const page = await createDevice({ account: await createUser() });
  await page.goto('/outbox');
  await expect(page.getByText('All posted')).toBeVisible();
  await captureScreen(page, 'outbox-empty');

  await page.getByRole('button', { name: 'Open the map' }).click();
  await startSighting(page, '1069');
  await setOffline(page, true);
  await page.getByRole('button', { name: 'Post sighting' }).click();
  await page.getByText('Pending', { exact: true }).click();
  await captureScreen(page, 'outbox-offline');

  await failResponse(page, '/sightings', {
    status: 400,
    code: 'observed_too_long_ago',
  });
  await setOffline(page, false);
  await expect(
    page.getByRole('alert').getByText(/more than 7 days old/)
  ).toBeVisible();
  await captureScreen(page, 'outbox-refused');
});

testGuestScreen('outbox-guest', '/outbox', 'Sign in to continue');
