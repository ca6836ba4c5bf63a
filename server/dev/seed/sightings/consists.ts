import { and, eq, inArray } from 'drizzle-orm';
import { groupBy, uniqBy } from 'es-toolkit';

import { locomotives } from '../../../src/db/schema/roster.ts';
import { getUnitKey } from '../../../src/modules/roster/unit.ts';
import type { SeedContext } from '../context.ts';
import type { ConsistUnit } from './plan.ts';

const FREIGHT_MARKS = ['BNSF', 'UP', 'CSXT', 'NS', 'CN', 'CPKC'];
/** The railroads whose trains the demo sightings show. */
export const RAILROAD_MARKS = [...FREIGHT_MARKS, 'AMTK', 'FEC', 'IAIS'];

// prettier-ignore
const ROAD_MODELS = [
  'AC4400CW', 'AC44C6M', 'ALC-42', 'C44-9W', 'ES44AC', 'ES44AH', 'ES44C4', 'ES44DC',
  'ET44AC', 'ET44AH', 'ET44C4', 'P42DC', 'SD70ACe', 'SD70ACU', 'SD70M', 'SD70M-2', 'SD70MAC',
];

const FOREIGN_POWER_PROBABILITY = 0.14;
const DPU_PROBABILITY = 0.3;

/** Returns a function that picks a train's units from the roster. */
export async function createConsistPicker({
  transaction,
  random,
  getRailroadId,
}: SeedContext): Promise<(reportingMark: string) => ConsistUnit[]> {
  const roadUnits = await transaction
    .select({ railroadId: locomotives.railroadId, number: locomotives.number })
    .from(locomotives)
    .where(
      and(
        inArray(locomotives.model, ROAD_MODELS),
        eq(locomotives.isHeritage, false)
      )
    )
    .orderBy(locomotives.railroadId, locomotives.number);
  const fleets = groupBy(roadUnits, (unit) => unit.railroadId);

  const pickUnit = (reportingMark: string): ConsistUnit => {
    // CPKC's units still carry its predecessors' marks.
    const ownerMark =
      reportingMark === 'CPKC' ? random.pickItem(['CP', 'KCS']) : reportingMark;
    return random.pickItem(fleets[getRailroadId(ownerMark)] ?? []);
  };

  return (reportingMark) => {
    const isFreight = reportingMark !== 'AMTK';
    const unitCount = random.pickItem(
      isFreight ? [1, 2, 2, 2, 3, 3, 4] : [1, 2]
    );
    const units = Array.from({ length: unitCount }, () =>
      pickUnit(
        isFreight && random.getBoolean(FOREIGN_POWER_PROBABILITY)
          ? random.pickItem(FREIGHT_MARKS)
          : reportingMark
      )
    );
    if (isFreight && random.getBoolean(DPU_PROBABILITY)) {
      units.push({ ...pickUnit(reportingMark), isDpu: true });
    }
    return uniqBy(units, getUnitKey);
  };
}
