import {
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { defineTimestampColumn } from '../columns.ts';
import { users } from './users.ts';

export const badgeCodeEnum = pgEnum('badge_code', [
  'first_sighting',
  'century',
  'ten_railroads',
  'editor',
]);

export type BadgeCode = (typeof badgeCodeEnum.enumValues)[number];

/** A migration inserts one row for each code. */
export const badges = pgTable('badges', {
  id: integer().primaryKey().generatedByDefaultAsIdentity(),
  code: badgeCodeEnum().notNull().unique(),
  name: text().notNull(),
  criteria: text().notNull(),
  /** The progress count that earns the badge. */
  threshold: integer().notNull(),
});

export const userBadges = pgTable(
  'user_badges',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    code: badgeCodeEnum().notNull(),
    earnedAt: defineTimestampColumn().notNull(),
    /** Null until the app has shown the user the celebration. */
    seenAt: defineTimestampColumn(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.code] })]
);
