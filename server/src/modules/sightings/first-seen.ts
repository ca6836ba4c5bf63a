import { and, lte, ne, or } from 'drizzle-orm';
import { differenceBy } from 'es-toolkit';

import type { Database } from '../../db/client.ts';
import { sightingLocomotives, sightings } from '../../db/schema/sightings.ts';
import { getUnitKey, matchesUnit } from '../roster/unit.ts';
import type { Sighting, SightingLocomotive } from './schemas.ts';
import { isSightingOfUnit } from './unit-sightings.ts';
import { isLoggedBy } from './visibility.ts';

/** The units of `sighting` that its author had not logged before it. */
export async function listFirstSeenLocomotives(
  database: Database,
  sighting: Sighting
): Promise<SightingLocomotive[]> {
  const { railroadId, number } = sightingLocomotives;
  const unitConditions = sighting.locomotives.map((unit) =>
    matchesUnit(sightingLocomotives, unit)
  );
  const seenUnits = await database
    .selectDistinct({ railroadId, number })
    .from(sightingLocomotives)
    .innerJoin(sightings, isSightingOfUnit)
    .where(
      and(
        or(...unitConditions),
        isLoggedBy(sighting.userId),
        ne(sightings.id, sighting.id),
        lte(sightings.createdAt, sighting.createdAt)
      )
    );
  return differenceBy(sighting.locomotives, seenUnits, getUnitKey);
}
