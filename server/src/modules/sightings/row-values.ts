import type { Database } from '../../db/client.ts';
import type { SightingRow } from '../../db/schema/sightings.ts';
import { describePosition } from '../geography/locality.ts';
import { requireRailroads } from '../railroads/queries.ts';
import { findTrainSymbolId } from '../roster/symbol-matching.ts';
import type { SightingFields } from './input-schemas.ts';
import { requireServiceArea, resolveRailcamName } from './rules.ts';

type ScalarFields = Omit<SightingFields, 'locomotives' | 'photoKeys'>;

type RowValues = Pick<
  SightingRow,
  keyof ScalarFields | 'trainSymbolId' | 'locality' | 'subdivision' | 'timeZone'
>;

/** Validates the author's fields, and adds the columns derived from them. */
export async function buildRowValues(
  database: Database,
  fields: ScalarFields
): Promise<RowValues> {
  const { railroadId, direction, source, lat, lng, symbol } = fields;
  const railcamName = resolveRailcamName(fields);
  requireServiceArea(fields);
  await requireRailroads(database, [railroadId]);
  const description = await describePosition(database, fields);
  return {
    railroadId,
    symbol: symbol || null,
    trainSymbolId: await findTrainSymbolId(database, railroadId, symbol),
    direction,
    source,
    railcamName,
    lat,
    lng,
    locality: description.locality,
    subdivision: description.subdivision,
    timeZone: description.timeZone,
    observedAt: fields.observedAt,
    note: fields.note || null,
    visibility: fields.visibility,
  };
}
