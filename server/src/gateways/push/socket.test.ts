import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { createUser } from '../../../test/factories.ts';
import { useTestServer } from '../../../test/test-server.ts';
import { connectSocket } from '../../../test/test-socket.ts';
import { deviceTokens } from '../../db/schema/alerts.ts';

const server = useTestServer();
const secondServer = useTestServer({}, server.databaseUrl);

function createPayload(title = 'NS 8099 eastbound') {
  return { id: randomUUID(), title, body: 'Fostoria, OH', path: '/' };
}

function registerToken(user, token = 'phone') {
  return user.client.post('/device-tokens').send({ token, platform: 'ios' });
}

function listRegistrations() {
  return server.database.select().from(deviceTokens);
}

test("delivers to the user's socket on another server process", async () => {
  const user = await createUser(server);
  const { waitForEvent } = await connectSocket(secondServer, user);
  const payload = createPayload();

  await server.dependencies.pushGateway.send(user.id, payload);

  expect(await waitForEvent('alert:new')).toEqual(payload);
});

test("does not deliver to another user's socket", async () => {
  const [user, otherUser] = [
    await createUser(server),
    await createUser(server),
  ];
  const { waitForEvent, getPayloads } = await connectSocket(server, otherUser);
  const { pushGateway } = server.dependencies;

  await pushGateway.send(user.id, createPayload('For the user'));
  await pushGateway.send(otherUser.id, createPayload('For the other user'));

  await waitForEvent('alert:new');
  expect(getPayloads('alert:new')).toMatchObject([
    { title: 'For the other user' },
  ]);
});

test('moves a token to the user who registered it last', async () => {
  const secondUser = await createUser(server);
  await registerToken(await createUser(server)).expect(204);

  await registerToken(secondUser).expect(204);

  expect(await listRegistrations()).toMatchObject([
    { token: 'phone', platform: 'ios', userId: secondUser.id },
  ]);
});

test('signing out unregisters the token', async () => {
  const user = await createUser(server);
  await registerToken(user).expect(204);

  await user.client.delete('/auth/session').expect(204);

  expect(await listRegistrations()).toEqual([]);
});

test('refuses an oversized token', async () => {
  const response = await registerToken(
    await createUser(server),
    'a'.repeat(513)
  );

  expect(response.body.code).toBe('invalid_input');
});
