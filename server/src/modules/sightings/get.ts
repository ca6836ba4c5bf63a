import { and, eq, or } from 'drizzle-orm';

import type { Database } from '../../db/client.ts';
import { sightings } from '../../db/schema/sightings.ts';
import { createNotFoundError } from '../../http/errors.ts';
import { createHiddenError } from './errors.ts';
import type { Sighting } from './schemas.ts';
import { selectSightings } from './select.ts';
import { isSightingVisible } from './visibility.ts';

/**
 * @param viewerId - Null for a guest.
 * @throws HttpError `sighting_hidden` when a moderator hid a public sighting or
 * the viewer's own, else `not_found`.
 */
export async function getSighting(
  database: Database,
  viewerId: string | null,
  id: string
): Promise<Sighting> {
  const [sighting] = await selectSightings(
    database,
    and(eq(sightings.id, id), isSightingVisible(viewerId))
  );
  if (sighting) return sighting;

  const hiddenCount = await database.$count(
    sightings,
    and(
      eq(sightings.id, id),
      eq(sightings.status, 'hidden'),
      or(
        eq(sightings.visibility, 'public'),
        viewerId ? eq(sightings.userId, viewerId) : undefined
      )
    )
  );
  throw hiddenCount > 0
    ? createHiddenError(id)
    : createNotFoundError('sighting', id);
}
