import { type SQL, sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgTable,
  text,
  unique,
} from 'drizzle-orm/pg-core';

import { railroads } from './railroads.ts';

/** Upper-case words without punctuation, each between two spaces. */
function createSearchText(columnNames: readonly string[]): SQL {
  const words = columnNames
    .map((name) => `coalesce(${name}, '')`)
    .join(` || ' ' || `);
  return sql.raw(
    `' ' || upper(regexp_replace(normalize(${words}, NFKD), '[^A-Za-z0-9 ]', '', 'g')) || ' '`
  );
}

export const locomotives = pgTable(
  'locomotives',
  {
    id: integer().primaryKey().generatedByDefaultAsIdentity(),
    railroadId: integer()
      .notNull()
      .references(() => railroads.id),
    /** 1 to 6 upper-case alphanumerics. */
    number: text().notNull(),
    model: text(),
    builder: text(),
    buildYear: integer(),
    scheme: text(),
    isHeritage: boolean().notNull().default(false),
    /** The fields that an approved proposal set. Imports skip them. */
    editedFields: text().array().notNull().default([]),
    searchText: text()
      .notNull()
      .generatedAlwaysAs(
        createSearchText(['number', 'model', 'builder', 'scheme'])
      ),
  },
  (table) => [
    unique().on(table.railroadId, table.number),
    index().on(table.number, table.railroadId),
    index('locomotives_heritage_index')
      .on(table.railroadId, table.number)
      .where(sql`${table.isHeritage}`),
    index('locomotives_search_index')
      .using('gin', table.searchText.op('gin_trgm_ops'))
      .with({ fastupdate: false }),
  ]
);

export type LocomotiveRow = typeof locomotives.$inferSelect;

export const trainSymbols = pgTable(
  'train_symbols',
  {
    id: integer().primaryKey().generatedByDefaultAsIdentity(),
    railroadId: integer()
      .notNull()
      .references(() => railroads.id),
    /** Upper-case alphanumerics. */
    code: text().notNull(),
    name: text(),
    origin: text(),
    destination: text(),
    trainType: text(),
    days: text(),
    /** The fields that an approved proposal set. Imports skip them. */
    editedFields: text().array().notNull().default([]),
    searchText: text()
      .notNull()
      .generatedAlwaysAs(
        createSearchText([
          'code',
          'name',
          'origin',
          'destination',
          'train_type',
        ])
      ),
  },
  (table) => [
    unique().on(table.railroadId, table.code),
    index('train_symbols_search_index')
      .using('gin', table.searchText.op('gin_trgm_ops'))
      .with({ fastupdate: false }),
  ]
);

export type TrainSymbolRow = typeof trainSymbols.$inferSelect;
