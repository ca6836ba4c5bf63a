import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { defineTimestampColumn } from '../columns.ts';

export const roleEnum = pgEnum('role', ['user', 'moderator']);
export const themeEnum = pgEnum('theme', ['system', 'light', 'dark']);

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Lower case. Null when a social account has no linkable address. */
    email: text().unique(),
    /** Null until the user completes the first sign-in. */
    handle: text(),
    avatarKey: text(),
    bio: text().notNull().default(''),
    homeLat: doublePrecision(),
    homeLng: doublePrecision(),
    alertsOn: boolean().notNull().default(false),
    alertRadiusMi: integer().notNull().default(25),
    /** `HH:mm` in `timeZone`. */
    quietStart: text(),
    quietEnd: text(),
    timeZone: text().notNull().default('America/New_York'),
    theme: themeEnum().notNull().default('system'),
    role: roleEnum().notNull().default('user'),
    suspendedAt: defineTimestampColumn(),
    deletionRequestedAt: defineTimestampColumn(),
    createdAt: defineTimestampColumn().notNull(),
  },
  (table) => [
    uniqueIndex('users_handle_key').on(sql`lower(${table.handle})`),
    index('users_handle_prefix_index').on(
      sql`lower(${table.handle}) collate "C"`
    ),
    index('users_handle_search_index').using(
      'gin',
      table.handle.op('gin_trgm_ops')
    ),
    index('users_avatar_key_index').on(table.avatarKey),
    index('users_moderator_index')
      .on(table.id)
      .where(sql`${table.role} = 'moderator'`),
    index('users_inactive_index')
      .on(table.id)
      .where(
        sql`${table.suspendedAt} is not null or ${table.deletionRequestedAt} is not null`
      ),
    index('users_alert_home_index')
      .using('gist', sql`point(${table.homeLng}, ${table.homeLat})`)
      .where(sql`${table.alertsOn}`),
  ]
);

export type UserRow = typeof users.$inferSelect;

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    createdAt: defineTimestampColumn().notNull(),
  },
  (table) => [index().on(table.userId)]
);
