import {
  captureOfflineScreen,
  captureScreen,
  createUser,
  expect,
  FALLBACK_STATES,
  FOSTORIA,
  LONG_ROSTER_TEXT,
  pickPhotos,
  setLongRosterText,
  startSighting,
  test,
  testGuestScreen,
  transformItems,
} from '../support';

test('log form', async ({ createDevice }) => {
  const page = await createDevice({
    account: await createUser({ home: FOSTORIA }),
  });
  await page.goto('/');
  await startSighting(page, '1069, BNSF 5225');
  await page.getByRole('radio', { name: 'Eastbound', exact: true }).click();
  await expect(page.getByText(/Virginian heritage unit/)).toBeVisible();
  await captureScreen(page, 'log');

  await page.getByRole('button', { name: 'Options for BNSF 5225' }).click();
  await captureScreen(page, 'log-unit-menu');
  await page.getByRole('button', { name: 'Mark as DPU' }).click();

  await page.getByRole('button', { name: /Change time/ }).click();
  await page
    .getByLabel('Locomotives')
    .fill('UP 1/2/3/4, CSX 1776/1827/1850/1869,');
  await captureScreen(page, 'log-ten-units');
  await captureScreen(
    page,
    'log-ten-units-hints',
    page.getByText(/Louisville & Nashville/)
  );
  await captureScreen(page, 'log-time-panel', page.getByText('15 min ago'));

  await pickPhotos(
    page.getByRole('button', { name: 'Choose from library' }),
    4
  );
  await expect(
    page.getByRole('button', { name: 'Remove photo 4' })
  ).toBeVisible();
  await page.getByRole('radio', { name: 'Followers' }).click();
  await captureScreen(
    page,
    'log-photos',
    page.getByText('Note', { exact: true })
  );

  await page.getByRole('button', { name: 'Post sighting' }).click();
  await expect(page.getByText('This pin is near your home')).toBeVisible();
  await captureScreen(page, 'log-near-home');
});

test('log form without permissions, and its pickers', async ({
  createDevice,
}) => {
  const page = await createDevice({
    account: await createUser(),
    deniedPermissions: ['geolocation', 'camera'],
  });
  await page.goto('/log');
  await captureScreen(
    page,
    'log-location-denied',
    page.getByText(/Location is off/)
  );

  await page.getByRole('button', { name: 'Post sighting' }).click();
  await captureScreen(
    page,
    'log-invalid',
    page.getByRole('radio', { name: 'Trackside' })
  );
  await captureScreen(
    page,
    'log-invalid-location',
    page.getByText(/^Drop a pin where/)
  );

  await page.getByRole('button', { name: 'More' }).click();
  await captureScreen(page, 'log-railroad-picker');
  await page.getByRole('radio', { name: 'BNSF Railway' }).click();

  await page.getByRole('radio', { name: 'Railcam' }).click();
  await page.getByRole('button', { name: 'Choose a railcam' }).click();
  await captureScreen(page, 'log-railcam-picker');
  await page.getByRole('button', { name: /^Flagstaff/ }).click();

  await page.getByRole('button', { name: 'Adjust location' }).click();
  await captureScreen(page, 'log-location-picker');
  await page.getByRole('button', { name: 'Use this spot' }).click();

  await page.getByRole('button', { name: 'Take a photo' }).click();
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await captureScreen(page, 'log-camera-denied');
});

test('log form with precise location off', async ({ createDevice }) => {
  const page = await createDevice({ account: await createUser() });
  await page.context().setGeolocation({
    latitude: FOSTORIA.lat,
    longitude: FOSTORIA.lng,
    accuracy: 3000,
  });
  await page.goto('/log');
  await captureScreen(
    page,
    'log-location-approximate',
    page.getByText(/^Precise location is off/)
  );

  await page.getByRole('button', { name: 'Drop a pin' }).click();
  await page.getByRole('button', { name: 'Use current location' }).click();
  await expect(page.getByRole('button', { name: 'Not now' })).toBeVisible();
  await captureScreen(page, 'log-location-picker-approximate');
});

test('log form without a GPS fix', async ({ createDevice }) => {
  const page = await createDevice({ account: await createUser() });
  await page.context().setGeolocation(null);
  await page.goto('/log');
  await captureScreen(
    page,
    'log-location-error',
    page.getByText(/^No GPS fix/)
  );
});

test('log form with the longest roster text', async ({ createDevice }) => {
  const page = await createDevice({ account: await createUser() });
  await setLongRosterText(page);
  await transformItems(page, '/roster/symbols', (symbol) => ({
    ...symbol,
    name: LONG_ROSTER_TEXT,
  }));
  await page.goto('/');
  await startSighting(page, '1069, BNSF 5225');
  await captureScreen(
    page,
    'log-longest-hints',
    page.getByText(/^BNSF 5225 · /)
  );

  await page.getByLabel('Symbol').fill('2');
  await captureScreen(
    page,
    'log-longest-symbols',
    page.getByRole('button', { name: /Statue of Liberty/ }).first()
  );
});

test('log form while it waits for a fix and a photo', async ({
  createDevice,
}) => {
  const page = await createDevice({ account: await createUser() });
  await page.addInitScript(() => {
    navigator.geolocation.getCurrentPosition = () => {};
    OffscreenCanvas.prototype.convertToBlob = () => new Promise(() => {});
  });
  await page.goto('/log');
  await pickPhotos(page.getByRole('button', { name: 'Choose from library' }));
  await expect(page.getByText('Finding your location…')).toBeVisible();
  await captureScreen(
    page,
    'log-loading',
    page.getByText('Note', { exact: true })
  );
});

test('log form with invalid fields', async ({ createDevice }) => {
  const page = await createDevice({ account: await createUser() });
  await page.goto('/');
  await startSighting(page, 'ZZZZ 12');
  await page.getByLabel('Symbol').fill('W'.repeat(31));
  await page.getByRole('button', { name: /Change time/ }).click();
  await page.getByLabel('Time seen').fill('2020-01-01T12:00');
  await page.getByLabel('Note').fill('Held for a meet. '.repeat(30));
  await page.getByRole('button', { name: 'Post sighting' }).click();
  await captureScreen(
    page,
    'log-invalid-units',
    page.getByLabel('Locomotives')
  );
  await captureScreen(
    page,
    'log-invalid-time',
    page.getByText(/^Sightings can be up to/)
  );
  await captureScreen(
    page,
    'log-invalid-note',
    page.getByText('Who can see it')
  );
});

test('trackside location picker with location denied', async ({
  createDevice,
}) => {
  const page = await createDevice({
    account: await createUser({ home: FOSTORIA }),
    deniedPermissions: ['geolocation'],
  });
  await page.goto('/log');
  await page.getByRole('button', { name: 'Drop a pin' }).click();
  await captureScreen(page, 'log-location-picker-trackside');

  await page.getByRole('button', { name: 'Use current location' }).click();
  await expect(page.getByText(/^Allow location in Settings/)).toBeVisible();
  await captureScreen(page, 'log-location-picker-denied');
});

test('log form for a railcam outside the catalog, offline', async ({
  createDevice,
}) => {
  const page = await createDevice({ account: await createUser() });
  await page.goto('/log');
  await page.getByRole('radio', { name: 'Railcam' }).click();
  await page.getByRole('button', { name: 'Choose a railcam' }).click();
  await page.getByRole('button', { name: /^Flagstaff/ }).waitFor();
  await page.getByRole('searchbox').fill('W'.repeat(80));
  await expect(page.getByText('Not in our list')).toBeVisible();
  await captureScreen(page, 'log-railcam-picker-longest');

  await page.getByRole('searchbox').fill('Depot museum east cam');
  await expect(page.getByText('Not in our list')).toBeVisible();
  await captureScreen(page, 'log-railcam-picker-empty');

  await page.getByRole('button', { name: /^Use “Depot/ }).click();
  await captureOfflineScreen(page, 'log-railcam-offline');

  await page.getByRole('button', { name: 'Drop a pin' }).click();
  await captureScreen(page, 'log-location-picker-empty');
});

test('railroad picker without a match', async ({ createDevice }) => {
  const page = await createDevice({ account: await createUser() });
  await page.goto('/log');
  await page.getByRole('button', { name: 'More' }).click();
  await page.getByRole('searchbox').fill('zzzz');
  await expect(page.getByText('No railroad matches')).toBeVisible();
  await captureScreen(page, 'log-railroad-picker-empty');
});

test('pickers offline', async ({ createDevice }) => {
  const page = await createDevice({ account: await createUser() });
  await page.goto('/log');
  await page.getByRole('radio', { name: 'Railcam' }).click();
  await page.getByRole('button', { name: 'Choose a railcam' }).click();
  await page.getByRole('button', { name: /^Flagstaff/ }).waitFor();
  await captureOfflineScreen(page, 'log-railcam-picker-offline');

  await page.getByRole('button', { name: 'Close' }).last().click();
  await page.getByRole('button', { name: 'More' }).click();
  await page.getByRole('radio', { name: 'BNSF Railway' }).waitFor();
  await captureScreen(page, 'log-railroad-picker-offline');
});

for (const { state, interceptResponse, getIndicator } of FALLBACK_STATES) {
  test(`pickers in the ${state} state`, async ({ createDevice }) => {
    const page = await createDevice({ account: await createUser() });
    const fallback = getIndicator(page);
    await interceptResponse(page, /^\/(railroads|railcams)$/);
    await page.goto('/log');
    await page.getByRole('radio', { name: 'Railcam' }).click();

    await page.getByRole('button', { name: 'More' }).click();
    await expect(fallback).toBeVisible();
    await captureScreen(page, `log-railroad-picker-${state}`);

    await page.getByRole('button', { name: 'Close' }).last().click();
    await page.getByRole('button', { name: 'Choose a railcam' }).click();
    await expect(fallback).toBeVisible();
    await captureScreen(page, `log-railcam-picker-${state}`);
  });
}

test('restored draft', async ({ createDevice }) => {
  const page = await createDevice({ account: await createUser() });
  await page.goto('/');
  await startSighting(page, '1069');
  await page.getByRole('button', { name: 'Close' }).click();
  await captureScreen(page, 'log-close-menu');

  await page.reload();
  await expect(page.getByText(/^Draft, seen/)).toBeVisible();
  await captureScreen(page, 'log-draft');

  await page.goto('/locomotive/NS/8100');
  await page.getByRole('button', { name: /^Log (it|a sighting)$/ }).click();
  await expect(page.getByText(/Start over for NS 8100/)).toBeVisible();
  await captureScreen(page, 'log-draft-other-unit');
});

testGuestScreen('log-guest', '/log', 'Sign in to log a sighting');
