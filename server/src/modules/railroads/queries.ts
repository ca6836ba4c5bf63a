import { inArray, isNotNull } from 'drizzle-orm';

import type { Database } from '../../db/client.ts';
import {
  railcams,
  type RailroadRow,
  railroads,
} from '../../db/schema/railroads.ts';
import { commonErrors } from '../../http/errors.ts';

/** Subsidiaries come last, and each group is in the order of the categories. */
export function listRailroads(database: Database): Promise<RailroadRow[]> {
  return database
    .select()
    .from(railroads)
    .orderBy(isNotNull(railroads.parentId), railroads.category, railroads.id);
}

export function listRailcams(
  database: Database
): Promise<(typeof railcams.$inferSelect)[]> {
  return database
    .select()
    .from(railcams)
    .orderBy(railcams.state, railcams.town);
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
