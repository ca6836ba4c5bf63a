import type { Page } from '@playwright/test';
import { mapValues, range } from 'es-toolkit';

import { LIMITS } from '@/core/api/generated/limits';
import type { Schemas } from '@/core/api/types';

import {
  captureOfflineScreen,
  captureScreen,
  createUser,
  expect,
  failResponse,
  FOSTORIA,
  getDemoAccount,
  holdResponse,
  logSighting,
  LONG_LOCALITY,
  LONG_ROSTER_TEXT,
  replaceResponse,
  setOffline,
  test,
  transformItems,
  transformResponse,
} from '../support';

const AGE_PATTERN = /^(Now|\d+ (min|h|d))$/;
const POSITION_WITHOUT_SIGHTINGS = { lat: 44.3, lng: -69.8 };

async function openMap(page: Page): Promise<void> {
  await page.goto('/');
  await expect(page.getByText(AGE_PATTERN).nth(1)).toBeVisible();
}

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).first().click();
}

/** Catch-up adds a pin for each sighting that another test has just logged. */
function removeSightingChanges(page: Page): Promise<void> {
  return transformResponse<object>(page, '/sightings/changes', (body) => ({
    ...body,
    items: [],
  }));
}

test('map, its list and offline', async ({ createDevice }) => {
  const page = await createDevice({ account: await getDemoAccount() });
  await openMap(page);
  await captureScreen(page, 'map');

  await pressButton(page, /In this area/);
  await captureScreen(page, 'map-list');

  await pressButton(page, /In this area/);
  await captureOfflineScreen(page, 'map-offline');
});

test('map list and search with the longest text', async ({ createDevice }) => {
  const page = await createDevice();
  await transformItems<Schemas['Sighting']>(page, '/sightings', (sighting) => ({
    ...sighting,
    locality: LONG_LOCALITY,
    symbol: 'W'.repeat(30),
    visibility: 'followers',
    locomotives: sighting.locomotives
      .slice(0, 1)
      .flatMap((leader) =>
        range(10).map((index) => ({ ...leader, number: `WWWWW${index}` }))
      ),
  }));
  await transformItems(page, '/roster/locomotives', (locomotive) => ({
    ...locomotive,
    model: LONG_ROSTER_TEXT,
    scheme: LONG_ROSTER_TEXT,
  }));
  await openMap(page);
  await pressButton(page, /In this area/);
  await captureScreen(page, 'map-list-longest');

  await pressButton(page, 'Town or locomotive');
  await page.getByRole('searchbox').fill('ns 1069');
  await captureScreen(
    page,
    'map-search-longest',
    page.getByText('Statue of Liberty')
  );

  await page
    .getByRole('searchbox')
    .fill('W'.repeat(LIMITS.geography.maxTownQueryLength));
  await expect(page.getByText(/^Nothing matches/)).toBeVisible();
  await captureScreen(page, 'map-search-empty-longest');
});

test('map filters', async ({ createDevice }) => {
  const page = await createDevice({ account: await getDemoAccount() });
  await openMap(page);
  await pressButton(page, 'All railroads');
  await page.getByText('CSX Transportation').click();
  await pressButton(page, 'Show CSXT');
  await pressButton(page, /^Distance filter/);
  // A click on the opening sheet would scroll its container.
  await expect(page.getByRole('button', { name: 'Done' })).toBeInViewport({
    ratio: 1,
  });
  await page.getByRole('radio', { name: '50 mi' }).click();
  await captureScreen(page, 'map-filters');

  await pressButton(page, 'Done');
  await captureScreen(page, 'map-filtered');
});

test('map search', async ({ createDevice }) => {
  const page = await createDevice({ account: await getDemoAccount() });
  await openMap(page);
  await pressButton(page, 'Town or locomotive');
  await page.getByRole('searchbox').fill('ft w');
  await expect(page.getByText('Fort Worth, TX')).toBeVisible();
  await captureScreen(page, 'map-search-towns');

  await page.getByRole('searchbox').fill('ZZZZ 12');
  await expect(page.getByText(/^Nothing matches/)).toBeVisible();
  await captureScreen(page, 'map-search-empty');

  await page.getByRole('searchbox').fill('ns 1069');
  await expect(page.getByText('SD70ACe')).toBeVisible();
  await captureScreen(page, 'map-search-locomotive');

  await page.getByRole('searchbox').press('Enter');
  await captureScreen(page, 'map-focused');
});

test('map search for an unseen locomotive', async ({ createDevice }) => {
  const page = await createDevice();
  await openMap(page);
  await replaceResponse(page, '/sightings');
  await pressButton(page, 'Town or locomotive');
  await page.getByRole('searchbox').fill('ns 1069');
  await expect(page.getByText(/^Not seen yet/)).toBeVisible();
  await captureScreen(page, 'map-search-unseen');
});

test('map search while it loads', async ({ createDevice }) => {
  const page = await createDevice();
  await openMap(page);
  await holdResponse(page, '/towns');
  await pressButton(page, 'Town or locomotive');
  await page.getByRole('searchbox').fill('belen');
  await expect(page.getByRole('dialog').getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'map-search-loading');
});

test('map as a guest with location denied', async ({ createDevice }) => {
  const page = await createDevice({ deniedPermissions: ['geolocation'] });
  await openMap(page);
  await captureScreen(page, 'map-country');

  await pressButton(page, /^Distance filter/);
  await captureScreen(page, 'map-filters-without-home');

  await pressButton(page, 'Done');
  await pressButton(page, 'Go to my location');
  await expect(page.getByText('Location is off')).toBeVisible();
  await captureScreen(page, 'map-location-denied');
});

test('map with many sightings at one spot', async ({ createDevice }) => {
  const position = { ...FOSTORIA, lat: 46.5 };
  const author = await createUser();
  for (const number of ['8099', '1069', '4001', '7601', '9354', '1145'])
    await logSighting(author, { ...position, locomotives: [{ number }] });
  const page = await createDevice({ position });
  await openMap(page);
  await pressButton(page, 'Group of 6 sightings');
  await expect(page.getByText('At this spot')).toBeVisible();
  await captureScreen(page, 'map-spot');
});

test('map with nothing in view', async ({ createDevice }) => {
  const page = await createDevice({ position: POSITION_WITHOUT_SIGHTINGS });
  await page.goto('/');
  await expect(page.getByText(/sightings elsewhere/)).toBeVisible();
  await captureScreen(page, 'map-empty-viewport');
});

test('map with nothing in view, and too many pins', async ({
  createDevice,
}) => {
  const page = await createDevice({ position: POSITION_WITHOUT_SIGHTINGS });
  await removeSightingChanges(page);
  await transformResponse<object>(page, '/map/pins', (body) => ({
    ...body,
    isTruncated: true,
  }));
  await page.goto('/');
  await expect(page.getByText(/^No sightings match/)).toBeVisible();
  await captureScreen(page, 'map-empty-truncated');
});

test('map without sightings', async ({ createDevice }) => {
  const page = await createDevice();
  await removeSightingChanges(page);
  await transformResponse<{ pins: object }>(page, '/map/pins', (body) => ({
    ...body,
    pins: mapValues(body.pins, () => []),
  }));
  await page.goto('/');
  await expect(page.getByText(/^Widen them/)).toBeVisible();
  await captureScreen(page, 'map-empty-filtered');

  await pressButton(page, 'Widen filters');
  await expect(page.getByText(/^All quiet this week/)).toBeVisible();
  await captureScreen(page, 'map-empty');
});

test('map list while its rows load', async ({ createDevice }) => {
  const page = await createDevice();
  await holdResponse(page, '/sightings');
  await page.goto('/');
  await expect(page.getByRole('progressbar').nth(1)).toBeVisible();
  await captureScreen(page, 'map-list-loading');
});

test('map list without details, while reconnecting', async ({
  createDevice,
}) => {
  const page = await createDevice();
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await failResponse(page, '/sightings');
  await openMap(page);
  await expect(page.getByText('Details aren’t loaded').first()).toBeVisible();
  await expect(page.getByText('Reconnecting')).toBeVisible();
  await captureScreen(page, 'map-list-error');
});

test('map while it loads', async ({ createDevice }) => {
  const page = await createDevice();
  await holdResponse(page, '/map/pins');
  await page.goto('/');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'map-loading');
});

test('map after a failure, then offline', async ({ createDevice }) => {
  const page = await createDevice();
  await failResponse(page, '/map/pins');
  await page.goto('/');
  await expect(page.getByText('That didn’t load')).toBeVisible();
  await captureScreen(page, 'map-error');

  await setOffline(page, true);
  await pressButton(page, 'Try again');
  await expect(page.getByText('You’re offline', { exact: true })).toBeVisible();
  await captureScreen(page, 'map-offline-uncached');
});

test('map after a failed refresh', async ({ createDevice }) => {
  const page = await createDevice();
  await openMap(page);
  await failResponse(page, '/map/pins');
  await setOffline(page, true);
  await expect(page.getByText('You’re offline')).toBeVisible();
  await setOffline(page, false);
  await expect(page.getByText('The map couldn’t refresh.')).toBeVisible();
  await captureScreen(page, 'map-refresh-error');
});

test('map search before typing, after a failure and offline', async ({
  createDevice,
}) => {
  const page = await createDevice();
  await failResponse(page, '/towns');
  await openMap(page);
  await pressButton(page, 'Town or locomotive');
  await captureScreen(page, 'map-search-start');

  await page.getByRole('searchbox').fill('belen');
  await expect(page.getByText('That didn’t load')).toBeVisible();
  await captureScreen(page, 'map-search-error');

  await setOffline(page, true);
  await expect(page.getByText('Search needs a connection.')).toBeVisible();
  await captureScreen(page, 'map-search-offline');
});
