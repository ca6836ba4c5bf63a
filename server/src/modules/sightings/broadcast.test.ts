import { expect, test, vi } from 'vitest';

import {
  createBlock,
  createFollow,
  createSighting,
  createUser,
  updateUser,
} from '../../../test/factories.ts';
import { postSighting } from '../../../test/sightings.ts';
import { useTestServer } from '../../../test/test-server.ts';
import { connectSocket } from '../../../test/test-socket.ts';
import { broadcastUserSightings } from './broadcast.ts';

const server = useTestServer();

async function setUpUsers() {
  const author = await createUser(server);
  const follower = await createUser(server);
  await createFollow(server, follower, author);
  return { author, follower, nonFollower: await createUser(server) };
}

/** Returns a function that resolves to the events since the connection. */
async function recordEvents(user?: { token: string }) {
  const { getPayloads } = await connectSocket(server, user);
  return async () => {
    // Events arrive in order, so none is in flight after this last one.
    const { body } = await postSighting(await createUser(server));
    const isSentinel = (payload) => payload.id === body.id;
    await vi.waitUntil(
      () => getPayloads('sighting:new').some(isSentinel),
      5000
    );
    return {
      created: getPayloads('sighting:new').filter((item) => !isSentinel(item)),
      updated: getPayloads('sighting:update'),
    };
  };
}

test('a guest receives a new public sighting once, despite a retry', async () => {
  const { author } = await setUpUsers();
  const getEvents = await recordEvents();

  const { id } = (await postSighting(author)).body;
  await postSighting(author, { id });

  expect((await getEvents()).created).toMatchObject([
    { id, locoNumbers: ['8099'] },
  ]);
});

test.each([
  ['author', 1],
  ['follower', 1],
  ['nonFollower', 0],
])('the %s receives %i followers-only sightings', async (role, eventCount) => {
  const roles = await setUpUsers();
  const getEvents = await recordEvents(roles[role]);

  await postSighting(roles.author, { visibility: 'followers' });

  const { created, updated } = await getEvents();
  expect([...created, ...updated]).toHaveLength(eventCount);
});

test.each([
  ['author', 'nonFollower'],
  ['nonFollower', 'author'],
])('no pin arrives after the %s blocks the %s', async (blocker, blocked) => {
  const roles = await setUpUsers();
  const getEvents = await recordEvents(roles.nonFollower);
  await createBlock(server, roles[blocker], roles[blocked]);

  await postSighting(roles.author);

  expect(await getEvents()).toEqual({ created: [], updated: [] });
});

test('an edit sends the whole sighting', async () => {
  const { author } = await setUpUsers();
  const { id } = await createSighting(server, author);
  const getEvents = await recordEvents();

  await author.client.patch(`/sightings/${id}`).send({ direction: 'W' });

  expect((await getEvents()).updated).toMatchObject([{ id, direction: 'W' }]);
});

test('a delete sends only the id and the status', async () => {
  const { author } = await setUpUsers();
  const { id } = await createSighting(server, author);
  const getEvents = await recordEvents();

  await author.client.delete(`/sightings/${id}`);

  expect((await getEvents()).updated).toEqual([{ id, status: 'deleted' }]);
});

test.each([
  ['nonFollower', 'hidden'],
  ['follower', 'published'],
])('a change to followers-only reaches a %s as %s', async (role, status) => {
  const roles = await setUpUsers();
  const { id } = await createSighting(server, roles.author);
  const getEvents = await recordEvents(roles[role]);

  await roles.author.client
    .patch(`/sightings/${id}`)
    .send({ visibility: 'followers' });

  expect((await getEvents()).updated).toMatchObject([{ id, status }]);
});

test('the pins of a suspended author are removed', async () => {
  const { author } = await setUpUsers();
  const { id } = await createSighting(server, author);
  const getEvents = await recordEvents();
  await updateUser(server, author, { suspendedAt: server.clock.now() });

  await broadcastUserSightings(server.dependencies, author.id);

  expect((await getEvents()).updated).toEqual([{ id, status: 'hidden' }]);
});

test("the event does not hold the author's home", async () => {
  const author = await createUser(server, {
    homeLat: 39.12345,
    homeLng: -84.54321,
  });
  const getEvents = await recordEvents();

  await postSighting(author, { source: 'railcam', railcamName: 'Fostoria' });

  const eventText = JSON.stringify(await getEvents());
  expect(eventText).toContain('"railcamName":"Fostoria"');
  expect(eventText).not.toMatch(/39\.12345|84\.54321/);
});
