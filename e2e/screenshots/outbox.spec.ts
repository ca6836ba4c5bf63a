import {
  captureScreen,
  createUser,
  expect,
  failResponse,
  holdResponse,
  pickPhotos,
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

  await failResponse(page, '/sightings');
  await setOffline(page, false);
  await expect(page.getByText(/Trying again soon/).last()).toBeVisible();
  await captureScreen(page, 'outbox-retrying');

  await failResponse(page, '/sightings', {
    status: 400,
    code: 'observed_too_long_ago',
  });
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(
    page.getByRole('alert').getByText(/more than 7 days old/)
  ).toBeVisible();
  await captureScreen(page, 'outbox-refused');
});

test('sighting while it is sent', async ({ createDevice }) => {
  const page = await createDevice({ account: await createUser() });
  await page.goto('/');
  await startSighting(page, '1069');
  await holdResponse(page, '/sightings');
  await page.getByRole('button', { name: 'Post sighting' }).click();
  await expect(page.getByText('Sending…')).toBeVisible();
  await captureScreen(page, 'map-pending');

  await page.getByText('Pending', { exact: true }).click();
  await captureScreen(page, 'outbox-sending');

  await page.getByRole('button', { name: 'Discard' }).click();
  await expect(page.getByText('Discard this sighting?')).toBeVisible();
  await captureScreen(page, 'outbox-discard');
});

test('outbox with the longest content', async ({ createDevice }) => {
  const page = await createDevice({
    account: await createUser(),
    position: { lat: 33.25, lng: -107.35 },
  });
  await page.goto('/');
  await startSighting(page, 'BNSF 999999, 1/2/3/4/5/6/7/8/9');
  await pickPhotos(
    page.getByRole('button', { name: 'Choose from library' }),
    4
  );
  await page.getByRole('button', { name: 'Remove photo 4' }).waitFor();
  await page.getByRole('radio', { name: 'Followers' }).click();
  await setOffline(page, true);
  await page.getByRole('button', { name: 'Post sighting' }).click();
  await page.getByText('Pending', { exact: true }).click();
  await captureScreen(page, 'outbox-longest');
});

testGuestScreen('outbox-guest', '/outbox', 'Sign in to continue');
