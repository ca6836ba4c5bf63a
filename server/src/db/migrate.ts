import { fileURLToPath } from 'node:url';

import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';

import { withClient } from './connect.ts';

const MIGRATION_DIRECTORY = fileURLToPath(
  new URL('../../migrations', import.meta.url)
);

export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await withClient(databaseUrl, (client) =>
    migrate(drizzle({ client }), { migrationsFolder: MIGRATION_DIRECTORY })
  );
}
