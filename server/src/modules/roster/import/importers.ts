import { eq } from 'drizzle-orm';
import { omit, uniq } from 'es-toolkit';

import type { Database } from '../../../db/client.ts';
import { railcams, railroads } from '../../../db/schema/railroads.ts';
import { locomotives, trainSymbols } from '../../../db/schema/roster.ts';
import {
  findRailroadId,
  loadRailroadIndex,
  type RailroadIndex,
} from '../railroad-names.ts';
import { linkSightingsToSymbols } from '../symbol-matching.ts';
import { createCellError, type CsvRecord, readCsv } from './read-csv.ts';
import {
  locomotiveRowSchema,
  railcamRowSchema,
  railroadRowSchema,
  symbolRowSchema,
} from './row-schemas.ts';
import { upsertRows } from './upsert-rows.ts';

/** Saves the rows of a CSV file, and returns how many entries they hold. */
type Importer = (
  transaction: Database,
  bytes: Buffer,
  now: Date
) => Promise<number>;

function getRailroadId(
  railroadIndex: RailroadIndex,
  mark: string,
  lineNumber: number,
  field: string
): number {
  const railroadId = findRailroadId(mark, railroadIndex);
  if (railroadId !== undefined) return railroadId;
  throw createCellError(
    lineNumber,
    field,
    `"${mark}": No such railroad. Add it with import:railroads`
  );
}

/** Replaces each row's `reportingMark` with its `railroadId`. */
async function resolveRailroads<Row extends { reportingMark: string }>(
  database: Database,
  records: readonly CsvRecord<Row>[]
): Promise<(Omit<Row, 'reportingMark'> & { railroadId: number })[]> {
  const index = await loadRailroadIndex(database);
  return records.map(({ lineNumber, row: { reportingMark, ...fields } }) => ({
    ...fields,
    railroadId: getRailroadId(
      index,
      reportingMark,
      lineNumber,
      'reportingMark'
    ),
  }));
}

const importRailroads: Importer = async (transaction, bytes) => {
  const records = readCsv(bytes, railroadRowSchema);
  // A category is listed by id, and a batch would not assign ids in file order.
  for (const { row } of records) {
    await upsertRows(
      transaction,
      railroads,
      [railroads.reportingMark],
      [omit(row, ['parentMark'])]
    );
  }
  // A parent can follow its subsidiary in the file, so links are set last.
  const index = await loadRailroadIndex(transaction);
  for (const { lineNumber, row } of records) {
    if (!row.parentMark) continue;
    const parentId = getRailroadId(
      index,
      row.parentMark,
      lineNumber,
      'parentMark'
    );
    await transaction
      .update(railroads)
      .set({ parentId })
      .where(eq(railroads.reportingMark, row.reportingMark));
  }
  return uniq(records.map(({ row }) => row.reportingMark)).length;
};

const importLocomotives: Importer = async (transaction, bytes) => {
  const records = readCsv(bytes, locomotiveRowSchema);
  const rows = await resolveRailroads(transaction, records);
  return upsertRows(
    transaction,
    locomotives,
    [locomotives.railroadId, locomotives.number],
    rows.flatMap((row) => row.number.map((number) => ({ ...row, number })))
  );
};

const importSymbols: Importer = async (transaction, bytes, now) => {
  const records = readCsv(bytes, symbolRowSchema);
  const rows = await resolveRailroads(transaction, records);
  const rowCount = await upsertRows(
    transaction,
    trainSymbols,
    [trainSymbols.railroadId, trainSymbols.code],
    rows
  );
  for (const railroadId of uniq(rows.map((row) => row.railroadId))) {
    await linkSightingsToSymbols(transaction, railroadId, now);
  }
  return rowCount;
};

const importRailcams: Importer = (transaction, bytes) =>
  upsertRows(
    transaction,
    railcams,
    [railcams.name],
    readCsv(bytes, railcamRowSchema).map(({ row }) => row)
  );

export const IMPORTERS = {
  railroads: importRailroads,
  roster: importLocomotives,
  symbols: importSymbols,
  railcams: importRailcams,
};

export type ImportKind = keyof typeof IMPORTERS;
