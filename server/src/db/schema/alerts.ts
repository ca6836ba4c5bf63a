import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import { defineTimestampColumn } from '../columns.ts';
import { railroads } from './railroads.ts';
import { sightings } from './sightings.ts';
import { sessions, users } from './users.ts';

export const alertKindEnum = pgEnum('alert_kind', [
  'nearby',
  'watchlist',
  'summary',
  'giveaway',
]);

/**
 * An alert goes from `pending` to `sent`. A nearby sighting over the hourly
 * limit goes from `folded` to `summarized`, and is neither pushed nor listed.
 */
export const alertStatusEnum = pgEnum('alert_status', [
  'pending',
  'sent',
  'folded',
  'summarized',
]);

export const alerts = pgTable(
  'alerts',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    kind: alertKindEnum().notNull(),
    status: alertStatusEnum().notNull().default('pending'),
    sightingId: uuid().references(() => sightings.id, { onDelete: 'cascade' }),
    /** The watched unit, or the leader of a nearby sighting. */
    locomotiveRailroadId: integer().references(() => railroads.id),
    locomotiveNumber: text(),
    /** How many folded sightings a summary stands for. */
    sightingCount: integer(),
    giveawayTitle: text(),
    readAt: defineTimestampColumn(),
    createdAt: defineTimestampColumn().notNull(),
  },
  (table) => [
    unique().on(table.sightingId, table.userId),
    index().on(table.userId, table.createdAt, table.id),
    index('alerts_pending_index')
      .on(table.userId)
      .where(sql`${table.status} = 'pending'`),
    index('alerts_folded_index')
      .on(table.userId)
      .where(sql`${table.status} = 'folded'`),
  ]
);

export type AlertRow = typeof alerts.$inferSelect;
export type NewAlert = typeof alerts.$inferInsert;

export const devicePlatformEnum = pgEnum('device_platform', ['ios', 'android']);

export const deviceTokens = pgTable(
  'device_tokens',
  {
    token: text().primaryKey(),
    platform: devicePlatformEnum().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Ending the session unregisters the token. */
    sessionTokenHash: text()
      .notNull()
      .references(() => sessions.tokenHash, { onDelete: 'cascade' }),
  },
  (table) => [index().on(table.userId), index().on(table.sessionTokenHash)]
);
