import { eq } from 'drizzle-orm';
import { orderBy } from 'es-toolkit';

import type { Database } from '../../db/client.ts';
import { railroads } from '../../db/schema/railroads.ts';
import { locomotives } from '../../db/schema/roster.ts';
import { sightingLocomotives, sightings } from '../../db/schema/sightings.ts';
import { matchesUnit } from '../roster/unit.ts';
import { isLoggedBy } from '../sightings/visibility.ts';
import type { LogbookSummary } from './schemas.ts';

/** Counts the items with an equal `key`: the largest count first, ties in ascending `key`. */
function countUnits<Item extends object>(
  items: readonly Item[],
  key: keyof Item
): (Item & { unitCount: number })[] {
  const totals = new Map<unknown, Item & { unitCount: number }>();
  for (const item of items) {
    const total = totals.get(item[key]) ?? { ...item, unitCount: 0 };
    total.unitCount += 1;
    totals.set(item[key], total);
  }
  return orderBy([...totals.values()], ['unitCount', key], ['desc', 'asc']);
}

export async function getLogbookSummary(
  database: Database,
  userId: string
): Promise<LogbookSummary> {
  const { railroadId, number, sightingId } = sightingLocomotives;
  const [units, rosterHeritageUnitCount] = await Promise.all([
    database
      .selectDistinct({
        railroadId,
        reportingMark: railroads.reportingMark,
        number,
        model: locomotives.model,
        isHeritage: locomotives.isHeritage,
      })
      .from(sightings)
      .innerJoin(sightingLocomotives, eq(sightingId, sightings.id))
      .innerJoin(railroads, eq(railroads.id, railroadId))
      .leftJoin(locomotives, matchesUnit(locomotives, sightingLocomotives))
      .where(isLoggedBy(userId)),
    database.$count(locomotives, eq(locomotives.isHeritage, true)),
  ]);

  return {
    unitCount: units.length,
    heritageUnitCount: units.filter((unit) => unit.isHeritage).length,
    rosterHeritageUnitCount,
    railroadTotals: countUnits(
      units.map(({ railroadId, reportingMark }) => ({
        railroadId,
        reportingMark,
      })),
      'railroadId'
    ),
    modelTotals: countUnits(
      units.flatMap(({ model }) => (model === null ? [] : { model })),
      'model'
    ),
  };
}
