import { beforeEach, describe, expect, test } from 'vitest';

import {
  createFollow,
  createSighting,
  createUser,
} from '../../../test/factories.ts';
import { RAILROADS } from '../../../test/railroads.ts';
import { createLocomotive, createTrainSymbol } from '../../../test/roster.ts';
import { useTestServer } from '../../../test/test-server.ts';

const server = useTestServer();
const UNIT_PATH = `/roster/locomotives/${RAILROADS.NS.id}/8099`;

describe('GET /roster/locomotives/{railroadId}/{number}', () => {
  test("returns the unit's entry", async () => {
    await createLocomotive(server, { model: 'ES44AC', isHeritage: true });

    const { body } = await server.guest.get(UNIT_PATH);

    expect(body.entry).toMatchObject({ model: 'ES44AC', isHeritage: true });
  });

  test('answers for a unit that the roster lacks', async () => {
    const { body } = await server.guest.get(UNIT_PATH);

    expect(body).toEqual({
      railroadId: RAILROADS.NS.id,
      number: '8099',
      entry: null,
      viewerSightingCount: 0,
    });
  });

  test("counts only the viewer's published sightings of the unit", async () => {
    const viewer = await createUser(server);
    await createSighting(server, viewer);
    await createSighting(server, viewer, { visibility: 'followers' });
    await createSighting(server, viewer, { status: 'deleted' });
    await createSighting(server, viewer, { railroadId: RAILROADS.UP.id });
    await createSighting(server, await createUser(server));

    const { body } = await viewer.client.get(UNIT_PATH);

    expect(body.viewerSightingCount).toBe(2);
  });
});

describe('GET /roster/symbols/{id}', () => {
  test('returns the symbol', async () => {
    const symbol = await createTrainSymbol(server, { days: 'Daily' });

    const { body } = await server.guest.get(`/roster/symbols/${symbol.id}`);

    expect(body).toMatchObject({ code: '21M', days: 'Daily' });
  });

  test('answers 404 for an unknown id', async () => {
    expect((await server.guest.get('/roster/symbols/999999')).status).toBe(404);
  });
});

describe('GET /roster/heritage-units', () => {
  let author;

  beforeEach(async () => {
    author = await createUser(server);
    await createLocomotive(server, { isHeritage: true });
  });

  async function listLocalities(client) {
    const { body } = await client.get('/roster/heritage-units');
    return body.items.map((item) => item.lastLocality);
  }

  test('lists a unit once, with its latest sighting', async () => {
    await createSighting(server, author, { locality: 'Chicago, IL' });
    server.clock.advance({ hours: 3 });
    await createSighting(server, author, { locality: 'Elkhart, IN' });

    expect(await listLocalities(server.guest)).toEqual(['Elkhart, IN']);
  });

  test('returns the id of the latest sighting', async () => {
    const { id } = await createSighting(server, author);

    const { body } = await server.guest.get('/roster/heritage-units');

    expect(body.items).toMatchObject([{ lastSightingId: id }]);
  });

  test('omits a unit that is not heritage', async () => {
    await createLocomotive(server, { number: '9354' });
    await createSighting(server, author, { locomotives: [{ number: '9354' }] });

    expect(await listLocalities(server.guest)).toEqual([]);
  });

  test('omits a sighting older than 7 days', async () => {
    await createSighting(server, author);
    server.clock.advance({ days: 8 });

    expect(await listLocalities(server.guest)).toEqual([]);
  });

  test('shows a followers-only sighting only to followers', async () => {
    const follower = await createUser(server);
    await createFollow(server, follower, author);
    await createSighting(server, author, { visibility: 'followers' });

    expect(await listLocalities(server.guest)).toEqual([]);
    expect(await listLocalities(follower.client)).toEqual(['Fostoria, OH']);
  });
});
