import { expect, test } from 'vitest';

import {
  createSighting,
  createUser,
  startSession,
} from '../../../test/factories.ts';
import { useTestServer } from '../../../test/test-server.ts';
import { connectSocket } from '../../../test/test-socket.ts';

const server = useTestServer();

async function createClient(user) {
  return (await startSession(server, user)).client;
}

function requestDeletion(client) {
  return client.post('/account/deletion').expect(204);
}

test('a request ends every session', async () => {
  const user = await createUser(server);
  const otherClient = await createClient(user);
  await requestDeletion(user.client);
  expect((await otherClient.get('/me')).status).toBe(401);
});

test("a request disconnects the user's sockets", async () => {
  const user = await createUser(server);
  const { socket } = await connectSocket(server, user);
  await requestDeletion(user.client);
  await expect.poll(() => socket.connected, { timeout: 5000 }).toBe(false);
});

test('a request hides the profile at once', async () => {
  const user = await createUser(server);
  await requestDeletion(user.client);
  expect((await server.guest.get(`/users/${user.id}`)).status).toBe(404);
});

test("a request removes the user's pins from open maps", async () => {
  const user = await createUser(server);
  const { id } = await createSighting(server, user);
  const map = await connectSocket(server);
  await requestDeletion(user.client);
  expect(await map.waitForEvent('sighting:update')).toEqual({
    id,
    status: 'hidden',
  });
});

test('a repeated request keeps the first date', async () => {
  const user = await createUser(server);
  await requestDeletion(user.client);
  server.clock.advance({ days: 3 });
  await requestDeletion(await createClient(user));
  const { body } = await (await createClient(user)).get('/me');
  expect(body.deletionRequestedAt).toBe('2027-01-10T18:00:00.000Z');
});

test('a suspended user can request deletion', async () => {
  const user = await createUser(server, { suspendedAt: server.clock.now() });
  expect((await user.client.post('/account/deletion')).status).toBe(204);
});

test("cancelling shows the user's sightings again", async () => {
  const user = await createUser(server);
  const { id } = await createSighting(server, user);
  await requestDeletion(user.client);
  await (await createClient(user)).delete('/account/deletion');
  expect((await server.guest.get(`/sightings/${id}`)).status).toBe(200);
});
