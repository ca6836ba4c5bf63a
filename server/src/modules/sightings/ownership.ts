import { and, eq } from 'drizzle-orm';

import type { Database } from '../../db/client.ts';
import { type SightingRow, sightings } from '../../db/schema/sightings.ts';
import { commonErrors } from '../../http/errors.ts';
import { getSighting } from './get.ts';

/**
 * Locks the user's own sighting, whatever its status.
 *
 * @throws HttpError `forbidden` for another user's sighting that the user may
 * see, else what {@link getSighting} throws.
 */
export async function lockOwnSighting(
  transaction: Database,
  userId: string,
  id: string
): Promise<SightingRow> {
  const [sighting] = await transaction
    .select()
    .from(sightings)
    .where(and(eq(sightings.id, id), eq(sightings.userId, userId)))
    .for('no key update');
  if (sighting) return sighting;

  await getSighting(transaction, userId, id);
  throw commonErrors.create(
    'forbidden',
    `Only the author may change sighting ${id}`
  );
}
