import { expect, test } from 'vitest';

import { createUser, startSession } from '../../../test/factories.ts';
import { useTestServer } from '../../../test/test-server.ts';
import { connectSocket } from '../../../test/test-socket.ts';

const server = useTestServer();

test('signing out invalidates the token', async () => {
  const user = await createUser(server);
  await user.client.delete('/auth/session');
  expect((await user.client.get('/me')).status).toBe(401);
});

test("signing out disconnects the session's socket", async () => {
  const user = await createUser(server);
  const { socket } = await connectSocket(server, user);
  await user.client.delete('/auth/session');
  await expect.poll(() => socket.connected, { timeout: 5000 }).toBe(false);
});

test("signing out keeps the user's other sessions", async () => {
  const user = await createUser(server);
  const otherSession = await startSession(server, user);
  await user.client.delete('/auth/session');
  expect((await otherSession.client.get('/me')).status).toBe(200);
});
