import { desc, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../../db/client.ts';
import { photos } from '../../db/schema/photos.ts';
import { railroads } from '../../db/schema/railroads.ts';
import { locomotives } from '../../db/schema/roster.ts';
import { sightingLocomotives, sightings } from '../../db/schema/sightings.ts';
import { users } from '../../db/schema/users.ts';
import type { Photo } from '../photos/schemas.ts';
import { userSummaryColumns } from '../profiles/user-summary.ts';
import { matchesUnit } from '../roster/unit.ts';
import { unitDetailsColumns } from '../roster/unit-details.ts';
import type { Sighting, SightingLocomotive } from './schemas.ts';

const locomotivesColumn = sql<SightingLocomotive[]>`(
  select coalesce(json_agg(json_build_object(
    'railroadId', ${sightingLocomotives.railroadId},
    'reportingMark', (
      select ${railroads.reportingMark} from ${railroads}
      where ${railroads.id} = ${sightingLocomotives.railroadId}
    ),
    'number', ${sightingLocomotives.number},
    'isDpu', ${sightingLocomotives.isDpu},
    'model', ${unitDetailsColumns.model},
    'scheme', ${unitDetailsColumns.scheme},
    'isHeritage', ${unitDetailsColumns.isHeritage}
  ) order by ${sightingLocomotives.position}), '[]')
  from ${sightingLocomotives}
  left join ${locomotives} on ${matchesUnit(locomotives, sightingLocomotives)}
  where ${sightingLocomotives.sightingId} = ${sightings.id}
)`;

const photosColumn = sql<Photo[]>`(
  select coalesce(json_agg(json_build_object(
    'storageKey', ${photos.storageKey},
    'width', ${photos.width},
    'height', ${photos.height}
  ) order by ${photos.order}), '[]')
  from ${photos}
  where ${photos.sightingId} = ${sightings.id}
)`;

/**
 * Selects whole sightings in one query, the most recently observed first.
 *
 * @param condition - Must include `isSightingVisible`, unless the result goes
 * only to the author or to a moderator.
 */
export async function selectSightings(
  database: Database,
  condition: SQL | undefined,
  limit?: number
): Promise<Sighting[]> {
  const query = database
    .select({
      ...getTableColumns(sightings),
      author: userSummaryColumns,
      locomotives: locomotivesColumn,
      photos: photosColumn,
    })
    .from(sightings)
    .innerJoin(users, eq(users.id, sightings.userId))
    .where(condition)
    .orderBy(desc(sightings.observedAt), desc(sightings.id));
  const rows = await (limit === undefined ? query : query.limit(limit));
  return rows.map((row) => ({
    ...row,
    locoNumbers: row.locomotives.map((locomotive) => locomotive.number),
  }));
}
