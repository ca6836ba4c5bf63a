import { pgEnum, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';

import { instant } from '../columns.ts';
import { users } from './users.ts';

export const badgeCodeEnum = pgEnum('badge_code', [
  'first_sighting',
  'century',
  'ten_railroads',
  'editor',
]);

export type BadgeCode = (typeof badgeCodeEnum.enumValues)[number];

export const userBadges = pgTable(
  'user_badges',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    code: badgeCodeEnum().notNull(),
    earnedAt: instant().notNull(),
    /** Null until the app has shown the user the celebration. */
    seenAt: instant(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.code] })]
);
