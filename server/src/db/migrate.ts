import { fileURLToPath } from 'node:url';

import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

import { OperatorError } from '../operator-error.ts';
import { withClient } from './connect.ts';

const MIGRATION_CONFIG = {
  migrationsFolder: fileURLToPath(new URL('../../migrations', import.meta.url)),
};
const UNDEFINED_TABLE_SQLSTATE = '42P01';

export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await withClient(databaseUrl, async (client) => {
    // Several hosts can deploy at once. Disconnecting releases the lock.
    await client.query("select pg_advisory_lock(hashtext('migrations'))");
    await migrate(drizzle({ client }), MIGRATION_CONFIG);
  });
}

/** @returns The newest applied migration's creation time, or 0 without one. */
async function getSchemaVersion(client: pg.Client): Promise<number> {
  try {
    const { rows } = await client.query<{ version: string | null }>(
      'select max(created_at) as version from drizzle.__drizzle_migrations'
    );
    return Number(rows[0]?.version);
  } catch (error) {
    const code = error instanceof pg.DatabaseError && error.code;
    if (code === UNDEFINED_TABLE_SQLSTATE) return 0;
    throw error;
  }
}

/**
 * Accepts a newer schema, so that a release keeps running during an upgrade.
 *
 * @throws OperatorError when a migration has not been applied.
 */
export async function requireCurrentSchema(client: pg.Client): Promise<void> {
  const version = await getSchemaVersion(client);
  const migrations = readMigrationFiles(MIGRATION_CONFIG);
  if (migrations.every(({ folderMillis }) => folderMillis <= version)) return;
  throw new OperatorError(
    `Database ${client.database} has pending migrations. Run "npm run db:migrate".`
  );
}
