import { subDays } from 'date-fns';
import { and, countDistinct, desc, eq, gte } from 'drizzle-orm';
import type { z } from 'zod';

import type { Database } from '../../db/client.ts';
import { getOnlyRow } from '../../db/results.ts';
import {
  locomotives,
  type TrainSymbolRow,
  trainSymbols,
} from '../../db/schema/roster.ts';
import { sightingLocomotives, sightings } from '../../db/schema/sightings.ts';
import { createNotFoundError } from '../../http/errors.ts';
import {
  isSightingOfUnit,
  selectUnitSightings,
} from '../sightings/unit-sightings.ts';
import { isLoggedBy, isSightingVisible } from '../sightings/visibility.ts';
import { ROSTER_LIMITS } from './limits.ts';
import type { heritageUnitSchema, locomotiveDetailSchema } from './schemas.ts';
import { matchesUnit, type Unit } from './unit.ts';

const MAX_HERITAGE_UNIT_COUNT = 20;

async function countOwnSightings(
  database: Database,
  unit: Unit,
  userId: string
): Promise<number> {
  const rows = await database
    .select({ sightingCount: countDistinct(sightings.id) })
    .from(sightings)
    .innerJoin(sightingLocomotives, isSightingOfUnit)
    .where(and(isLoggedBy(userId), matchesUnit(sightingLocomotives, unit)));
  return getOnlyRow(rows).sightingCount;
}

export async function getLocomotiveDetail(
  database: Database,
  unit: Unit,
  viewerId: string | null
): Promise<z.input<typeof locomotiveDetailSchema>> {
  const [entry = null] = await database
    .select()
    .from(locomotives)
    .where(matchesUnit(locomotives, unit));
  const viewerSightingCount = viewerId
    ? await countOwnSightings(database, unit, viewerId)
    : 0;
  return { ...unit, entry, viewerSightingCount };
}

export async function getTrainSymbol(
  database: Database,
  id: number
): Promise<TrainSymbolRow> {
  const [symbol] = await database
    .select()
    .from(trainSymbols)
    .where(eq(trainSymbols.id, id));
  if (symbol) return symbol;
  throw createNotFoundError('train symbol', id);
}

/** Lists heritage units by their latest visible sighting, newest first. */
export function listHeritageUnits(
  database: Database,
  viewerId: string | null,
  now: Date
): Promise<z.input<typeof heritageUnitSchema>[]> {
  const windowStart = subDays(now, ROSTER_LIMITS.heritageWindowDays);
  const latest = selectUnitSightings(
    database,
    locomotives,
    isSightingVisible(viewerId),
    1
  );

  return database
    .select({
      locomotive: locomotives,
      lastSightingId: latest.id,
      lastSeenAt: latest.observedAt,
      lastLocality: latest.locality,
    })
    .from(locomotives)
    .crossJoinLateral(latest)
    .where(
      and(eq(locomotives.isHeritage, true), gte(latest.observedAt, windowStart))
    )
    .orderBy(desc(latest.observedAt), locomotives.id)
    .limit(MAX_HERITAGE_UNIT_COUNT);
}
