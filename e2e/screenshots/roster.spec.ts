import {
  captureScreen,
  expect,
  failResponse,
  getDemoAccount,
  holdResponse,
  replaceResponse,
  setOffline,
  test,
  testQueryStates,
  transformResponse,
} from '../support';

const UNIT_PATH = /^\/roster\/locomotives\/\d+\//;
const LONG_TEXT =
  'Central Railroad of New Jersey heritage, with the Statue of Liberty on each side';

test('roster', async ({ createDevice }) => {
  const page = await createDevice();
  await page.goto('/roster');
  await expect(page.getByText('Virginian heritage')).toBeVisible();
  await captureScreen(page, 'roster');

  await page.getByRole('searchbox').fill('es44');
  await expect(page.getByText('Results')).toBeVisible();
  await captureScreen(page, 'roster-results');

  await page.getByRole('searchbox').fill('WE 7016');
  await expect(page.getByText('No results')).toBeVisible();
  await setOffline(page, true);
  await captureScreen(page, 'roster-empty-offline');
});

test('symbols', async ({ createDevice }) => {
  const page = await createDevice();
  await page.goto('/roster');
  await page.getByRole('radio', { name: 'Symbols' }).click();
  await page.getByRole('searchbox').fill('chicago');
  await expect(page.getByText('Results')).toBeVisible();
  await captureScreen(page, 'roster-symbols');

  await page.getByRole('searchbox').fill('ns 21m');
  await page.getByRole('img', { name: 'NS 21M' }).click();
  await expect(page.getByText('leading').first()).toBeVisible();
  await captureScreen(page, 'symbol');
});

for (const [state, intercept, text] of [
  ['loading', holdResponse, 'Heritage units seen lately'],
  ['empty', replaceResponse, 'None this week'],
  ['error', failResponse, 'Try again'],
] as const) {
  test(`roster ${state}`, async ({ createDevice }) => {
    const page = await createDevice();
    await intercept(page, '/roster/heritage-units');
    await page.goto('/roster');
    await expect(page.getByText(text, { exact: true })).toBeVisible();
    await captureScreen(page, `roster-${state}`);
  });
}

test('locomotive', async ({ createDevice }) => {
  const page = await createDevice({ account: await getDemoAccount() });
  await page.goto('/locomotive/NS/1069');
  await expect(page.getByText('Leading').first()).toBeVisible();
  await captureScreen(page, 'locomotive');

  await page.getByText('Starter entries').scrollIntoViewIfNeeded();
  await captureScreen(page, 'locomotive-scrolled');

  await page.goto('/locomotive/WE/7016');
  await expect(page.getByText('No sightings yet')).toBeVisible();
  await captureScreen(page, 'locomotive-missing');
});

test('locomotive with the longest text', async ({ createDevice }) => {
  const page = await createDevice();
  await transformResponse<{ entry: object }>(page, UNIT_PATH, (detail) => ({
    ...detail,
    entry: { ...detail.entry, model: LONG_TEXT, scheme: LONG_TEXT },
  }));
  await page.goto('/locomotive/CSXT/1776');
  await expect(page.getByText('Recent sightings')).toBeVisible();
  await captureScreen(page, 'locomotive-long');
});

for (const [state, intercept, locator] of [
  ['loading', holdResponse, 'role=progressbar'],
  ['error', failResponse, 'role=button[name="Try again"]'],
] as const) {
  test(`locomotive ${state}`, async ({ createDevice }) => {
    const page = await createDevice();
    await intercept(page, UNIT_PATH);
    await page.goto('/locomotive/UP/4014');
    await expect(page.locator(locator)).toBeVisible();
    await captureScreen(page, `locomotive-${state}`);
  });
}

testQueryStates({
  name: 'symbol',
  path: '/symbol/1',
  apiPath: '/roster/symbols/1',
});
