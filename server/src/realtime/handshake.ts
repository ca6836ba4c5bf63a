import type { Socket } from 'socket.io';

import type { Database } from '../db/client.ts';
import type { RequestLimiter } from '../http/request-limit.ts';
import { authenticateViewer } from '../http/sessions.ts';
import { getSessionRoom, getUserRoom, SIGHTINGS_ROOM } from './rooms.ts';

export interface HandshakeDependencies {
  readonly database: Database;
  readonly requestLimiter: RequestLimiter;
  readonly trustedProxyCount: number;
}

/** A browser cannot set a WebSocket header, so `auth.token` is accepted too. */
function getAuthorization({ handshake }: Socket): string | undefined {
  const token: unknown = handshake.auth.token;
  return typeof token === 'string' ? token : handshake.headers.authorization;
}

/** The address that Express's `trust proxy` setting gives an HTTP request. */
function getClientAddress(
  { handshake }: Socket,
  trustedProxyCount: number
): string | undefined {
  const forwardedFor = String(handshake.headers['x-forwarded-for'] ?? '');
  const hops = [...(forwardedFor.match(/[^\s,]+/g) ?? []), handshake.address];
  return hops.at(-1 - trustedProxyCount) ?? hops[0];
}

/**
 * Counts the handshake as a request, and joins the socket to its rooms.
 *
 * @throws HttpError `rate_limited` or `unauthenticated`.
 */
export async function acceptHandshake(
  socket: Socket,
  { database, requestLimiter, trustedProxyCount }: HandshakeDependencies
): Promise<void> {
  const authorization = getAuthorization(socket);
  await requestLimiter.consume(
    getClientAddress(socket, trustedProxyCount),
    authorization
  );
  const viewer = await authenticateViewer(database, authorization);
  const privateRooms = viewer
    ? [getUserRoom(viewer.id), getSessionRoom(viewer.tokenHash)]
    : [];
  await socket.join([SIGHTINGS_ROOM, ...privateRooms]);
}

/**
 * A sign-out disconnects only connected sockets, and so misses one whose
 * handshake it overlaps. Call this once the socket is connected. The client
 * reconnects, and its next handshake is refused if the session has ended.
 */
export async function recheckSession(
  socket: Socket,
  database: Database
): Promise<void> {
  await authenticateViewer(database, getAuthorization(socket)).catch(() =>
    socket.conn.close()
  );
}
