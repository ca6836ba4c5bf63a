import { subMinutes } from 'date-fns';
import { minutesInDay } from 'date-fns/constants';

import {
  sightingLocomotives,
  sightings,
} from '../../../src/db/schema/sightings.ts';
import { getDistanceMi } from '../../../src/modules/geography/distance.ts';
import { describePosition } from '../../../src/modules/geography/locality.ts';
import type { SeedContext } from '../context.ts';
import type { SightingPlan } from './plan.ts';
import { createRandomPlans } from './random-plans.ts';
import { loadSites } from './sites.ts';
import { createTrailPlans } from './trail-plans.ts';

/** The app's first view groups pins that are nearer than this. */
const MIN_PIN_SPACING_MI = 10;

export interface DemoSighting extends SightingPlan {
  readonly id: string;
  readonly observedAt: Date;
}

/** Moves a trackside plan out of the map's 24 h window if it would be grouped. */
function backdateClusteredPlan(
  plan: SightingPlan,
  otherPlans: readonly SightingPlan[]
): SightingPlan {
  if (plan.railcamName || plan.ageMinutes >= minutesInDay) return plan;
  const isClustered = otherPlans.some(
    (other) =>
      other.ageMinutes < minutesInDay &&
      getDistanceMi(other, plan) < MIN_PIN_SPACING_MI
  );
  return isClustered
    ? { ...plan, ageMinutes: plan.ageMinutes + minutesInDay }
    : plan;
}

export async function seedSightings(
  context: SeedContext
): Promise<DemoSighting[]> {
  const { transaction, now, random } = context;
  const sites = await loadSites(context);
  const plans = await createTrailPlans(context, sites);
  for (const plan of await createRandomPlans(context, sites))
    plans.push(backdateClusteredPlan(plan, plans));
  const demoSightings = plans.map((plan) => ({
    ...plan,
    id: random.createId(),
    observedAt: subMinutes(now, plan.ageMinutes),
  }));

  const rows: (typeof sightings.$inferInsert)[] = [];
  for (const sighting of demoSightings) {
    rows.push({
      ...sighting,
      ...(await describePosition(transaction, sighting)),
      source: sighting.railcamName ? 'railcam' : 'trackside',
      createdAt: sighting.observedAt,
      updatedAt: sighting.observedAt,
    });
  }
  await transaction.insert(sightings).values(rows);
  await transaction.insert(sightingLocomotives).values(
    demoSightings.flatMap(({ id, observedAt, units }) =>
      units.map((unit, position) => ({
        ...unit,
        sightingId: id,
        observedAt,
        position,
      }))
    )
  );
  return demoSightings;
}
