import { stringify } from 'csv-stringify/sync';
import { eq, sql } from 'drizzle-orm';

import type { Database } from '../../db/client.ts';
import { railroads } from '../../db/schema/railroads.ts';
import { sightingLocomotives, sightings } from '../../db/schema/sightings.ts';
import { isLoggedBy } from '../sightings/visibility.ts';

const COLUMN_HEADERS = {
  date: 'Date',
  time: 'Time',
  timeZone: 'Time zone',
  railroad: 'Railroad',
  locomotives: 'Locomotives',
  symbol: 'Symbol',
  direction: 'Direction',
  locality: 'Location',
  subdivision: 'Subdivision',
  lat: 'Latitude',
  lng: 'Longitude',
  source: 'Source',
  railcamName: 'Railcam',
  visibility: 'Visibility',
  note: 'Note',
};

/** Selects text such as `NS 8099, UP 5432 DPU`, the leader first. */
const locomotiveListColumn = sql<string>`(
  select string_agg(
    concat_ws(
      ' ',
      (select owner.reporting_mark from ${railroads} owner where owner.id = unit.railroad_id),
      unit.number,
      case when unit.is_dpu then 'DPU' end
    ),
    ', ' order by unit.position
  )
  from ${sightingLocomotives} unit
  where unit.sighting_id = ${sightings.id}
)`;

/** One row for each sighting, the oldest first, in the train's local time. */
export async function exportSightingsCsv(
  database: Database,
  userId: string
): Promise<string> {
  const localTime = sql`${sightings.observedAt} at time zone ${sightings.timeZone}`;
  const records = await database
    .select({
      timeZone: sightings.timeZone,
      symbol: sightings.symbol,
      direction: sightings.direction,
      locality: sightings.locality,
      subdivision: sightings.subdivision,
      lat: sightings.lat,
      lng: sightings.lng,
      source: sightings.source,
      railcamName: sightings.railcamName,
      visibility: sightings.visibility,
      note: sightings.note,
      date: sql<string>`to_char(${localTime}, 'YYYY-MM-DD')`,
      time: sql<string>`to_char(${localTime}, 'HH24:MI')`,
      railroad: railroads.reportingMark,
      locomotives: locomotiveListColumn,
    })
    .from(sightings)
    .innerJoin(railroads, eq(railroads.id, sightings.railroadId))
    .where(isLoggedBy(userId))
    .orderBy(sightings.observedAt, sightings.id);

  return stringify(records, {
    columns: COLUMN_HEADERS,
    header: true,
    // Excel reads a file without a byte order mark in a legacy code page.
    bom: true,
    escape_formulas: true,
    record_delimiter: 'windows',
    // Unquoted, a bare line feed ends the row, and a semicolon or tab starts a
    // cell in some locales, which could then begin with a formula.
    quoted_string: true,
  });
}
