import { eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { towns } from '../../../src/db/schema/geography.ts';
import { trainSymbols } from '../../../src/db/schema/roster.ts';
import {
  getDistanceMi,
  type Position,
} from '../../../src/modules/geography/distance.ts';
import type { SeedContext } from '../context.ts';
import type { TrainIdentity } from './plan.ts';
import type { Site } from './sites.ts';

/** A site is on a symbol's route if passing it lengthens the trip by less. */
const MAX_DETOUR_RATIO = 1.06;

/** Symbols that the roster lacks, as those of many real sightings do. */
const UNLISTED_SYMBOLS: Readonly<Record<string, readonly string[]>> = {
  NS: ['10R', '11N', '13Q', '15V', '18M', '20E', '23G', '25A', '26W', '34N'],
  CSXT: [
    'M326',
    'M331',
    'M363',
    'M369',
    'M507',
    'M509',
    'M560',
    'I137',
    'I158',
  ],
};

/** A railroad's timetable uses only the four cardinal directions. */
function getDirection(
  from: Position,
  to: Position
): TrainIdentity['direction'] {
  const eastward = to.lng - from.lng;
  const northward = to.lat - from.lat;
  if (Math.abs(eastward) >= Math.abs(northward))
    return eastward > 0 ? 'E' : 'W';
  return northward > 0 ? 'N' : 'S';
}

/** Returns a function that picks a train that could pass a site. */
export async function createTrainPicker({
  transaction,
  random,
  getRailroadId,
}: SeedContext): Promise<(site: Site) => TrainIdentity> {
  const origin = alias(towns, 'origin_town');
  const destination = alias(towns, 'destination_town');
  const routes = await transaction
    .select({ symbol: trainSymbols, from: origin, to: destination })
    .from(trainSymbols)
    .innerJoin(
      origin,
      eq(trainSymbols.origin, sql`${origin.name} || ', ' || ${origin.state}`)
    )
    .innerJoin(
      destination,
      eq(
        trainSymbols.destination,
        sql`${destination.name} || ', ' || ${destination.state}`
      )
    )
    .orderBy(
      trainSymbols.railroadId,
      trainSymbols.code,
      origin.id,
      destination.id
    );

  return (site) => {
    const forward = getDirection(site, site.nextVertex);
    const backward = getDirection(site.nextVertex, site);
    const passingRoutes = routes.filter(
      ({ symbol, from, to }) =>
        symbol.railroadId === getRailroadId(site.reportingMark) &&
        getDistanceMi(from, site) + getDistanceMi(site, to) <
          getDistanceMi(from, to) * MAX_DETOUR_RATIO &&
        [forward, backward].includes(getDirection(from, to))
    );
    const unlistedSymbols = UNLISTED_SYMBOLS[site.reportingMark] ?? [];
    const listedProbability = unlistedSymbols.length > 0 ? 0.25 : 0.8;

    if (passingRoutes.length > 0 && random.getBoolean(listedProbability)) {
      const { symbol, from, to } = random.pickItem(passingRoutes);
      return {
        symbol: symbol.code,
        trainSymbolId: symbol.id,
        trainType: symbol.trainType,
        direction: getDirection(from, to),
      };
    }
    return {
      symbol: random.pickItem([null, null, ...unlistedSymbols]),
      trainSymbolId: null,
      trainType: site.reportingMark === 'AMTK' ? 'passenger' : null,
      direction: random.pickItem([forward, backward]),
    };
  };
}
