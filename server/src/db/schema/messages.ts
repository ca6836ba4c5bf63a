import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { defineTimestampColumn } from '../columns.ts';
import { users } from './users.ts';

export const messages = pgTable(
  'messages',
  {
    id: uuid().primaryKey(),
    /** The user whose support thread holds the message. */
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    senderId: uuid().references(() => users.id, { onDelete: 'set null' }),
    isFromTeam: boolean().notNull(),
    text: text().notNull(),
    photoKey: text(),
    /** When the other side read the message. */
    readAt: defineTimestampColumn(),
    createdAt: defineTimestampColumn().notNull(),
  },
  (table) => [
    index().on(table.userId, table.createdAt, table.id),
    index().on(table.photoKey),
    index().on(table.senderId),
    index('messages_unread_index')
      .on(table.isFromTeam, table.userId)
      .where(sql`${table.readAt} is null`),
  ]
);

/** One row for each user with a message. It orders the support inbox. */
export const messageThreads = pgTable(
  'message_threads',
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id, { onDelete: 'cascade' }),
    lastMessageAt: defineTimestampColumn().notNull(),
  },
  (table) => [index().on(table.lastMessageAt, table.userId)]
);
