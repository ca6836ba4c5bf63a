import { subHours } from 'date-fns';
import { describe, expect, test } from 'vitest';

import {
  createFollow,
  createSighting,
  createUser,
  FOSTORIA,
  getPositionNorthOfFostoria,
} from '../../../test/factories.ts';
import { RAILROADS } from '../../../test/railroads.ts';
import { useTestServer } from '../../../test/test-server.ts';
import { resolveSightingFilter } from '../sightings/filter.ts';
import { listPins } from './pins.ts';

const server = useTestServer();

async function createPin(values = {}) {
  return createSighting(server, await createUser(server), values);
}

function createPinAged(hours) {
  return createPin({ observedAt: subHours(server.clock.now(), hours) });
}

async function getPinIds(query = {}, client = server.guest) {
  const response = await client
    .get('/map/pins')
    .query({ windowHours: 24, ...query })
    .expect(200);
  return response.body.pins.id;
}

describe('GET /map/pins', () => {
  test('returns the pin fields as parallel arrays', async () => {
    server.clock.set(new Date('2027-01-10T12:00:00.123Z'));
    const { id } = await createPin({ direction: 'NW', source: 'railcam' });

    const response = await server.guest.get('/map/pins?windowHours=1');

    expect(response.body).toEqual({
      isTruncated: false,
      pins: {
        id: [id],
        railroadId: [RAILROADS.NS.id],
        lat: [41.153],
        lng: [-83.409],
        observedAtMs: [1_799_582_400_123],
        direction: ['NW'],
        source: ['railcam'],
      },
    });
  });

  test('returns empty arrays when nothing matches', async () => {
    expect(await getPinIds()).toEqual([]);
  });

  test('lists the sightings of the time window, newest first', async () => {
    const older = await createPinAged(5);
    const newer = await createPinAged(1);
    await createPinAged(7);

    expect(await getPinIds({ windowHours: 6 })).toEqual([newer.id, older.id]);
  });

  test('lists the first and the last moment of the longest window', async () => {
    const first = await createPinAged(168);
    const last = await createPinAged(0);

    expect(await getPinIds({ windowHours: 168 })).toEqual([last.id, first.id]);
  });

  test('includes subsidiaries in a railroad filter', async () => {
    const { id } = await createPin({ railroadId: RAILROADS.KCS.id });
    await createPin({ railroadId: RAILROADS.UP.id });

    expect(await getPinIds({ railroadId: RAILROADS.CPKC.id })).toEqual([id]);
  });

  test('keeps the 8 mi sighting and drops the 40 mi one at 25 mi', async () => {
    const home = { homeLat: FOSTORIA.lat, homeLng: FOSTORIA.lng };
    const { client } = await createUser(server, home);
    const { id } = await createPin(getPositionNorthOfFostoria(8));
    await createPin(getPositionNorthOfFostoria(40));

    expect(await getPinIds({ distanceMi: 25 }, client)).toEqual([id]);
  });

  test('filters by bounds', async () => {
    const { id } = await createPin();
    await createPin(getPositionNorthOfFostoria(100));
    const bounds = { west: -84, south: 41, east: -83, north: 42 };

    expect(await getPinIds(bounds)).toEqual([id]);
  });

  test('hides a followers-only sighting from a guest', async () => {
    await createPin({ visibility: 'followers' });

    expect(await getPinIds()).toEqual([]);
  });

  test('shows a followers-only sighting to a follower', async () => {
    const { id, userId } = await createPin({ visibility: 'followers' });
    const follower = await createUser(server);
    await createFollow(server, follower, { id: userId });

    expect(await getPinIds({}, follower.client)).toEqual([id]);
  });

  test('refuses a request without a time window', async () => {
    const response = await server.guest.get('/map/pins').expect(400);

    expect(response.body.fields).toHaveProperty('windowHours');
  });
});

describe('listPins', () => {
  async function listOnePin() {
    const filter = await resolveSightingFilter(server.dependencies, null, {});
    return listPins(server.database, filter, 1);
  }

  test('keeps the newest pins', async () => {
    await createPinAged(2);
    const { id } = await createPinAged(1);

    const result = await listOnePin();

    expect(result.pins.id).toEqual([id]);
  });

  test('reports truncation above the limit', async () => {
    await createPin();
    await createPin();

    const result = await listOnePin();

    expect(result.isTruncated).toBe(true);
  });

  test('reports no truncation at exactly the limit', async () => {
    await createPin();

    const result = await listOnePin();

    expect(result.isTruncated).toBe(false);
  });
});
