import { fileURLToPath } from 'node:url';

import type { Database } from '../../db/client.ts';
import { importTowns } from '../geography/import-towns.ts';
import { importCsvFile } from './import/import-file.ts';

function getCatalogPath(fileName: string): string {
  return fileURLToPath(new URL(`../../../data/${fileName}`, import.meta.url));
}

/** Loads the starter catalog, and returns the number of entries of each kind. */
export function importCatalog(
  database: Database
): Promise<Record<string, number>> {
  return database.transaction(async (transaction) => ({
    railroads: await importCsvFile(
      transaction,
      'railroads',
      getCatalogPath('railroads.csv')
    ),
    locomotives: await importCsvFile(
      transaction,
      'roster',
      getCatalogPath('locomotives.csv')
    ),
    symbols: await importCsvFile(
      transaction,
      'symbols',
      getCatalogPath('train_symbols.csv')
    ),
    railcams: await importCsvFile(
      transaction,
      'railcams',
      getCatalogPath('railcams.csv')
    ),
    towns: await importTowns(transaction),
  }));
}
