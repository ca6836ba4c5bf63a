import { eq } from 'drizzle-orm';

import type { Database } from '../../db/client.ts';
import { getOnlyRow } from '../../db/results.ts';
import { sightings } from '../../db/schema/sightings.ts';
import type { Dependencies } from '../../dependencies.ts';
import { sightingAlertsJob } from '../alerts/jobs.ts';
import { awardBadges } from '../badges/award.ts';
import { getAudience } from './audiences.ts';
import { sightingErrors } from './errors.ts';
import { sightingNewEvent } from './events.ts';
import { listFirstSeenLocomotives } from './first-seen.ts';
import type { NewSighting } from './input-schemas.ts';
import { replaceLocomotives, replacePhotos } from './relations.ts';
import { buildRowValues } from './row-values.ts';
import { resolveObservedAt } from './rules.ts';
import type { CreatedSighting } from './schemas.ts';
import { selectSightings } from './select.ts';

/** @returns False when a sighting already has the id. */
async function insertSighting(
  transaction: Database,
  userId: string,
  input: NewSighting,
  now: Date
): Promise<boolean> {
  const { id } = input;
  // Precedes the rules: a retry can arrive after `observedAt` has expired.
  if (await transaction.$count(sightings, eq(sightings.id, id))) return false;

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
  return true;
}

async function getCreatedSighting(
  database: Database,
  userId: string,
  id: string
): Promise<CreatedSighting> {
  const sighting = getOnlyRow(
    await selectSightings(database, eq(sightings.id, id))
  );
  if (sighting.userId !== userId) {
    throw sightingErrors.create(
      'sighting_id_taken',
      `id ${id} belongs to another user's sighting`
    );
  }
  return {
    ...sighting,
    firstSeenLocomotives: await listFirstSeenLocomotives(database, sighting),
  };
}

/**
 * Publishes a sighting once. A retry changes nothing and returns the stored
 * sighting, whose `status` may by then be `hidden` or `deleted`.
 */
export async function createSighting(
  { database, clock, jobQueue, realtime }: Dependencies,
  userId: string,
  input: NewSighting
): Promise<CreatedSighting> {
  const { id } = input;
  // Every read precedes the commit, which starts the alert job: afterwards,
  // that job would delay the pin and the response.
  const { sighting, audience } = await database.transaction(
    async (transaction) => {
      const now = clock.now();
      const isNew = await insertSighting(transaction, userId, input, now);
      const sighting = await getCreatedSighting(transaction, userId, id);
      if (!isNew) return { sighting };

      await jobQueue.enqueue(transaction, sightingAlertsJob, {
        sightingId: id,
      });
      return { sighting, audience: await getAudience(transaction, sighting) };
    }
  );
  if (audience) realtime.emit(sightingNewEvent, sighting, audience);
  return sighting;
}
