import { timestamp } from 'drizzle-orm/pg-core';

/**
 * A `timestamptz` column with millisecond precision, so that a value survives
 * the round trip through `Date` and a keyset cursor unchanged.
 */
export function defineTimestampColumn(): ReturnType<typeof timestamp<'date'>> {
  return timestamp({ withTimezone: true, precision: 3, mode: 'date' });
}
