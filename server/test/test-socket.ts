import { io } from 'socket.io-client';
import { onTestFinished, vi } from 'vitest';

const EVENT_TIMEOUT_MS = 5000;

/** Connects a socket that records its events until the test finishes. */
export async function connectSocket(
  server: { url: string },
  user?: { token: string },
  extraHeaders?: Record<string, string>
) {
  const socket = io(server.url, {
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
    auth: { token: user?.token },
    extraHeaders,
  });
  onTestFinished(() => void socket.disconnect());

  const events: { name: string; payload: unknown }[] = [];
  socket.onAny((name: string, payload: unknown) =>
    events.push({ name, payload })
  );
  await new Promise<void>((resolve, reject) => {
    socket.on('connect', resolve).on('connect_error', reject);
  });

  const getPayloads = (name: string) =>
    events.filter((event) => event.name === name).map((event) => event.payload);

  return {
    socket,
    getPayloads,
    /** Resolves to the payload of the first event named `name`. */
    waitForEvent: (name: string) =>
      vi.waitUntil(() => getPayloads(name)[0], EVENT_TIMEOUT_MS),
  };
}
