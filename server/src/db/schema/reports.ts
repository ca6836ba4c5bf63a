import { sql } from 'drizzle-orm';
import {
  index,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { defineTimestampColumn } from '../columns.ts';
import { sightings } from './sightings.ts';
import { users } from './users.ts';

export const reportStatusEnum = pgEnum('report_status', ['open', 'resolved']);

export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    reporterId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** The reported user, or the author of the reported sighting. */
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    sightingId: uuid().references(() => sightings.id, { onDelete: 'cascade' }),
    reason: text().notNull(),
    status: reportStatusEnum().notNull().default('open'),
    createdAt: defineTimestampColumn().notNull(),
  },
  (table) => [
    index().on(table.status, table.createdAt, table.id),
    index().on(table.sightingId),
    index().on(table.userId),
    uniqueIndex('reports_open_key')
      .on(
        table.reporterId,
        sql`coalesce(${table.sightingId}, ${table.userId})`,
        sql`md5(${table.reason})`
      )
      .where(sql`${table.status} = 'open'`),
  ]
);
