import { eq, notInArray, sql } from 'drizzle-orm';
import { uniqBy } from 'es-toolkit';

import type { Database } from '../../db/client.ts';
import { photos } from '../../db/schema/photos.ts';
import {
  LEADER_POSITION,
  sightingLocomotives,
  type SightingRow,
} from '../../db/schema/sightings.ts';
import { attachPhoto, releasePhotos } from '../photos/attachment.ts';
import { requireRailroads } from '../railroads/queries.ts';
import { getUnitKey } from '../roster/unit.ts';
import type { LocomotiveInput } from './input-schemas.ts';

/** Keeps the order, and the first of each owner and number. */
export async function replaceLocomotives(
  transaction: Database,
  sighting: SightingRow,
  locomotives: readonly LocomotiveInput[]
): Promise<void> {
  const units = uniqBy(
    locomotives.map((unit) => ({ railroadId: sighting.railroadId, ...unit })),
    getUnitKey
  );
  await requireRailroads(
    transaction,
    units.map((unit) => unit.railroadId)
  );
  await transaction
    .delete(sightingLocomotives)
    .where(eq(sightingLocomotives.sightingId, sighting.id));
  await transaction.insert(sightingLocomotives).values(
    units.map((unit, position) => ({
      ...unit,
      sightingId: sighting.id,
      observedAt: sighting.observedAt,
      position,
      isDpu: position !== LEADER_POSITION && unit.isDpu,
    }))
  );
}

export async function replacePhotos(
  transaction: Database,
  sighting: SightingRow,
  photoKeys: string[]
): Promise<void> {
  await releasePhotos(
    transaction,
    sql`${eq(photos.sightingId, sighting.id)}
      and ${notInArray(photos.storageKey, photoKeys)}`
  );
  // Locking in key order keeps concurrent requests from deadlocking.
  for (const storageKey of photoKeys.toSorted()) {
    await attachPhoto(transaction, {
      storageKey,
      uploaderId: sighting.userId,
      purpose: 'sighting',
      sightingId: sighting.id,
      order: photoKeys.indexOf(storageKey),
    });
  }
}
