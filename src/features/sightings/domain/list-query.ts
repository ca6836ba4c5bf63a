import type { Input } from '@/core/api/types';

import type { Sighting } from './sighting';

export type SightingListQuery = Pick<
  NonNullable<Input<'listSightings'>['query']>,
  'userId' | 'trainSymbolId' | 'locomotiveRailroadId' | 'locomotiveNumber'
>;

export function matchesListQuery(
  sighting: Sighting,
  query: SightingListQuery
): boolean {
  const { userId, trainSymbolId, locomotiveNumber, locomotiveRailroadId } =
    query;
  const hasLocomotive = sighting.locomotives.some(
    ({ number, railroadId }) =>
      number === locomotiveNumber?.toUpperCase() &&
      (!locomotiveRailroadId || railroadId === locomotiveRailroadId)
  );
  return (
    (!userId || userId === sighting.userId) &&
    (!trainSymbolId || trainSymbolId === sighting.trainSymbolId) &&
    (!locomotiveNumber || hasLocomotive)
  );
}
