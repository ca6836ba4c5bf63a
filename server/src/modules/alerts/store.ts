import { sql } from 'drizzle-orm';

import type { Database } from '../../db/client.ts';
import { alerts, type NewAlert } from '../../db/schema/alerts.ts';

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

/**
 * Skips an alert whose user already has one for the same sighting. The rows are
 * one JSON parameter: Drizzle's `values` would block the event loop for longer
 * than PostgreSQL takes to insert them.
 */
export async function insertAlerts(
  database: Database,
  newAlerts: readonly Omit<NewAlert, 'id' | 'readAt'>[]
): Promise<void> {
  if (newAlerts.length === 0) return;
  const rows = newAlerts.map((alert) => ({ status: 'pending', ...alert }));
  await database.execute(sql`
    insert into ${alerts} (
      user_id, kind, status, sighting_id, locomotive_railroad_id,
      locomotive_number, sighting_count, giveaway_title, created_at
    )
    select * from json_to_recordset(${JSON.stringify(rows)}) as alert (
      "userId" uuid, kind alert_kind, status alert_status, "sightingId" uuid,
      "locomotiveRailroadId" integer, "locomotiveNumber" text,
      "sightingCount" integer, "giveawayTitle" text, "createdAt" timestamptz
    )
    on conflict do nothing
  `);
}
