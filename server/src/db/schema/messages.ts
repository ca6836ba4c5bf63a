import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { instant } from '../columns.ts';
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
    readAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.userId, table.createdAt, table.id),
    index().on(table.photoKey),
  ]
);
