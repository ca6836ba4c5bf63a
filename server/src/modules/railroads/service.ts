import { asc, ilike, inArray, isNotNull, or, sql } from 'drizzle-orm';

import type { Database } from '../../db/client.ts';
import { escapeLikePattern } from '../../db/like.ts';
import { type RailroadRow, railroads } from '../../db/schema/railroads.ts';
import { commonErrors } from '../../http/errors.ts';

export function listRailroads(
  database: Database,
  searchText = ''
): Promise<RailroadRow[]> {
  const pattern = `%${escapeLikePattern(searchText)}%`;
  return database
    .select()
    .from(railroads)
    .where(
      or(
        ilike(railroads.reportingMark, pattern),
        ilike(railroads.name, pattern),
        sql`array_to_string(${railroads.aliases}, ' ') ilike ${pattern}`
      )
    )
    .orderBy(
      sql`${railroads.reportingMark} <> upper(${searchText})`,
      isNotNull(railroads.parentId),
      asc(railroads.category),
      asc(railroads.id)
    );
}

/** @throws HttpError `invalid_input` when an id names no railroad. */
export async function requireRailroads(
  database: Database,
  railroadIds: readonly number[]
): Promise<void> {
  const rows = await database
    .select({ id: railroads.id })
    .from(railroads)
    .where(inArray(railroads.id, railroadIds));
  const unknownId = railroadIds.find(
    (id) => !rows.some((row) => row.id === id)
  );
  if (unknownId === undefined) return;
  const message = `No railroad has id ${unknownId}`;
  throw commonErrors.create('invalid_input', message, { railroadId: message });
}
