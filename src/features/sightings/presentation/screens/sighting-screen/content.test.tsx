import { screen, userEvent } from '@testing-library/react-native';

import { pressButton } from '@/test/press';
import { RAILROADS } from '@/test/railroads';
import { renderSighting } from '@/test/sighting-screen';
import { createSighting, createSightingLocomotive } from '@/test/sightings';
import { createCurrentUser } from '@/test/users';

const dpu = createSightingLocomotive({
  railroadId: RAILROADS.UP.id,
  reportingMark: 'UP',
  number: '5432',
  isDpu: true,
  model: 'ES44AC',
});
const sighting = createSighting({
  id: 'a',
  symbol: '21M',
  trainSymbolId: 7,
  subdivision: 'Fostoria District',
  locomotives: [createSightingLocomotive(), dpu],
  photos: ['k1', 'k2'].map((storageKey) => ({
    storageKey,
    width: 4,
    height: 3,
  })),
});

test('titles the train by railroad, symbol and direction', async () => {
  await renderSighting(sighting);

  expect(
    await screen.findByRole('heading', { name: 'NS 21M eastbound' })
  ).toBeOnTheScreen();
});

test('shows the time in the zone where the train was', async () => {
  await renderSighting({
    ...sighting,
    observedAt: '2026-01-09T16:37:00.000Z',
    timeZone: 'America/Denver',
  });

  expect(await screen.findByText(/9:37\sAM MST/)).toBeOnTheScreen();
});

test("shows the distance from the viewer's home", async () => {
  const user = createCurrentUser({ homeLat: 41.182, homeLng: -83.409 });

  await renderSighting(sighting, { user });

  expect(
    await screen.findByText('Fostoria, OH · Fostoria District · 2 mi from home')
  ).toBeOnTheScreen();
});

test("counts the author's sightings", async () => {
  const getProfile = () => ({ ...sighting.author, sightingCount: 214 });

  await renderSighting(sighting, { api: { getProfile } });

  expect(await screen.findByText('214 sightings')).toBeOnTheScreen();
});

test.each([
  ['DPU · ES44AC', '/locomotive/UP/5432'],
  ['Train 21M', '/symbol/7'],
  ['@iron_triangle', `/user/${sighting.userId}`],
])('"%s" opens %s', async (text, pathname) => {
  const app = await renderSighting(sighting);

  await userEvent.press(await screen.findByText(text));

  expect(app.getPathname()).toBe(pathname);
});

test('a symbol that the roster lacks opens a suggestion for it', async () => {
  const app = await renderSighting(
    { ...sighting, trainSymbolId: null },
    { user: createCurrentUser() }
  );

  await pressButton(/Train 21M/);

  expect(app.getPathname()).toBe('/edits/new');
  expect(app.getSearchParams()).toMatchObject({
    targetType: 'symbol',
    railroadId: String(RAILROADS.NS.id),
    entryKey: '21M',
  });
});

test('the small map opens the Map tab on the pin', async () => {
  const app = await renderSighting(sighting);

  await pressButton('Show on the map');

  expect(app.getSearchParams()).toEqual({
    focusId: 'a',
    focusLat: '41.153',
    focusLng: '-83.409',
  });
});

test('a photo opens the viewer on that photo', async () => {
  const app = await renderSighting(sighting);

  await pressButton('Photo 2 of 2');

  expect(app.getPathname()).toBe('/sighting/a/photos');
  expect(app.getSearchParams()).toMatchObject({ index: '1' });
});

test("shows the author's edit without a refresh", async () => {
  const app = await renderSighting(sighting);
  await screen.findByText('NS 21M eastbound');

  await app.emit('sighting:update', { ...sighting, direction: 'W' });

  expect(await screen.findByText('NS 21M westbound')).toBeOnTheScreen();
});
