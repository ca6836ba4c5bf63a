import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, inject } from 'vitest';

import {
  createDatabaseIfAbsent,
  createDatabaseName,
  dropDatabase,
  getSiblingDatabaseUrl,
} from '../dev/database.ts';
import type { Database } from '../src/db/client.ts';
import { railroads } from '../src/db/schema/railroads.ts';
import { RAILROADS } from './railroads.ts';

/** Gives the test file a migrated database of its own, and returns its URL. */
export function useTestDatabase() {
  const name = createDatabaseName('test');
  beforeAll(() => createDatabaseIfAbsent(name, inject('templateDatabaseName')));
  afterAll(() => dropDatabase(name));
  return getSiblingDatabaseUrl(name);
}

/** Leaves only the migrated badges and the railroads of {@link RAILROADS}. */
export async function resetDatabase(database: Database) {
  // For tables this small, DELETE is many times faster than TRUNCATE. One
  // statement deletes from all of them, so foreign keys need no order.
  const { rows } = await database.execute<{ name: string }>(
    sql`select tablename as name from pg_tables where schemaname = 'public' and tablename <> 'badges'`
  );
  const deletions = rows.map(
    ({ name }) =>
      sql`${sql.identifier(`deleted_${name}`)} as (delete from ${sql.identifier(name)})`
  );
  await database.execute(
    sql`with ${sql.join(deletions, sql`, `)} delete from pgboss.job`
  );
  await database.insert(railroads).values(Object.values(RAILROADS));
}
