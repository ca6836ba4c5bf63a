import { addMilliseconds, isEqual, max } from 'date-fns';
import { eq } from 'drizzle-orm';
import { differenceBy } from 'es-toolkit';

import type { Database } from '../../db/client.ts';
import { getOnlyRow } from '../../db/results.ts';
import { type SightingRow, sightings } from '../../db/schema/sightings.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createNotFoundError } from '../../http/errors.ts';
import { watchlistAlertsJob } from '../alerts/jobs.ts';
import { awardBadges } from '../badges/award.ts';
import { getUnitKey } from '../roster/unit.ts';
import { broadcastSighting } from './broadcast.ts';
import { createHiddenError } from './errors.ts';
import { getSighting } from './get.ts';
import type { SightingPatch } from './input-schemas.ts';
import { lockOwnSighting } from './ownership.ts';
import { replaceLocomotives, replacePhotos } from './relations.ts';
import { buildRowValues } from './row-values.ts';
import { exceedsMaxAge, resolveObservedAt } from './rules.ts';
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

function hasNewPublicUnit(previous: Sighting, updated: Sighting): boolean {
  if (updated.visibility !== 'public') return false;
  const publicUnits =
    previous.visibility === 'public' ? previous.locomotives : [];
  return differenceBy(updated.locomotives, publicUnits, getUnitKey).length > 0;
}

export async function updateSighting(
  dependencies: Dependencies,
  userId: string,
  id: string,
  patch: SightingPatch
): Promise<Sighting> {
  const { database, clock, jobQueue } = dependencies;
  const updatedSighting = await database.transaction(async (transaction) => {
    const current = await lockOwnSighting(transaction, userId, id);
    if (current.status === 'deleted') throw createNotFoundError('sighting', id);
    if (current.status === 'hidden') throw createHiddenError(id);

    const now = clock.now();
    const { locomotives, photoKeys } = patch;
    const previous = await getSighting(transaction, userId, id);
    const row = await updateRow(transaction, current, patch, now);
    if (locomotives) await replaceLocomotives(transaction, row, locomotives);
    if (photoKeys) await replacePhotos(transaction, row, photoKeys);
    await awardBadges(transaction, userId, now);

    const updated = await getSighting(transaction, userId, id);
    if (
      hasNewPublicUnit(previous, updated) &&
      !exceedsMaxAge(updated.observedAt, now)
    ) {
      await jobQueue.enqueue(transaction, watchlistAlertsJob, {
        sightingId: id,
      });
    }
    return updated;
  });
  await broadcastSighting(dependencies, id);
  return updatedSighting;
}
