import { and, inArray, type SQL } from 'drizzle-orm';
import { compact } from 'es-toolkit';

import type { Database } from '../../db/client.ts';
import { sightings } from '../../db/schema/sightings.ts';
import type { Sighting } from './schemas.ts';
import { selectSightings } from './select.ts';

/**
 * Loads, in one query, the sightings that the rows of a page refer to.
 *
 * @param accessCondition - A sighting that fails it is looked up as null.
 */
export async function createSightingLookup(
  database: Database,
  ids: readonly (string | null)[],
  accessCondition: SQL
): Promise<(id: string | null) => Sighting | null> {
  const rows = await selectSightings(
    database,
    and(inArray(sightings.id, compact(ids)), accessCondition)
  );
  return (id) => rows.find((sighting) => sighting.id === id) ?? null;
}
