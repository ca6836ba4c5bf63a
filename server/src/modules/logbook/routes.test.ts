import { beforeEach, describe, expect, test } from 'vitest';

import { createSighting, createUser } from '../../../test/factories.ts';
import { RAILROADS } from '../../../test/railroads.ts';
import { useTestServer } from '../../../test/test-server.ts';
import { locomotives } from '../../db/schema/roster.ts';

const { NS, UP } = RAILROADS;
const server = useTestServer();
let user;

beforeEach(async () => {
  user = await createUser(server);
  await server.database.insert(locomotives).values([
    { railroadId: NS.id, number: '1069', model: 'SD70ACe', isHeritage: true },
    { railroadId: NS.id, number: '8099', model: 'ES44AC', isHeritage: true },
    { railroadId: UP.id, number: '1069', model: 'SD70ACe' },
  ]);
  await createSighting(server, user, {
    observedAt: new Date('2027-01-08T12:00:00Z'),
    locomotives: [{ number: '1069' }],
  });
  await createSighting(server, user, {
    locomotives: [
      { number: '1069' },
      { number: '1069', railroadId: UP.id },
      { number: '7' },
    ],
  });
  await createSighting(server, await createUser(server));
});

test('GET /logbook counts each of the viewer’s units once', async () => {
  expect((await user.client.get('/logbook')).body).toEqual({
    unitCount: 3,
    heritageUnitCount: 1,
    rosterHeritageUnitCount: 2,
    railroadTotals: [
      { railroadId: NS.id, reportingMark: 'NS', unitCount: 2 },
      { railroadId: UP.id, reportingMark: 'UP', unitCount: 1 },
    ],
    modelTotals: [{ model: 'SD70ACe', unitCount: 2 }],
  });
});

describe('GET /logbook/units', () => {
  async function getPage(query = {}) {
    return (await user.client.get('/logbook/units').query(query)).body;
  }

  function getUnitNames(page) {
    return page.items.map((unit) => `${unit.reportingMark} ${unit.number}`);
  }

  test('sorts by descending firstSeenAt', async () => {
    expect(getUnitNames(await getPage())).toEqual([
      'UP 1069',
      'NS 7',
      'NS 1069',
    ]);
  });

  test('dates a unit by its first sighting', async () => {
    expect((await getPage()).items[2].firstSeenAt).toBe(
      '2027-01-08T12:00:00.000Z'
    );
  });

  test("counts a unit's sightings", async () => {
    expect((await getPage()).items[2].sightingCount).toBe(2);
  });

  test('continues a page that ended within one sighting', async () => {
    const cursor = (await getPage({ limit: 1 })).nextCursor;

    expect(getUnitNames(await getPage({ cursor }))).toEqual([
      'NS 7',
      'NS 1069',
    ]);
  });

  test('filters to heritage units', async () => {
    expect(getUnitNames(await getPage({ heritageOnly: true }))).toEqual([
      'NS 1069',
    ]);
  });

  test('refuses a malformed cursor', async () => {
    expect((await getPage({ cursor: 'a_b_c' })).code).toBe('invalid_input');
  });
});
