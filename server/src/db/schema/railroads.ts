import {
  type AnyPgColumn,
  doublePrecision,
  integer,
  pgEnum,
  pgTable,
  text,
} from 'drizzle-orm/pg-core';

export const railroadCategoryEnum = pgEnum('railroad_category', [
  'class_1',
  'passenger',
  'regional',
  'short_line',
  'terminal',
  'tourist',
  'lessor',
  'predecessor',
]);

export const railroads = pgTable('railroads', {
  id: integer().primaryKey().generatedByDefaultAsIdentity(),
  reportingMark: text().notNull().unique(),
  name: text().notNull(),
  category: railroadCategoryEnum().notNull().default('short_line'),
  parentId: integer().references((): AnyPgColumn => railroads.id),
  aliases: text().array().notNull().default([]),
  /** `#RRGGBB`. */
  color: text(),
});

export type RailroadRow = typeof railroads.$inferSelect;

export const railcams = pgTable('railcams', {
  id: integer().primaryKey().generatedByDefaultAsIdentity(),
  name: text().notNull().unique(),
  town: text().notNull(),
  state: text().notNull(),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
});
