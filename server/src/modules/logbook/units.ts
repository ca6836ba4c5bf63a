import { and, count, eq, sql } from 'drizzle-orm';

import type { Database } from '../../db/client.ts';
import { railroads } from '../../db/schema/railroads.ts';
import { locomotives } from '../../db/schema/roster.ts';
import { sightingLocomotives, sightings } from '../../db/schema/sightings.ts';
import {
  createNestedPage,
  getNestedOrder,
  isAfterNestedCursor,
} from '../../http/nested-pagination.ts';
import type { Page } from '../../http/pagination.ts';
import { matchesUnit } from '../roster/unit.ts';
import { unitDetailsColumns } from '../roster/unit-details.ts';
import { isLoggedBy } from '../sightings/visibility.ts';
import type { LogbookUnit, LogbookUnitQuery } from './schemas.ts';

export async function listLogbookUnits(
  database: Database,
  userId: string,
  { cursor, limit, heritageOnly }: LogbookUnitQuery
): Promise<Page<LogbookUnit>> {
  const { railroadId, number, sightingId, position } = sightingLocomotives;
  const firstSightings = database
    .selectDistinctOn([railroadId, number], {
      railroadId,
      number,
      id: sightings.id,
      position,
      time: sightings.observedAt,
      timeZone: sightings.timeZone,
      sightingCount:
        sql<number>`(${count()} over (partition by ${railroadId}, ${number}))::int`.as(
          'sighting_count'
        ),
    })
    .from(sightings)
    .innerJoin(sightingLocomotives, eq(sightingId, sightings.id))
    .where(isLoggedBy(userId))
    .orderBy(railroadId, number, sightings.observedAt, sightings.id)
    .as('first_sightings');

  const rows = await database
    .select({
      railroadId: firstSightings.railroadId,
      reportingMark: railroads.reportingMark,
      number: firstSightings.number,
      ...unitDetailsColumns,
      firstSeenAt: firstSightings.time,
      timeZone: firstSightings.timeZone,
      sightingCount: firstSightings.sightingCount,
      id: firstSightings.id,
      position: firstSightings.position,
    })
    .from(firstSightings)
    .innerJoin(railroads, eq(railroads.id, firstSightings.railroadId))
    .leftJoin(locomotives, matchesUnit(locomotives, firstSightings))
    .where(
      and(
        heritageOnly ? eq(locomotives.isHeritage, true) : undefined,
        isAfterNestedCursor(cursor, firstSightings)
      )
    )
    .orderBy(...getNestedOrder(firstSightings))
    .limit(limit + 1);
  return createNestedPage(rows, limit, (row) => ({
    ...row,
    time: row.firstSeenAt,
  }));
}
