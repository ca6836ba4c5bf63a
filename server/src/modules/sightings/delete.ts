import { eq } from 'drizzle-orm';

import { photos } from '../../db/schema/photos.ts';
import { sightings } from '../../db/schema/sightings.ts';
import type { Dependencies } from '../../dependencies.ts';
import { releasePhotos } from '../photos/attachment.ts';
import { broadcastSighting } from './broadcast.ts';
import { lockOwnSighting } from './ownership.ts';

/** The row stays as a tombstone, for catch-up queries and late retries. */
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
      .set({ status: 'deleted', updatedAt: clock.now() })
      .where(eq(sightings.id, id));
    await releasePhotos(transaction, eq(photos.sightingId, id));
  });
  await broadcastSighting(dependencies, id);
}
