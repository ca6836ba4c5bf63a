import { boolean, integer, pgTable, text, unique } from 'drizzle-orm/pg-core';

import { railroads } from './railroads.ts';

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
  },
  (table) => [unique().on(table.railroadId, table.number)]
);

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
  },
  (table) => [unique().on(table.railroadId, table.code)]
);
