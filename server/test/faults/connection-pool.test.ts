import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';

import { createDatabase, createPool } from '../../src/db/client.ts';
import { isTransientDatabaseError } from '../../src/db/transient-error.ts';
import { createLogger } from '../../src/logger.ts';
import { useTestDatabase } from '../test-database.ts';
import { startTcpProxy } from './tcp-proxy.ts';

const databaseUrl = useTestDatabase();

async function createSingleConnectionPool() {
  const proxy = await startTcpProxy(databaseUrl);
  const pool = createPool(proxy.url, createLogger('silent'), 1);
  onTestFinished(() => pool.end());
  return { proxy, pool, database: createDatabase(pool) };
}

test('a connection lost at BEGIN frees its slot in the pool', async () => {
  const { proxy, pool, database } = await createSingleConnectionPool();
  pool.once('acquire', proxy.closeConnections);

  await expect(database.transaction(async () => {})).rejects.toSatisfy(
    isTransientDatabaseError
  );
  proxy.resumeForwarding();

  expect((await pool.query('select 1 as one')).rows).toEqual([{ one: 1 }]);
});

test('a terminated backend is a transient error', async () => {
  const { database } = await createSingleConnectionPool();

  await expect(
    database.transaction((transaction) =>
      transaction.execute(sql`select pg_terminate_backend(pg_backend_pid())`)
    )
  ).rejects.toSatisfy(isTransientDatabaseError);
});

test('a statement has a timeout of 15 s', async () => {
  const { pool } = await createSingleConnectionPool();

  expect((await pool.query('show statement_timeout')).rows).toEqual([
    { statement_timeout: '15s' },
  ]);
});
