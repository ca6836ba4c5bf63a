import { addMilliseconds, isEqual, max } from 'date-fns';
import { eq } from 'drizzle-orm';

import type { Database } from '../../db/client.ts';
import { getOnlyRow } from '../../db/results.ts';
import { type SightingRow, sightings } from '../../db/schema/sightings.ts';
import type { Dependencies } from '../../dependencies.ts';
import { awardBadges } from '../badges/award.ts';
import { broadcastSighting } from './broadcast.ts';
import { createHiddenError, createNotFoundError } from './errors.ts';
import { getSighting } from './get.ts';
import type { SightingPatch } from './input-schemas.ts';
import { lockOwnSighting } from './ownership.ts';
import { replaceLocomotives, replacePhotos } from './relations.ts';
import { buildRowValues } from './row-values.ts';
import { resolveObservedAt } from './rules.ts';
import type { Sighting } from './schemas.ts';

async function updateRow(
  transaction: Database,
  current: SightingRow,
  patch: SightingPatch,
  now: Date
): Promise<SightingRow> {
  const { observedAt = current.observedAt } = patch;
  const values = await buildRowValues(transaction, {
    ...current,
    ...patch,
    observedAt: isEqual(observedAt, current.observedAt)
      ? observedAt
      : resolveObservedAt(observedAt, now),
  });
  const isRestricted =
    current.visibility === 'public' && values.visibility === 'followers';
  return getOnlyRow(
    await transaction
      .update(sightings)
      .set({
        ...values,
        restrictedAt: isRestricted ? now : current.restrictedAt,
        // Clients keep the copy with the latest `updatedAt`, so it must rise.
        updatedAt: max([now, addMilliseconds(current.updatedAt, 1)]),
      })
      .where(eq(sightings.id, current.id))
      .returning()
  );
}

export async function updateSighting(
  dependencies: Dependencies,
  userId: string,
  id: string,
  patch: SightingPatch
): Promise<Sighting> {
  const { database, clock } = dependencies;
  const updatedSighting = await database.transaction(async (transaction) => {
    const current = await lockOwnSighting(transaction, userId, id);
    if (current.status === 'deleted') throw createNotFoundError(id);
    if (current.status === 'hidden') throw createHiddenError(id);

    const now = clock.now();
    const { locomotives, photoKeys } = patch;
    const row = await updateRow(transaction, current, patch, now);
    if (locomotives) await replaceLocomotives(transaction, row, locomotives);
    if (photoKeys) await replacePhotos(transaction, row, photoKeys);
    await awardBadges(transaction, userId, now);
    return getSighting(transaction, userId, id);
  });
  await broadcastSighting(dependencies, id);
  return updatedSighting;
}
