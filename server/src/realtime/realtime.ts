import type { Server as HttpServer } from 'node:http';

import { createAdapter } from '@socket.io/postgres-adapter';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { Server } from 'socket.io';
import type { z } from 'zod';

import { HttpError } from '../http/errors.ts';
import {
  acceptHandshake,
  type HandshakeDependencies,
  recheckSession,
} from './handshake.ts';

/** Clients send nothing but the handshake. An event disconnects its sender. */
const MAX_CLIENT_MESSAGE_BYTES = 4096;
/** NOTIFY takes less than 8,000 bytes; the adapter's default allows 8,000. */
const MAX_NOTIFY_BYTES = 7900;

export interface ServerEvent<Payload = unknown> {
  readonly name: string;
  readonly schema: z.ZodType<unknown, Payload>;
}

export interface Audience {
  readonly rooms: readonly string[];
  readonly excludedRooms?: readonly string[];
}

export interface Realtime {
  /** Sends `payload`, passed through the event's schema, on every process. */
  readonly emit: <Payload>(
    event: ServerEvent<Payload>,
    payload: NoInfer<Payload>,
    audience: Audience
  ) => void;
  readonly disconnectRoom: (room: string) => void;
  readonly attach: (httpServer: HttpServer) => void;
  /** Disconnects every socket and closes the attached HTTP server. */
  readonly close: () => Promise<void>;
}

/**
 * The events of other processes are lost while the adapter's LISTEN connection
 * is down. When its replacement receives a notification, at the latest the
 * adapter's own heartbeat, every client is made to reconnect and so to catch up.
 */
function reconnectClientsAfterOutage(io: Server, pool: Pool): void {
  let hasListened = false;
  pool.on('connect', (client) =>
    client.once('notification', () => {
      if (hasListened) {
        io.sockets.sockets.forEach((socket) => socket.conn.close());
      }
      hasListened = true;
    })
  );
}

export function createRealtime(
  pool: Pool,
  logger: Logger,
  handshakeDependencies: HandshakeDependencies
): Realtime {
  const io = new Server({
    serveClient: false,
    // HTTP long-polling would require sticky sessions.
    transports: ['websocket'],
    maxHttpBufferSize: MAX_CLIENT_MESSAGE_BYTES,
    adapter: createAdapter(pool, {
      payloadThreshold: MAX_NOTIFY_BYTES,
      errorHandler: (err) => logger.error({ err }, 'Socket adapter error'),
    }),
  });

  reconnectClientsAfterOutage(io, pool);
  io.on('connection', (socket) => {
    void recheckSession(socket, handshakeDependencies.database);
    socket.onAny(() => socket.disconnect(true));
    // Frees the handshake's HTTP request, which socket.io otherwise retains.
    Object.assign(socket.conn, { request: null });
  });
  io.use((socket, next) => {
    acceptHandshake(socket, handshakeDependencies).then(
      () => next(),
      (err: unknown) => {
        if (err instanceof HttpError) return next(new Error(err.code));
        logger.error({ err }, 'Socket handshake failed');
        next(new Error('internal_error'));
      }
    );
  });

  return {
    emit(event, payload, { rooms, excludedRooms = [] }) {
      // socket.io treats an empty room list as every socket.
      if (rooms.length === 0) return;
      io.to([...rooms])
        .except([...excludedRooms])
        .emit(event.name, event.schema.parse(payload));
    },
    disconnectRoom: (room) => io.in(room).disconnectSockets(true),
    attach: (httpServer) => void io.attach(httpServer),
    close: () => io.close(),
  };
}
