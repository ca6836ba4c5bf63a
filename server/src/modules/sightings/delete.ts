import { eq } from 'drizzle-orm';

import { photos } from '../../db/schema/photos.ts';
import { sightings } from '../../db/schema/sightings.ts';
import type { Dependencies } from '../../dependencies.ts';
import { releasePhotos } from '../photos/attachment.ts';
import { broadcastSighting } from './broadcast.ts';
import { lockOwnSighting } from './ownership.ts';

/** The author's text and position. The position's columns cannot be null. */
const ERASED_VALUES = {
  note: null,
  symbol: null,
  trainSymbolId: null,
  railcamName: null,
  lat: 0,
  lng: 0,
  locality: null,
  subdivision: null,
  timeZone: 'UTC',
};

/**
 * The row stays as a tombstone, for catch-up queries and late retries. Its
 * units stay too, because the hourly limit on watchlist alerts reads them.
 */
export async function deleteSighting(
  dependencies: Dependencies,
  userId: string,
  id: string
): Promise<void> {
  const { database, clock } = dependencies;
  await database.transaction(async (transaction) => {
    await lockOwnSighting(transaction, userId, id);
    await transaction
      .update(sightings)
      .set({ ...ERASED_VALUES, status: 'deleted', updatedAt: clock.now() })
      .where(eq(sightings.id, id));
    await releasePhotos(transaction, eq(photos.sightingId, id));
  });
  await broadcastSighting(dependencies, id);
}
