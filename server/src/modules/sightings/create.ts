import { eq } from 'drizzle-orm';

import { getOnlyRow } from '../../db/results.ts';
import { sightings } from '../../db/schema/sightings.ts';
import type { Dependencies } from '../../dependencies.ts';
import { sightingAlertsJob } from '../alerts/jobs.ts';
import { awardBadges } from '../badges/award.ts';
import { broadcastNewSighting } from './broadcast.ts';
import { sightingErrors } from './errors.ts';
import { listFirstSeenLocomotives } from './first-seen.ts';
import type { NewSighting } from './input-schemas.ts';
import { replaceLocomotives, replacePhotos } from './relations.ts';
import { buildRowValues } from './row-values.ts';
import { resolveObservedAt } from './rules.ts';
import type { CreatedSighting } from './schemas.ts';
import { selectSightings } from './select.ts';

/** @returns False when a sighting already has the id. */
function insertSighting(
  { database, clock, jobQueue }: Dependencies,
  userId: string,
  input: NewSighting
): Promise<boolean> {
  const { id } = input;
  return database.transaction(async (transaction) => {
    // Precedes the rules: a retry can arrive after `observedAt` has expired.
    if (await transaction.$count(sightings, eq(sightings.id, id))) return false;

    const now = clock.now();
    const values = await buildRowValues(transaction, {
      ...input,
      observedAt: resolveObservedAt(input.observedAt, now),
    });
    const [sighting] = await transaction
      .insert(sightings)
      .values({ ...values, id, userId, createdAt: now, updatedAt: now })
      .onConflictDoNothing()
      .returning();
    if (!sighting) return false;

    await replaceLocomotives(transaction, sighting, input.locomotives);
    await replacePhotos(transaction, sighting, input.photoKeys ?? []);
    await awardBadges(transaction, userId, now);
    await jobQueue.enqueue(transaction, sightingAlertsJob, { sightingId: id });
    return true;
  });
}

/**
 * Publishes a sighting once. A retry changes nothing and returns the stored
 * sighting, whose `status` may by then be `hidden` or `deleted`.
 */
export async function createSighting(
  dependencies: Dependencies,
  userId: string,
  input: NewSighting
): Promise<CreatedSighting> {
  const { database } = dependencies;
  const isNew = await insertSighting(dependencies, userId, input);
  if (isNew) await broadcastNewSighting(dependencies, input.id);

  const sighting = getOnlyRow(
    await selectSightings(database, eq(sightings.id, input.id))
  );
  if (sighting.userId !== userId) {
    throw sightingErrors.create(
      'sighting_id_taken',
      `id ${input.id} belongs to another user's sighting`
    );
  }
  return {
    ...sighting,
    firstSeenLocomotives: await listFirstSeenLocomotives(database, sighting),
  };
}
