import { findTrainSymbolId } from '../../../src/modules/roster/symbol-matching.ts';
import type { SeedContext } from '../context.ts';
import type { SightingPlan } from './plan.ts';
import { findNearestSite, type Site } from './sites.ts';
import { TRAILS } from './trails.ts';

export async function createTrailPlans(
  { transaction, getRailroadId, getUser }: SeedContext,
  sites: readonly Site[]
): Promise<SightingPlan[]> {
  const plans: SightingPlan[] = [];
  for (const { reportingMark, stops, units, ...train } of TRAILS) {
    const railroadId = getRailroadId(reportingMark);
    const trainSymbolId = await findTrainSymbolId(
      transaction,
      railroadId,
      train.symbol
    );
    for (const [handle, lat, lng, ageMinutes, photoCount, note] of stops) {
      const site = findNearestSite(sites, { lat, lng });
      plans.push({
        ...train,
        lat: site.lat,
        lng: site.lng,
        userId: getUser(handle).id,
        railroadId,
        trainSymbolId,
        units: units.map(([mark, number, isDpu]) => ({
          railroadId: getRailroadId(mark),
          number,
          isDpu,
        })),
        railcamName: null,
        visibility: 'public',
        ageMinutes,
        photoCount,
        note,
      });
    }
  }
  return plans;
}
