import pg from 'pg';
import { onTestFinished, vi } from 'vitest';

import { WAIT_OPTIONS } from './server-process.ts';

/**
 * Blocks writes to a table, and resolves once a statement waits for it. A fault
 * injected before `unlock` therefore hits the middle of a request or a job.
 *
 * @param startWriter - Runs once the table is locked.
 */
export async function blockWriter(
  databaseUrl: string,
  tableName: string,
  startWriter?: () => unknown
) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query(
    `begin; lock table ${pg.escapeIdentifier(tableName)} in share mode`
  );
  startWriter?.();
  await vi.waitUntil(async () => {
    const { rowCount } = await client.query(
      'select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))'
    );
    return rowCount;
  }, WAIT_OPTIONS);
  return { unlock: () => client.query('rollback') };
}
