import { and, eq } from 'drizzle-orm';

import {
  LEADER_POSITION,
  sightingLocomotives,
  sightings,
} from '../../db/schema/sightings.ts';

/** Joins a row of `sightings` to its leader in `sightingLocomotives`. */
export const isLeaderOfSighting = and(
  eq(sightingLocomotives.sightingId, sightings.id),
  eq(sightingLocomotives.position, LEADER_POSITION)
);
