import { and, desc, eq, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { SubqueryWithSelection } from 'drizzle-orm/pg-core';

import type { Database } from '../../db/client.ts';
import { sightingLocomotives, sightings } from '../../db/schema/sightings.ts';

interface UnitOperand {
  readonly number: string | SQLWrapper;
  /** Without it, the number matches on every railroad. */
  readonly railroadId: number | SQLWrapper | undefined;
}

const { id, observedAt, locality } = sightings;
const UNIT_SIGHTING_COLUMNS = { id, observedAt, locality };

/** The join condition for a lookup by unit, whose index needs both columns. */
export const isSightingOfUnit = and(
  eq(id, sightingLocomotives.sightingId),
  eq(observedAt, sightingLocomotives.observedAt)
);

/**
 * A subquery of the unit's latest sightings that meet `condition`. It reads the
 * unit's index in order, so its cost does not grow with the unit's history.
 *
 * @param condition - On `sightings` and `sightingLocomotives`. It must include
 * `isSightingVisible`.
 */
export function selectUnitSightings(
  database: Database,
  { number, railroadId }: UnitOperand,
  condition: SQL | undefined,
  limit: number
): SubqueryWithSelection<typeof UNIT_SIGHTING_COLUMNS, 'unit_sightings'> {
  return database
    .selectDistinctOn([observedAt, id], UNIT_SIGHTING_COLUMNS)
    .from(sightingLocomotives)
    .innerJoin(sightings, isSightingOfUnit)
    .where(
      and(
        eq(sightingLocomotives.number, number),
        railroadId ? eq(sightingLocomotives.railroadId, railroadId) : undefined,
        condition
      )
    )
    .orderBy(desc(observedAt), desc(id))
    .limit(limit)
    .as('unit_sightings');
}
