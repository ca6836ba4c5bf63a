import { subHours } from 'date-fns';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { createSighting, createUser } from '../../../test/factories.ts';
import { RAILROADS } from '../../../test/railroads.ts';
import { createLocomotive } from '../../../test/roster.ts';
import { useTestServer } from '../../../test/test-server.ts';
import { watches } from '../../db/schema/watches.ts';

const server = useTestServer();

const railroadId = RAILROADS.NS.id;

function watchUnit(user, number = '8099') {
  return user.client.put(`/watchlist/${railroadId}/${number}`);
}

async function listWatches(user) {
  return (await user.client.get('/watchlist').expect(200)).body.items;
}

test('lists a watched unit with its roster entry', async () => {
  const user = await createUser(server);
  const entry = {
    railroadId,
    number: '8099',
    model: 'ES44AC',
    isHeritage: true,
  };
  await createLocomotive(server, entry);

  await watchUnit(user).expect(204);

  expect(await listWatches(user)).toMatchObject([
    { ...entry, lastSighting: null },
  ]);
});

test('watching twice, in any letter case, lists the unit once', async () => {
  const user = await createUser(server);

  await watchUnit(user, '9a').expect(204);
  await watchUnit(user, '9A').expect(204);

  expect(await listWatches(user)).toMatchObject([
    { number: '9A', model: null },
  ]);
});

test('shows the latest sighting that the user may see', async () => {
  const [user, author] = [await createUser(server), await createUser(server)];
  const now = server.clock.now();
  await createSighting(server, author, {
    locality: 'Gary, IN',
    observedAt: subHours(now, 9),
  });
  const { id } = await createSighting(server, author, {
    locality: 'Lima, OH',
    observedAt: subHours(now, 1),
  });
  await createSighting(server, author, { visibility: 'followers' });

  await watchUnit(user);

  expect((await listWatches(user))[0].lastSighting).toMatchObject({
    id,
    locality: 'Lima, OH',
  });
});

test('lists a unit that was seen before one that was not', async () => {
  const user = await createUser(server);
  await createSighting(server, user);
  await watchUnit(user, '8099');
  server.clock.advance({ minutes: 1 });
  await watchUnit(user, '1069');

  expect(await listWatches(user)).toMatchObject([
    { number: '8099' },
    { number: '1069' },
  ]);
});

test("unwatching removes only the user's own watch", async () => {
  const [user, otherUser] = [
    await createUser(server),
    await createUser(server),
  ];
  await watchUnit(user);
  await watchUnit(otherUser);

  await user.client.delete(`/watchlist/${railroadId}/8099`).expect(204);

  expect(await listWatches(user)).toHaveLength(0);
  expect(await listWatches(otherUser)).toHaveLength(1);
});

test('refuses an unknown railroad', async () => {
  const user = await createUser(server);

  const response = await user.client.put('/watchlist/1/8099');

  expect(response.body.code).toBe('invalid_input');
});

test('admits one of the requests that race for the last of 200 watches', async () => {
  const user = await createUser(server);
  await server.database.insert(watches).values(
    range(199).map((index) => ({
      userId: user.id,
      railroadId,
      number: String(index),
      createdAt: server.clock.now(),
    }))
  );

  const responses = await Promise.all(
    ['A', 'B', 'C'].map((number) => watchUnit(user, number))
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([204, 409, 409]);
});
