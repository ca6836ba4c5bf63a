import { describe, expect, test } from 'vitest';

import {
  FOSTORIA,
  getPositionNorthOfFostoria,
} from '../../../test/factories.ts';
import { RAILROADS } from '../../../test/railroads.ts';
import { useTestServer } from '../../../test/test-server.ts';
import {
  createTrackFeature,
  createTrackImporters,
  FOSTORIA_LINE,
} from '../../../test/track-files.ts';
import { towns } from '../../db/schema/geography.ts';

const server = useTestServer();
const { importFeatures } = createTrackImporters(server);

function createTown(id, name, position) {
  const values = { id, name, state: 'OH', searchName: '', population: 1000 };
  return server.database.insert(towns).values({ ...values, ...position });
}

async function getLocality(position) {
  return (await server.guest.get('/locality').query(position).expect(200)).body;
}

describe('GET /locality', () => {
  test('names the town that the position is in', async () => {
    await createTown(1, 'Fostoria', FOSTORIA);

    const { locality } = await getLocality(getPositionNorthOfFostoria(1));

    expect(locality).toBe('Fostoria, OH');
  });

  test('gives distance and direction outside a town', async () => {
    await createTown(1, 'Fostoria', FOSTORIA);

    const { locality } = await getLocality({ lat: 41.153, lng: -83.64 });

    expect(locality).toBe('12 mi W of Fostoria, OH');
  });

  test('picks the nearest town in miles, not in degrees', async () => {
    await createTown(1, 'Northton', { lat: 41.03, lng: -83 });
    await createTown(2, 'Easton', { lat: 41, lng: -82.965 });

    const { locality } = await getLocality({ lat: 41, lng: -83 });

    expect(locality).toBe('Easton, OH');
  });

  test('names the subdivision and owner of track within 0.25 mi', async () => {
    await importFeatures([createTrackFeature()]);

    expect(await getLocality(getPositionNorthOfFostoria(0.24))).toMatchObject({
      subdivision: 'Fostoria District',
      trackRailroadId: RAILROADS.NS.id,
    });
  });

  test('ignores track beyond 0.25 mi', async () => {
    await importFeatures([createTrackFeature()]);

    const { subdivision } = await getLocality(getPositionNorthOfFostoria(0.26));

    expect(subdivision).toBeNull();
  });

  test('prefers main track to a nearer industrial spur', async () => {
    await importFeatures([
      createTrackFeature(FOSTORIA_LINE, { NET: 'I', RROWNER1: 'WE' }),
      createTrackFeature([
        [-83.3, 41.154],
        [-83.5, 41.154],
      ]),
    ]);

    expect((await getLocality(FOSTORIA)).trackRailroadId).toBe(RAILROADS.NS.id);
  });

  test('gives the time zone before any import', async () => {
    expect(await getLocality({ lat: 35.2, lng: -111.65 })).toEqual({
      locality: null,
      subdivision: null,
      trackRailroadId: null,
      timeZone: 'America/Phoenix',
    });
  });
});
