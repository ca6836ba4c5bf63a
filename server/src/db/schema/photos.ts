import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  pgEnum,
  pgTable,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { defineTimestampColumn } from '../columns.ts';
import { sightings } from './sightings.ts';
import { users } from './users.ts';

export const photoPurposeEnum = pgEnum('photo_purpose', [
  'sighting',
  'avatar',
  'message',
]);

export const photos = pgTable(
  'photos',
  {
    id: uuid().primaryKey().defaultRandom(),
    storageKey: text().notNull().unique(),
    /** No cascade: a row must outlive its user until its files are removed. */
    uploaderId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** Null while the upload belongs to nothing. */
    purpose: photoPurposeEnum(),
    sightingId: uuid().references(() => sightings.id, { onDelete: 'set null' }),
    order: smallint().notNull().default(0),
    width: integer().notNull(),
    height: integer().notNull(),
    createdAt: defineTimestampColumn().notNull(),
  },
  (table) => [
    index().on(table.sightingId, table.order),
    index().on(table.uploaderId),
    index('photos_unattached_index')
      .on(table.createdAt)
      .where(sql`${table.purpose} is null`),
  ]
);

export type PhotoRow = typeof photos.$inferSelect;
