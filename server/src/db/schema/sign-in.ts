import {
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { defineTimestampColumn } from '../columns.ts';
import { users } from './users.ts';

/** The latest code that was mailed to each address. */
export const signInCodes = pgTable('sign_in_codes', {
  emailHash: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: defineTimestampColumn().notNull(),
});

export const identityProviderEnum = pgEnum('identity_provider', [
  'apple',
  'google',
]);

export const identities = pgTable(
  'identities',
  {
    provider: identityProviderEnum().notNull(),
    /** The `sub` claim of the provider's ID token. */
    subject: text().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Kept only to revoke it when the account is purged. */
    refreshToken: text(),
  },
  (table) => [
    primaryKey({ columns: [table.provider, table.subject] }),
    index().on(table.userId),
  ]
);
