import { Socket } from 'node:net';

import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { noop } from 'es-toolkit';
import pg from 'pg';
import type { Logger } from 'pino';

/** The database or an open transaction: a query function accepts either. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

export const CONNECTION_TIMEOUT_MS = 10_000;
const STATEMENT_TIMEOUT_MS = 15_000;
/** Exceeds the statement timeout and the 10 s that a pool keeps an idle client. */
const INACTIVITY_TIMEOUT_MS = 20_000;

/**
 * pg's `query_timeout` is no substitute: it keeps the connection, which then
 * returns to the pool with its transaction open.
 */
function createExpiringSocket(): Socket {
  const socket = new Socket();
  return socket.setTimeout(INACTIVITY_TIMEOUT_MS, () =>
    socket.destroy(
      new Error(`Connection terminated after ${INACTIVITY_TIMEOUT_MS} ms idle`)
    )
  );
}

/** The timeouts of every connection that a server process keeps open. */
export const CONNECTION_OPTIONS = {
  connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  statement_timeout: STATEMENT_TIMEOUT_MS,
  idle_in_transaction_session_timeout: INACTIVITY_TIMEOUT_MS,
  stream: createExpiringSocket,
};

/**
 * Neither Drizzle, when `begin` fails, nor the socket.io adapter releases a
 * disconnected client, so each outage would permanently shrink the pool.
 */
function releaseDisconnectedClients(pool: pg.Pool): void {
  const acquiredClients = new Set<pg.PoolClient>();
  pool.on('acquire', (client) => acquiredClients.add(client));
  pool.on('release', (_error, client) => acquiredClients.delete(client));
  pool.on('connect', (client) =>
    client.once('end', () => {
      if (!acquiredClients.has(client)) return;
      client.release(true);
      // The holder may still release it, and a second release throws.
      client.release = noop;
    })
  );
}

export function createPool(
  databaseUrl: string,
  logger: Logger,
  maxConnectionCount?: number
): pg.Pool {
  const pool = new pg.Pool({
    ...CONNECTION_OPTIONS,
    connectionString: databaseUrl,
    // JIT compilation takes longer than any of these queries runs.
    options: '-c jit=off',
    max: maxConnectionCount,
  });
  // An unhandled `error` event ends the process. Each client emits one, and the
  // pool repeats that of an idle client.
  pool.on('error', noop);
  pool.on('connect', (client) =>
    client.on('error', (err) =>
      logger.warn({ err }, 'Database connection lost')
    )
  );
  releaseDisconnectedClients(pool);
  return pool;
}

export function createDatabase(client: pg.Pool | pg.Client): Database {
  return drizzle({ client, casing: 'snake_case' });
}
