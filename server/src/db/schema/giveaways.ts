import {
  boolean,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { defineTimestampColumn } from '../columns.ts';
import { users } from './users.ts';

export const giveawayStatusEnum = pgEnum('giveaway_status', [
  'draft',
  'open',
  'closed',
]);

export const giveaways = pgTable(
  'giveaways',
  {
    id: uuid().primaryKey().defaultRandom(),
    title: text().notNull(),
    /** The prize. */
    description: text().notNull(),
    rules: text().notNull(),
    startsAt: defineTimestampColumn().notNull(),
    endsAt: defineTimestampColumn().notNull(),
    minSightings: integer().notNull(),
    status: giveawayStatusEnum().notNull().default('draft'),
    winnerId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** Stays true when the winner's account is purged. */
    hasWinner: boolean().notNull().default(false),
    createdAt: defineTimestampColumn().notNull(),
  },
  (table) => [index().on(table.endsAt, table.id)]
);

export type GiveawayRow = typeof giveaways.$inferSelect;

export const giveawayEntries = pgTable(
  'giveaway_entries',
  {
    giveawayId: uuid()
      .notNull()
      .references(() => giveaways.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    createdAt: defineTimestampColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.giveawayId, table.userId] }),
    index().on(table.userId),
  ]
);
