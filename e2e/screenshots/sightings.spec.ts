import { randomUUID } from 'node:crypto';

import { subDays } from 'date-fns';

import {
  captureOfflineScreen,
  captureScreen,
  chooseMenuItem,
  createUser,
  expect,
  failResponse,
  FOSTORIA,
  getDemoAccount,
  getPositionNorthOf,
  getRailroadId,
  holdResponse,
  logSighting,
  LONG_ROSTER_TEXT,
  markFirstBadgeSeen,
  setOffline,
  SIGHTING_PATH,
  test,
  testQueryStates,
  transformResponse,
  uploadPhoto,
} from '../support';

test('sighting', async ({ createDevice }) => {
  const author = await createUser({ handle: 'diamond_watcher' });
  const id = await logSighting(author, {
    ...getPositionNorthOf(FOSTORIA, 0.1),
    symbol: '21M',
    locomotives: [
      { number: '1069' },
      { number: '5225', railroadId: await getRailroadId('BNSF') },
      { number: '5432', railroadId: await getRailroadId('UP'), isDpu: true },
    ],
    note: 'Virginian on the point, holding for a CSX stack train at the diamond.',
    photoKeys: [await uploadPhoto(author), await uploadPhoto(author)],
  });
  const page = await createDevice({ account: await getDemoAccount() });
  await page.goto(`/sighting/${id}`);
  await expect(page.getByText('1 sighting', { exact: true })).toBeVisible();
  await captureScreen(page, 'sighting');

  await page.getByRole('button', { name: 'Photo 1 of 2' }).click();
  await expect(page.getByText('1 of 2', { exact: true })).toBeVisible();
  await captureScreen(page, 'sighting-photos');

  await page.getByRole('button', { name: 'Close' }).click();
  await captureOfflineScreen(page, 'sighting-offline');

  await captureScreen(
    page,
    'sighting-offline-end',
    page.getByText('Railroad', { exact: true })
  );
});

test('sighting without a photo, as a guest', async ({ createDevice }) => {
  const id = await logSighting(await createUser(), {
    railroadId: await getRailroadId('BNSF'),
    locomotives: [{ number: '6500' }],
    source: 'railcam',
    railcamName: 'Fostoria Iron Triangle',
  });
  const page = await createDevice();
  await page.goto(`/sighting/${id}`);
  await expect(page.getByText('BNSF eastbound')).toBeVisible();
  await captureScreen(page, 'sighting-guest');
});

test('sighting of a steam locomotive', async ({ createDevice }) => {
  const id = await logSighting(await createUser(), {
    railroadId: await getRailroadId('UP'),
    locomotives: [{ number: '4014' }, { number: '5432' }],
  });
  const page = await createDevice();
  await page.goto(`/sighting/${id}`);
  await expect(page.getByText('UP eastbound')).toBeVisible();
  await captureScreen(page, 'sighting-steam');
});

test('own sighting with the longest text', async ({ createDevice }) => {
  const account = await createUser({
    handle: 'W'.repeat(20),
    home: { lat: 34, lng: -118 },
  });
  const id = await logSighting(account, {
    ...getPositionNorthOf(FOSTORIA, 7),
    symbol: 'Z-WSPLAC9-10L SECOND SECTION 2',
    direction: 'NE',
    source: 'railcam',
    railcamName: 'Northwest Ohio Railroad Preservation east camera '
      .repeat(2)
      .slice(0, 80),
    locomotives: Array.from({ length: 10 }, (_, index) => ({
      number: index === 0 ? '8114' : `WWWWW${index}`,
      isDpu: index > 7,
    })),
    note: 'Held at the home signal for a meet. '.repeat(14).slice(0, 500),
    visibility: 'followers',
    observedAt: subDays(new Date(), 3).toISOString(),
    photoKeys: await Promise.all([1, 2, 3, 4].map(() => uploadPhoto(account))),
  });
  await markFirstBadgeSeen(account);
  const page = await createDevice({ account });
  await page.goto(`/sighting/${id}`);
  await expect(page.getByText('Followers only')).toBeVisible();
  await captureScreen(page, 'sighting-longest');

  await captureScreen(page, 'sighting-ten-units', page.getByText('WWWWW9'));

  await captureScreen(
    page,
    'sighting-longest-end',
    page.getByText('Railroad', { exact: true })
  );

  await page.getByRole('button', { name: 'More options' }).click();
  await captureScreen(page, 'sighting-menu');

  await page.getByRole('button', { name: 'Delete sighting' }).click();
  await captureScreen(page, 'sighting-delete');
});

test('sighting with the longest model and paint', async ({ createDevice }) => {
  const id = await logSighting(await createUser());
  const page = await createDevice();
  // The change feed would replace the transformed sighting.
  await holdResponse(page, '/sightings/changes');
  await transformResponse<{ locomotives: object[] }>(
    page,
    SIGHTING_PATH,
    (sighting) => ({
      ...sighting,
      locomotives: sighting.locomotives.map((locomotive) => ({
        ...locomotive,
        model: LONG_ROSTER_TEXT,
        scheme: LONG_ROSTER_TEXT,
      })),
    })
  );
  await page.goto(`/sighting/${id}`);
  await expect(page.getByText('Statue of Liberty').first()).toBeVisible();
  await captureScreen(page, 'sighting-longest-unit');
});

test('sighting with an unsent edit', async ({ createDevice }) => {
  const account = await createUser();
  const id = await logSighting(account);
  await markFirstBadgeSeen(account);
  const page = await createDevice({ account });
  await page.goto(`/sighting/${id}`);
  await chooseMenuItem(page, 'Edit sighting');
  await page.getByLabel('Symbol').fill('21M');
  await setOffline(page, true);
  await page.getByRole('button', { name: 'Save changes' }).click();
  await expect(page.getByText('Others may not see it yet')).toBeVisible();
  await captureScreen(page, 'sighting-edit-pending');

  await failResponse(page, SIGHTING_PATH, {
    status: 400,
    code: 'observed_too_long_ago',
  });
  await setOffline(page, false);
  await expect(page.getByText('Your edit wasn’t saved.').first()).toBeVisible();
  await captureScreen(page, 'sighting-edit-refused');

  await page.getByRole('button', { name: 'Outbox', exact: true }).click();
  await page.getByRole('button', { name: 'Discard' }).click();
  await expect(page.getByText('Discard your changes?')).toBeVisible();
  await captureScreen(page, 'outbox-discard-edit');
});

test('report form of a sighting', async ({ createDevice }) => {
  const page = await createDevice({ account: await createUser() });
  await page.goto(`/sighting/${await logSighting(await createUser())}`);
  await chooseMenuItem(page, 'Report sighting');
  await expect(page.getByText('What’s wrong?')).toBeVisible();
  await captureScreen(page, 'report-sighting');
});

test('sighting menu of a moderator', async ({ moderatorPage: page }) => {
  await page.goto(`/sighting/${await logSighting(await createUser())}`);
  await page.getByRole('button', { name: 'More options' }).click();
  await captureScreen(page, 'sighting-menu-moderator');

  await page.getByRole('button', { name: 'Hide for everyone' }).click();
  await captureScreen(page, 'sighting-hide');
});

testQueryStates({
  name: 'sighting',
  path: `/sighting/${randomUUID()}`,
  apiPath: SIGHTING_PATH,
});

testQueryStates({
  name: 'sighting-photos',
  path: `/sighting/${randomUUID()}/photos`,
  apiPath: SIGHTING_PATH,
});

for (const [state, code, title] of [
  ['missing', 'not_found', 'This sighting isn’t available'],
  ['hidden', 'sighting_hidden', 'This sighting is hidden'],
] as const) {
  test(`sighting in the ${state} state`, async ({ createDevice }) => {
    const page = await createDevice();
    await failResponse(page, SIGHTING_PATH, { status: 404, code });
    await page.goto(`/sighting/${randomUUID()}`);
    await expect(page.getByText(title)).toBeVisible();
    await captureScreen(page, `sighting-${state}`);
  });
}
