import { getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { chunk, groupBy, snakeCase } from 'es-toolkit';

import type { Database } from '../../../db/client.ts';

/** Keeps a statement below PostgreSQL's limit of 65,535 parameters. */
const BATCH_SIZE = 2000;

type Row = Readonly<Record<string, unknown>>;

function getUpdatedValue(table: PgTable, field: string): SQL {
  const { editedFields, [field]: column } = getTableColumns(table);
  const importedValue = sql`excluded.${sql.identifier(snakeCase(field))}`;
  return editedFields
    ? sql`case when ${field} = any(${editedFields}) then ${column} else ${importedValue} end`
    : importedValue;
}

/**
 * Inserts or updates `rows` by `keyColumns`, and returns how many distinct rows
 * there were. Of two rows with one key, the later wins. An update keeps each
 * stored field that the row omits or that an approved proposal set.
 */
export async function upsertRows(
  database: Database,
  table: PgTable,
  keyColumns: PgColumn[],
  rows: readonly Row[]
): Promise<number> {
  const getKey = (row: Row): string =>
    keyColumns.map((column) => row[column.name]).join();
  const rowsByKey = new Map(rows.map((row) => [getKey(row), row]));
  const rowsByFields = groupBy([...rowsByKey.values()], (row) =>
    Object.keys(row).join()
  );

  for (const [fields, group] of Object.entries(rowsByFields)) {
    const set = Object.fromEntries(
      fields.split(',').map((field) => [field, getUpdatedValue(table, field)])
    );
    for (const batch of chunk(group, BATCH_SIZE)) {
      await database
        .insert(table)
        .values(batch)
        .onConflictDoUpdate({ target: keyColumns, set });
    }
  }
  return rowsByKey.size;
}
