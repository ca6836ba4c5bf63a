import { Socket } from 'socket.io';
import { io } from 'socket.io-client';
import { expect, test, vi } from 'vitest';
import { z } from 'zod';

import { createUser } from '../../test/factories.ts';
import { useTestServer } from '../../test/test-server.ts';
import { connectSocket } from '../../test/test-socket.ts';
import { sessions } from '../db/schema/users.ts';
import { getUserRoom, SIGHTINGS_ROOM } from './rooms.ts';

const server = useTestServer();
const secondServer = useTestServer({}, server.databaseUrl);

const textEvent = { name: 'text', schema: z.object({ text: z.string() }) };

function emitText(payload, rooms) {
  server.dependencies.realtime.emit(textEvent, payload, { rooms });
}

test('refuses a handshake whose token has no session', async () => {
  await expect(connectSocket(server, { token: 'unknown' })).rejects.toThrow(
    'unauthenticated'
  );
});

test('logs an unexpected error of a handshake', async () => {
  const err = new Error('join failed');
  vi.spyOn(Socket.prototype, 'join').mockRejectedValueOnce(err);
  const logError = vi
    .spyOn(server.dependencies.logger, 'error')
    .mockReturnValueOnce();

  await expect(connectSocket(server)).rejects.toThrow('internal_error');

  expect(logError).toHaveBeenCalledWith({ err }, 'Socket handshake failed');
});

test('disconnects a socket whose session ended during its handshake', async () => {
  const user = await createUser(server);
  // The handshake joins its rooms after it has read the session.
  vi.spyOn(Socket.prototype, 'join').mockImplementationOnce(async () => {
    await server.database.delete(sessions);
  });

  const { socket } = await connectSocket(server, user);

  await vi.waitFor(() => expect(socket.connected).toBe(false), 5000);
});

test('disconnects a client that sends an event', async () => {
  const { socket } = await connectSocket(server);

  socket.emit('text', 'a');

  await vi.waitFor(() => expect(socket.connected).toBe(false), 5000);
});

test('refuses a handshake over 4 KiB', async () => {
  const socket = io(server.url, {
    transports: ['websocket'],
    reconnection: false,
    auth: { token: 'a'.repeat(5000) },
  });

  const reason = await new Promise((resolve) => socket.io.on('close', resolve));

  expect(reason).toBe('transport close');
});

test('strips the fields that the event schema does not declare', async () => {
  const guest = await connectSocket(server);

  emitText({ text: 'a', homeLat: 41 }, [SIGHTINGS_ROOM]);

  expect(await guest.waitForEvent('text')).toEqual({ text: 'a' });
});

test('sends nothing to an empty list of rooms', async () => {
  const guest = await connectSocket(server);

  emitText({ text: 'nobody' }, []);
  emitText({ text: 'everybody' }, [SIGHTINGS_ROOM]);

  expect(await guest.waitForEvent('text')).toEqual({ text: 'everybody' });
});

test.each([10, 7800, 20_000])(
  'delivers %i characters to a user on another server process',
  async (length) => {
    const user = await createUser(server);
    const socket = await connectSocket(secondServer, user);
    const payload = { text: 'a'.repeat(length) };

    emitText(payload, [getUserRoom(user.id)]);

    expect(await socket.waitForEvent('text')).toEqual(payload);
  }
);
