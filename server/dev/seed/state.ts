import { sql } from 'drizzle-orm';
import { pgTable } from 'drizzle-orm/pg-core';

import type { Database } from '../../src/db/client.ts';
import { defineTimestampColumn } from '../../src/db/columns.ts';

/** No migration creates it, because only a dev database has it. */
const seedState = pgTable('dev_seed_state', {
  referenceTime: defineTimestampColumn().notNull(),
});

/**
 * Stores the time that the demo rows' ages are relative to, and makes any
 * other seed wait until `transaction` ends.
 *
 * @returns The previous reference time, or undefined before the first seed.
 */
export async function replaceReferenceTime(
  transaction: Database,
  referenceTime: Date
): Promise<Date | undefined> {
  await transaction.execute(
    sql`select pg_advisory_xact_lock(hashtext('dev_seed_state'))`
  );
  await transaction.execute(
    sql`create table if not exists ${seedState} (reference_time timestamptz not null)`
  );
  const [previousState] = await transaction.delete(seedState).returning();
  await transaction.insert(seedState).values({ referenceTime });
  return previousState?.referenceTime;
}
