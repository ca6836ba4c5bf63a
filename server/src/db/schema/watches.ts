import {
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { defineTimestampColumn } from '../columns.ts';
import { railroads } from './railroads.ts';
import { users } from './users.ts';

/** No foreign key to the roster: a unit that the roster lacks can be watched. */
export const watches = pgTable(
  'watches',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    railroadId: integer()
      .notNull()
      .references(() => railroads.id),
    number: text().notNull(),
    createdAt: defineTimestampColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.railroadId, table.number] }),
    index().on(table.number, table.railroadId),
  ]
);
