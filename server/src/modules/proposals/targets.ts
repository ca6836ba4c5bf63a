import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import type { Database } from '../../db/client.ts';
import type { EntryValues, ProposalRow } from '../../db/schema/proposals.ts';
import { locomotives, trainSymbols } from '../../db/schema/roster.ts';
import { linkSightingsToSymbols } from '../roster/symbol-matching.ts';
import { getFields } from './entry-values.ts';

export interface EntryIdentity {
  readonly railroadId: number;
  readonly entryKey: string;
}

export interface Entry extends EntryIdentity {
  /** Absent from an entry that is only proposed. */
  readonly id?: number;
  readonly values: EntryValues;
}

const TARGETS = {
  locomotive: { table: locomotives, keyColumn: locomotives.number },
  symbol: { table: trainSymbols, keyColumn: trainSymbols.code },
};

export async function findEntry(
  database: Database,
  targetType: ProposalRow['targetType'],
  target: { readonly id: number } | EntryIdentity
): Promise<Entry | undefined> {
  const { table, keyColumn } = TARGETS[targetType];
  const [entry] = await database
    .select({
      id: table.id,
      railroadId: table.railroadId,
      entryKey: keyColumn,
      values: table,
    })
    .from(table)
    .where(
      'id' in target
        ? eq(table.id, target.id)
        : and(
            eq(table.railroadId, target.railroadId),
            eq(keyColumn, target.entryKey)
          )
    );
  return entry;
}

function mergeEditedFields(column: PgColumn): SQL {
  return sql`array(select distinct unnest(${column} || excluded.edited_fields))`;
}

/**
 * Writes the proposal's changes. It upserts by railroad and key, so a second
 * proposal for the same new entry updates the row that the first one created.
 */
export async function applyChanges(
  transaction: Database,
  { targetType, targetId, railroadId, entryKey, changes }: ProposalRow,
  now: Date
): Promise<void> {
  const { table, keyColumn } = TARGETS[targetType];
  const row = {
    ...changes,
    railroadId,
    [keyColumn.name]: entryKey,
    editedFields: getFields(changes),
  };
  await transaction
    .insert(table)
    .values(row)
    .onConflictDoUpdate({
      target: [table.railroadId, keyColumn],
      set: { ...changes, editedFields: mergeEditedFields(table.editedFields) },
    });
  if (targetType === 'symbol' && targetId === null) {
    await linkSightingsToSymbols(transaction, railroadId, now);
  }
}
