import { findTrainSymbolId } from '../../../src/modules/roster/symbol-matching.ts';
import type { SeedContext } from '../context.ts';
import type { SightingPlan } from './plan.ts';
import { findNearestSite, getPositionPast, type Site } from './sites.ts';
import { TRAILS } from './trails.ts';

/** Off a junction, so that the nearest track is the train's own. */
const JUNCTION_OFFSET_MI = 0.3;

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
    // A passenger train runs on other railroads' track.
    const routeSites = sites.filter(
      (site) =>
        train.trainType === 'passenger' || site.reportingMark === reportingMark
    );
    for (const [handle, lat, lng, ageMinutes, photoCount, note] of stops) {
      const site = findNearestSite(routeSites, { lat, lng });
      plans.push({
        ...train,
        ...getPositionPast(site, JUNCTION_OFFSET_MI),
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
