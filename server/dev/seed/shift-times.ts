import { and, eq, getTableColumns, like, type SQL, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

import type { Database } from '../../src/db/client.ts';
import { alerts } from '../../src/db/schema/alerts.ts';
import { giveaways } from '../../src/db/schema/giveaways.ts';
import { moderationLog } from '../../src/db/schema/moderation-log.ts';
import { photos } from '../../src/db/schema/photos.ts';
import { proposals } from '../../src/db/schema/proposals.ts';
import { reports } from '../../src/db/schema/reports.ts';
import { sightings } from '../../src/db/schema/sightings.ts';
import { DEMO_ID_PREFIX } from './random.ts';

interface ShiftedTable {
  readonly table: PgTable & { readonly id: PgColumn };
  /** Excludes the demo rows that a developer has changed. */
  readonly condition?: SQL;
}

/** Messages are absent: a shift would move them past a developer's replies. */
const SHIFTED_TABLES: readonly ShiftedTable[] = [
  { table: sightings, condition: eq(sightings.updatedAt, sightings.createdAt) },
  { table: photos },
  { table: giveaways },
  { table: proposals },
  { table: alerts },
  { table: reports },
  { table: moderationLog },
];

/** Adds `offsetMs` to every timestamp of the demo rows. */
export async function shiftDemoTimes(
  transaction: Database,
  offsetMs: number
): Promise<void> {
  for (const { table, condition } of SHIFTED_TABLES) {
    const timestampColumns = Object.entries(getTableColumns(table)).filter(
      ([, column]) => column.dataType === 'date'
    );
    const shiftedValues = timestampColumns.map(
      ([name, column]) =>
        [name, sql`${column} + ${offsetMs} * interval '1 millisecond'`] as const
    );
    await transaction
      .update(table)
      .set(Object.fromEntries(shiftedValues))
      .where(
        and(like(sql`${table.id}::text`, `${DEMO_ID_PREFIX}%`), condition)
      );
  }
}
