import { sql } from 'drizzle-orm';
import { chunk } from 'es-toolkit';

import type { Database } from '../../db/client.ts';
import { alerts, type NewAlert } from '../../db/schema/alerts.ts';

/** Keeps a statement under PostgreSQL's limit of 65,535 parameters. */
const INSERT_BATCH_SIZE = 1000;

/**
 * Runs `createAlerts` in a transaction that excludes every other one, in any
 * server process, so that the hourly limits are checked against final counts.
 */
export function withAlertLock(
  database: Database,
  createAlerts: (transaction: Database) => Promise<void>
): Promise<void> {
  return database.transaction(async (transaction) => {
    await transaction.execute(
      sql`select pg_advisory_xact_lock(hashtext('alerts'))`
    );
    await createAlerts(transaction);
  });
}

/** Skips an alert whose user already has one for the same sighting. */
export async function insertAlerts(
  database: Database,
  newAlerts: readonly NewAlert[]
): Promise<void> {
  for (const batch of chunk(newAlerts, INSERT_BATCH_SIZE)) {
    await database.insert(alerts).values(batch).onConflictDoNothing();
  }
}
