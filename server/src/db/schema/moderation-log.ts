import { index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { defineTimestampColumn } from '../columns.ts';
import { users } from './users.ts';

export const moderationActionEnum = pgEnum('moderation_action', [
  'approve_proposal',
  'reject_proposal',
  'hide_sighting',
  'restore_sighting',
  'suspend_user',
  'reinstate_user',
  'dismiss_report',
  'send_reply',
  'create_giveaway',
  'update_giveaway',
  'delete_giveaway',
  'open_giveaway',
  'draw_giveaway',
]);

export const moderationLog = pgTable(
  'moderation_log',
  {
    id: uuid().primaryKey().defaultRandom(),
    moderatorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    action: moderationActionEnum().notNull(),
    /** The id of the row that `action` names. */
    targetId: text().notNull(),
    /** The user whom the action concerns. The entry is purged with them. */
    targetUserId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    createdAt: defineTimestampColumn().notNull(),
  },
  (table) => [index().on(table.createdAt, table.id)]
);
