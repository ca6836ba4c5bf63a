import { type SQL, sql } from 'drizzle-orm';

import type { Database } from '../../db/client.ts';
import { getOnlyRow } from '../../db/results.ts';
import { sightings } from '../../db/schema/sightings.ts';
import type { PinSet } from './schemas.ts';

/**
 * Returns the newest `maxPinCount` sightings that meet `condition`. PostgreSQL
 * builds the JSON, which is much faster than mapping rows in Node.
 */
export async function listPins(
  database: Database,
  condition: SQL | undefined,
  maxPinCount: number
): Promise<PinSet> {
  const { rows } = await database.execute<PinSet>(sql`
    with match as (
      select id, railroad_id, lat, lng, observed_at, direction, source
      from ${sightings}
      where ${condition}
      order by observed_at desc, id desc
      limit ${maxPinCount + 1}
    )
    select
      json_build_object(
        'id', coalesce(array_agg(id), '{}'),
        'railroadId', coalesce(array_agg(railroad_id), '{}'),
        'lat', coalesce(array_agg(lat), '{}'),
        'lng', coalesce(array_agg(lng), '{}'),
        'observedAtMs', coalesce(array_agg((date_part('epoch', observed_at) * 1000)::bigint), '{}'),
        'direction', coalesce(array_agg(direction), '{}'),
        'source', coalesce(array_agg(source), '{}')
      ) as pins,
      (select count(*) from match) > ${maxPinCount} as "isTruncated"
    from (select * from match limit ${maxPinCount}) pin
  `);
  return getOnlyRow(rows);
}
