import { subMinutes } from 'date-fns';

import {
  sightingLocomotives,
  sightings,
} from '../../../src/db/schema/sightings.ts';
import { describePosition } from '../../../src/modules/geography/locality.ts';
import type { SeedContext } from '../context.ts';
import type { SightingPlan } from './plan.ts';
import { createRandomPlans } from './random-plans.ts';
import { loadSites } from './sites.ts';
import { createTrailPlans } from './trail-plans.ts';

export interface DemoSighting extends SightingPlan {
  readonly id: string;
  readonly observedAt: Date;
}

export async function seedSightings(
  context: SeedContext
): Promise<DemoSighting[]> {
  const { transaction, now, random } = context;
  const sites = await loadSites(context);
  const plans = [
    ...(await createTrailPlans(context, sites)),
    ...(await createRandomPlans(context, sites)),
  ];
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
