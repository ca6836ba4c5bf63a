import { eq } from 'drizzle-orm';
import { orderBy } from 'es-toolkit';

import type { Database } from '../../db/client.ts';
import { locomotives } from '../../db/schema/roster.ts';
import { sightingLocomotives, sightings } from '../../db/schema/sightings.ts';
import { matchesUnit } from '../roster/unit.ts';
import { isLoggedBy } from '../sightings/visibility.ts';
import type { LogbookSummary } from './schemas.ts';

/** Counts equal values: the largest count first, ties in ascending value. */
function countUnits<Value extends string | number>(
  values: readonly Value[]
): { value: Value; unitCount: number }[] {
  const counts = new Map<Value, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  const totals = [...counts].map(([value, unitCount]) => ({
    value,
    unitCount,
  }));
  return orderBy(totals, ['unitCount', 'value'], ['desc', 'asc']);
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
        number,
        model: locomotives.model,
        isHeritage: locomotives.isHeritage,
      })
      .from(sightings)
      .innerJoin(sightingLocomotives, eq(sightingId, sightings.id))
      .leftJoin(locomotives, matchesUnit(locomotives, sightingLocomotives))
      .where(isLoggedBy(userId)),
    database.$count(locomotives, eq(locomotives.isHeritage, true)),
  ]);

  return {
    unitCount: units.length,
    heritageUnitCount: units.filter((unit) => unit.isHeritage).length,
    rosterHeritageUnitCount,
    railroadTotals: countUnits(units.map((unit) => unit.railroadId)).map(
      ({ value, unitCount }) => ({ railroadId: value, unitCount })
    ),
    modelTotals: countUnits(units.flatMap((unit) => unit.model ?? [])).map(
      ({ value, unitCount }) => ({ model: value, unitCount })
    ),
  };
}
