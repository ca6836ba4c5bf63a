import {
  captureOfflineScreen,
  captureScreen,
  expect,
  FALLBACK_STATES,
  getDemoAccount,
  holdResponse,
  LONG_LOCALITY,
  LONG_ROSTER_TEXT,
  replaceResponse,
  setLongRosterText,
  setOffline,
  test,
  testGuestScreen,
  testQueryStates,
  transformItems,
  transformResponse,
  UNIT_PATH,
} from '../support';

test('roster', async ({ createDevice }) => {
  const page = await createDevice();
  await page.goto('/roster');
  await expect(page.getByText('Virginian heritage')).toBeVisible();
  await captureScreen(page, 'roster');

  await page.getByRole('searchbox').fill('es44');
  await expect(page.getByText('Results')).toBeVisible();
  await captureScreen(page, 'roster-results');

  await page.getByRole('searchbox').fill('93??');
  await expect(page.getByText('isn’t a road number')).toBeVisible();
  await captureScreen(page, 'roster-invalid-number');

  await page.getByRole('searchbox').fill('WE 7016');
  await expect(page.getByText('No results')).toBeVisible();
  await captureOfflineScreen(page, 'roster-empty-offline');
});

test('roster with the longest text', async ({ createDevice }) => {
  const page = await createDevice();
  await transformItems<{ locomotive: object }>(
    page,
    '/roster/heritage-units',
    (unit) => ({
      ...unit,
      lastLocality: LONG_LOCALITY,
      locomotive: {
        ...unit.locomotive,
        number: 'WWWWWW',
        model: LONG_ROSTER_TEXT,
        scheme: LONG_ROSTER_TEXT,
      },
    })
  );
  await page.goto('/roster');
  const caption = page.getByText(LONG_LOCALITY).first();
  await captureScreen(page, 'roster-longest', caption);
});

test('symbols', async ({ createDevice }) => {
  const page = await createDevice();
  await page.goto('/roster');
  await page.getByRole('radio', { name: 'Symbols' }).click();
  await expect(page.getByText('All symbols')).toBeVisible();
  await captureScreen(page, 'roster-all-symbols');

  await page.getByRole('searchbox').fill('chicago');
  await expect(page.getByText('Results')).toBeVisible();
  await captureScreen(page, 'roster-symbols');

  await page.getByRole('searchbox').fill('ns 21m');
  await page.getByRole('img', { name: 'NS 21M' }).click();
  await expect(page.getByText('leading').first()).toBeVisible();
  await captureScreen(page, 'symbol');

  await captureOfflineScreen(page, 'symbol-offline');
});

test('symbol search without results', async ({ createDevice }) => {
  const page = await createDevice();
  await page.goto('/roster');
  await page.getByRole('radio', { name: 'Symbols' }).click();
  await page.getByRole('searchbox').fill('zzzz');
  await expect(page.getByText('No results')).toBeVisible();
  await captureScreen(page, 'roster-symbols-empty');
});

test('symbols with the longest text', async ({ createDevice }) => {
  const page = await createDevice();
  await transformItems(page, '/roster/symbols', (symbol) => ({
    ...symbol,
    name: LONG_ROSTER_TEXT,
    origin: LONG_ROSTER_TEXT,
    days: LONG_ROSTER_TEXT,
  }));
  await page.goto('/roster');
  await page.getByRole('radio', { name: 'Symbols' }).click();
  const longTexts = page.getByText('Statue of Liberty');
  await captureScreen(page, 'roster-symbols-longest', longTexts.nth(1));
});

test('locomotive', async ({ createDevice }) => {
  const page = await createDevice({ account: await getDemoAccount() });
  await page.goto('/locomotive/NS/1069');
  await expect(page.getByText('Leading').first()).toBeVisible();
  await captureScreen(page, 'locomotive');

  await captureScreen(
    page,
    'locomotive-scrolled',
    page.getByText('Starter entries')
  );

  await captureOfflineScreen(page, 'locomotive-offline');
  await setOffline(page, false);

  await page.goto('/locomotive/WE/7016');
  await expect(page.getByText('No sightings yet')).toBeVisible();
  await captureScreen(page, 'locomotive-missing');

  await page.goto('/locomotive/UP/4014');
  await expect(page.getByText('Big Boy')).toBeVisible();
  await captureScreen(page, 'locomotive-steam');
});

test('locomotive with the longest text', async ({ createDevice }) => {
  const page = await createDevice();
  await setLongRosterText(page);
  await page.goto('/locomotive/CSXT/1776');
  await expect(page.getByText('Recent sightings')).toBeVisible();
  await captureScreen(page, 'locomotive-long');
});

test('locomotive with the longest sightings', async ({ createDevice }) => {
  const page = await createDevice();
  await transformItems(page, '/sightings', (sighting) => ({
    ...sighting,
    locality: LONG_LOCALITY,
    symbol: 'Z-WSPLAC9-28 second section 02',
    direction: 'NW',
  }));
  await page.goto('/locomotive/NS/1069');
  const caption = page.getByText('Z-WSPLAC9-28').nth(1);
  await captureScreen(page, 'locomotive-long-sightings', caption);
});

testGuestScreen(
  'locomotive-unknown-railroad',
  '/locomotive/ZZZZ/1',
  'No railroad has the mark'
);

test('symbol with the longest text', async ({ createDevice }) => {
  const page = await createDevice();
  await transformResponse<object>(page, '/roster/symbols/1', (symbol) => ({
    ...symbol,
    code: 'ZWSPLACMEM28',
    name: LONG_ROSTER_TEXT,
    origin: LONG_ROSTER_TEXT,
    destination: null,
    days: LONG_ROSTER_TEXT,
  }));
  await page.goto('/symbol/1');
  await expect(page.getByText('Origin')).toBeVisible();
  await captureScreen(page, 'symbol-long');
});

test('symbol without sightings', async ({ createDevice }) => {
  const page = await createDevice();
  await replaceResponse(page, '/sightings');
  await page.goto('/symbol/1');
  const action = page.getByRole('button', { name: 'Log a sighting' });
  await captureScreen(page, 'symbol-empty', action);
});

for (const { state, interceptResponse, getIndicator } of FALLBACK_STATES) {
  test(`locomotive search in the ${state} state`, async ({ createDevice }) => {
    const page = await createDevice();
    await interceptResponse(page, '/roster/locomotives');
    await page.goto('/roster');
    await expect(page.getByText('Virginian heritage')).toBeVisible();
    await page.getByRole('searchbox').fill('es44');
    await expect(getIndicator(page)).toBeVisible();
    await captureScreen(page, `roster-search-${state}`);
  });
}

test('symbols loading', async ({ createDevice }) => {
  const page = await createDevice();
  await holdResponse(page, '/roster/symbols');
  await page.goto('/roster');
  await page.getByText('Symbols', { exact: true }).click();
  await expect(
    page.getByRole('progressbar', { name: 'Loading' })
  ).toBeVisible();
  await captureScreen(page, 'roster-symbols-loading');
});

testQueryStates({
  name: 'roster',
  path: '/roster',
  apiPath: '/roster/heritage-units',
  emptyText: 'None this week',
});

testQueryStates({
  name: 'locomotive',
  path: '/locomotive/UP/4014',
  apiPath: UNIT_PATH,
});

testQueryStates({
  name: 'locomotive-sightings',
  path: '/locomotive/NS/1069',
  apiPath: '/sightings',
});

testQueryStates({
  name: 'symbol',
  path: '/symbol/1',
  apiPath: '/roster/symbols/1',
});
