import { readFile } from 'node:fs/promises';

import { systemClock } from '../../../clock.ts';
import type { Database } from '../../../db/client.ts';
import { OperatorError } from '../../../operator-error.ts';
import { IMPORTERS, type ImportKind } from './importers.ts';

/**
 * Imports a CSV file in one transaction, and returns its number of entries.
 *
 * @throws OperatorError when the file is unreadable or has a bad row.
 */
export async function importCsvFile(
  database: Database,
  kind: ImportKind,
  filePath: string
): Promise<number> {
  const bytes = await readFile(filePath).catch((error: Error) => {
    throw new OperatorError(`Cannot read ${filePath} (${error.message})`);
  });
  try {
    return await database.transaction((transaction) =>
      IMPORTERS[kind](transaction, bytes, systemClock.now())
    );
  } catch (error) {
    if (!(error instanceof OperatorError)) throw error;
    throw new OperatorError(
      `${filePath}: ${error.message}. Nothing was imported.`
    );
  }
}
