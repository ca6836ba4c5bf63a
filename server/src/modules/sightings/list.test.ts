import { expect, test } from 'vitest';

import {
  createSighting,
  createUser,
  FOSTORIA,
  getPositionNorthOfFostoria,
} from '../../../test/factories.ts';
import { getItemIds } from '../../../test/pages.ts';
import { RAILROADS } from '../../../test/railroads.ts';
import { createTrainSymbol } from '../../../test/roster.ts';
import { postSighting } from '../../../test/sightings.ts';
import { useTestServer } from '../../../test/test-server.ts';

const server = useTestServer();
const { CPKC, KCS, UP } = RAILROADS;

async function addSighting(values = {}) {
  return createSighting(server, await createUser(server), values);
}

async function listIds(query: object, client = server.guest) {
  return getItemIds(await client.get('/sightings').query(query).expect(200));
}

test('lists the most recently observed sighting first', async () => {
  const newer = await addSighting();
  const older = await addSighting({ observedAt: new Date('2027-01-09') });

  expect(await listIds({})).toEqual([newer.id, older.id]);
});

test('omits a sighting that the viewer may not see', async () => {
  const { id } = await addSighting({ visibility: 'followers' });

  expect(await listIds({ ids: id })).toEqual([]);
});

test("does not hold the author's home", async () => {
  const author = await createUser(server, {
    homeLat: 39.12345,
    homeLng: -84.54321,
  });
  await postSighting(author, { source: 'railcam', railcamName: 'Fostoria' });

  const { text } = await server.guest.get('/sightings');

  expect(text).toContain('"railcamName":"Fostoria"');
  expect(text).not.toMatch(/39\.12345|84\.54321/);
});

test.each([
  [
    { windowHours: 1 },
    { observedAt: new Date('2027-01-10T17:00:00Z') },
    { observedAt: new Date('2027-01-10T16:59:59Z') },
  ],
  [{ railroadId: CPKC.id }, { railroadId: KCS.id }, { railroadId: UP.id }],
  [{ west: -84, south: 41, east: -83, north: 42 }, FOSTORIA, { lat: 42.1 }],
  [{ west: 170, east: -150 }, { lat: 64.8, lng: -151 }, FOSTORIA],
  [
    { locomotiveRailroadId: UP.id, locomotiveNumber: '1111' },
    { locomotives: [{ number: '1' }, { number: '1111', railroadId: UP.id }] },
    { locomotives: [{ number: '1111' }] },
  ],
])('filters by %j', async (query, matchingValues, otherValues) => {
  const { id } = await addSighting(matchingValues);
  await addSighting(otherValues);

  expect(await listIds(query)).toEqual([id]);
});

test('filters by author', async () => {
  const { id, userId } = await addSighting();
  await addSighting();

  expect(await listIds({ userId })).toEqual([id]);
});

test('filters by ids', async () => {
  const { id } = await addSighting();
  await addSighting();

  expect(await listIds({ ids: id })).toEqual([id]);
});

test('filters by train symbol', async () => {
  await createTrainSymbol(server, { id: 7 });
  const { id } = await addSighting({ trainSymbolId: 7 });
  await addSighting();

  expect(await listIds({ trainSymbolId: 7 })).toEqual([id]);
});

test("filters by distance from the viewer's home", async () => {
  const home = { homeLat: FOSTORIA.lat, homeLng: FOSTORIA.lng };
  const viewer = await createUser(server, home);
  const { id } = await addSighting(getPositionNorthOfFostoria(8));
  await addSighting(getPositionNorthOfFostoria(40));

  expect(await listIds({ distanceMi: 25 }, viewer.client)).toEqual([id]);
});

test('refuses a distance from a viewer without a home', async () => {
  const viewer = await createUser(server);

  const { body } = await viewer.client.get('/sightings?distanceMi=25');

  expect(body.code).toBe('home_required');
});

test('pages 75 sightings of one timestamp once each, despite inserts', async () => {
  const author = await createUser(server);
  const rows = await Promise.all(
    Array.from({ length: 75 }, () => createSighting(server, author))
  );

  const listedIds: string[] = [];
  let cursor;
  do {
    const response = await server.guest.get('/sightings').query({ cursor });
    listedIds.push(...getItemIds(response));
    cursor = response.body.nextCursor;
    server.clock.advance({ seconds: 1 });
    await createSighting(server, author);
  } while (cursor);

  expect(listedIds.sort()).toEqual(rows.map((row) => row.id).sort());
});
