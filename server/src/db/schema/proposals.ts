import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { defineTimestampColumn } from '../columns.ts';
import { railroads } from './railroads.ts';
import type { LocomotiveRow, TrainSymbolRow } from './roster.ts';
import { users } from './users.ts';

export const proposalTargetEnum = pgEnum('proposal_target', [
  'locomotive',
  'symbol',
]);
export const proposalStatusEnum = pgEnum('proposal_status', [
  'open',
  'queued',
  'approved',
  'rejected',
  'expired',
]);

/** The fields of a roster entry that a proposal can change. */
export type EntryValues = Partial<
  Pick<
    LocomotiveRow,
    'model' | 'builder' | 'buildYear' | 'scheme' | 'isHeritage'
  > &
    Pick<
      TrainSymbolRow,
      'name' | 'origin' | 'destination' | 'trainType' | 'days'
    >
>;

/** The score is not stored: it is the sum of the proposal's `votes`. */
export const proposals = pgTable(
  'proposals',
  {
    id: uuid().primaryKey().defaultRandom(),
    targetType: proposalTargetEnum().notNull(),
    /** Null when the proposal is for a new entry. */
    targetId: integer(),
    railroadId: integer()
      .notNull()
      .references(() => railroads.id),
    /** The locomotive's number or the symbol's code. */
    entryKey: text().notNull(),
    changes: jsonb().$type<EntryValues>().notNull(),
    /** What the fields in `changes` held when the proposal was created. */
    previousValues: jsonb().$type<EntryValues>().notNull(),
    reason: text().notNull(),
    /** Null once the account is purged. */
    proposerId: uuid().references(() => users.id, { onDelete: 'set null' }),
    status: proposalStatusEnum().notNull().default('open'),
    createdAt: defineTimestampColumn().notNull(),
    expiresAt: defineTimestampColumn().notNull(),
  },
  (table) => [
    index().on(table.status, table.createdAt, table.id),
    index().on(table.proposerId, table.createdAt, table.id),
  ]
);

export type ProposalRow = typeof proposals.$inferSelect;

export const votes = pgTable(
  'votes',
  {
    proposalId: uuid()
      .notNull()
      .references(() => proposals.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    value: smallint().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.proposalId, table.userId] }),
    index().on(table.userId),
    check('votes_value_check', sql`${table.value} in (-1, 1)`),
  ]
);
