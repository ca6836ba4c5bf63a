import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  foreignKey,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import { defineTimestampColumn } from '../columns.ts';
import { railroads } from './railroads.ts';
import { trainSymbols } from './roster.ts';
import { users } from './users.ts';

export const directionEnum = pgEnum('direction', [
  'N',
  'NE',
  'E',
  'SE',
  'S',
  'SW',
  'W',
  'NW',
  'unknown',
]);
export const sourceEnum = pgEnum('sighting_source', ['trackside', 'railcam']);
export const visibilityEnum = pgEnum('visibility', ['public', 'followers']);
/** A pending sighting exists only in the phone's outbox. */
export const sightingStatusEnum = pgEnum('sighting_status', [
  'published',
  'hidden',
  'deleted',
]);

export function toUtcDate(timestamp: SQLWrapper): SQL {
  return sql`((${timestamp} at time zone 'UTC')::date)`;
}

export const sightings = pgTable(
  'sightings',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    railroadId: integer()
      .notNull()
      .references(() => railroads.id),
    /** As typed. */
    symbol: text(),
    trainSymbolId: integer().references(() => trainSymbols.id),
    direction: directionEnum().notNull(),
    source: sourceEnum().notNull(),
    railcamName: text(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    locality: text(),
    subdivision: text(),
    timeZone: text().notNull(),
    observedAt: defineTimestampColumn().notNull(),
    note: text(),
    visibility: visibilityEnum().notNull(),
    /** When a public sighting last became followers-only. */
    restrictedAt: defineTimestampColumn(),
    status: sightingStatusEnum().notNull().default('published'),
    createdAt: defineTimestampColumn().notNull(),
    /** Every visible change sets it: the realtime catch-up query reads it. */
    updatedAt: defineTimestampColumn().notNull(),
  },
  (table) => [
    index('sightings_map_index')
      .on(table.observedAt, table.id, table.lat, table.lng, table.railroadId)
      .where(sql`${table.status} = 'published'`),
    index('sightings_viewport_index')
      .on(toUtcDate(table.observedAt), table.lng, table.lat, table.observedAt)
      .where(sql`${table.status} = 'published'`),
    unique().on(table.observedAt, table.id),
    // The last three columns let a user's counts and photos read no table row.
    index('sightings_user_index').on(
      table.userId,
      table.observedAt,
      table.id,
      table.status,
      table.visibility,
      table.railroadId
    ),
    index().on(table.railroadId, table.observedAt, table.id),
    index().on(table.trainSymbolId, table.observedAt, table.id),
    index().on(table.updatedAt, table.id),
    index('sightings_hidden_index')
      .on(table.updatedAt, table.id)
      .where(sql`${table.status} = 'hidden'`),
  ]
);

export type SightingRow = typeof sightings.$inferSelect;

export const LEADER_POSITION = 0;

/** No foreign key to the roster: a unit that the roster lacks still logs. */
export const sightingLocomotives = pgTable(
  'sighting_locomotives',
  {
    sightingId: uuid().notNull(),
    /** The sighting's, so that an index lists a unit's sightings in order. */
    observedAt: defineTimestampColumn().notNull(),
    /** Counts from {@link LEADER_POSITION}. */
    position: smallint().notNull(),
    railroadId: integer()
      .notNull()
      .references(() => railroads.id),
    number: text().notNull(),
    isDpu: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.sightingId, table.position] }),
    foreignKey({
      name: 'sighting_locomotives_sighting_fk',
      columns: [table.observedAt, table.sightingId],
      foreignColumns: [sightings.observedAt, sightings.id],
    })
      .onUpdate('cascade')
      .onDelete('cascade'),
    // Many railroads share a low number, so a unit needs an index of its own.
    index('sighting_locomotives_owner_index').on(
      table.number,
      table.railroadId,
      table.observedAt,
      table.sightingId
    ),
    index('sighting_locomotives_unit_index').on(
      table.number,
      table.observedAt,
      table.sightingId,
      table.railroadId
    ),
  ]
);
