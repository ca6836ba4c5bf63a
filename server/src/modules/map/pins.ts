import { and, desc, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../../db/client.ts';
import { definePreparedQuery } from '../../db/prepared.ts';
import { getOnlyRow } from '../../db/results.ts';
import { sightings, toUtcDate } from '../../db/schema/sightings.ts';
import {
  type FilterOperands,
  matchesSightingFilter,
  type ResolvedFilter,
} from '../sightings/filter.ts';
import type { PinColumns, PinSet } from './schemas.ts';

const FILTER_PLACEHOLDERS: FilterOperands = {
  viewerId: sql.placeholder('viewerId'),
  since: sql.placeholder('since'),
  west: sql.placeholder('west'),
  south: sql.placeholder('south'),
  east: sql.placeholder('east'),
  north: sql.placeholder('north'),
  railroadIds: sql.placeholder('railroadIds'),
  homeLat: sql.placeholder('homeLat'),
  homeLng: sql.placeholder('homeLng'),
  radiusMi: sql.placeholder('radiusMi'),
};

const maxCount = sql`${sql.placeholder('maxPinCount')}::integer`;

const firstDate = toUtcDate(sql`${FILTER_PLACEHOLDERS.since}::timestamptz`);
const lastDate = toUtcDate(sql`(select max(observed_at) from ${sightings})`);

/**
 * Excludes nothing that the filter admits. With the dates listed,
 * `sightings_viewport_index` reads only the viewport's longitudes on each.
 */
const isOnWindowDate = sql`${toUtcDate(sightings.observedAt)} = any(array(
  select ${firstDate} + generate_series(0, ${lastDate} - ${firstDate})
))`;

function aggregateColumn(column: SQL): SQL {
  return sql`coalesce((array_agg(${column}))[1:${maxCount}], '{}')`;
}

/** PostgreSQL builds the JSON, which is much faster than mapping rows in Node. */
const getPinQuery = definePreparedQuery((database) => {
  const { id, railroadId, lat, lng, observedAt, direction, source } = sightings;
  const matches = database
    .select({ id, railroadId, lat, lng, observedAt, direction, source })
    .from(sightings)
    .where(and(matchesSightingFilter(FILTER_PLACEHOLDERS), isOnWindowDate))
    .orderBy(desc(observedAt), desc(id))
    .limit(sql.placeholder('rowLimit'))
    .as('matches');

  return database
    .select({
      pins: sql<PinColumns>`json_build_object(
        'id', ${aggregateColumn(sql`id`)},
        'railroadId', ${aggregateColumn(sql`railroad_id`)},
        'lat', ${aggregateColumn(sql`lat`)},
        'lng', ${aggregateColumn(sql`lng`)},
        'observedAtMs', ${aggregateColumn(sql`(date_part('epoch', observed_at) * 1000)::bigint`)},
        'direction', ${aggregateColumn(sql`direction`)},
        'source', ${aggregateColumn(sql`source`)}
      )`,
      isTruncated: sql<boolean>`count(*) > ${maxCount}`,
    })
    .from(matches)
    .prepare('select_pins');
});

/** Returns the newest `maxPinCount` sightings that pass `filter`. */
export async function listPins(
  database: Database,
  filter: ResolvedFilter,
  maxPinCount: number
): Promise<PinSet> {
  const values = { ...filter, maxPinCount, rowLimit: maxPinCount + 1 };
  return getOnlyRow(await getPinQuery(database).execute(values));
}
