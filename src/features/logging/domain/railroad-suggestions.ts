import { compact, uniq } from 'es-toolkit';

import type { Railroad } from '@/features/railroads/domain/railroad';

const SUGGESTION_COUNT = 4;

interface RailroadSignals {
  readonly selectedId: number | null;
  readonly trackOwnerId: number | null;
  readonly recentIds: readonly number[];
}

/** The track's owner, recent railroads, then non-subsidiaries. The selection is always shown. */
export function suggestRailroads(
  railroads: readonly Railroad[],
  { selectedId, trackOwnerId, recentIds }: RailroadSignals
): Railroad[] {
  const parentIds = railroads
    .filter(({ parentId }) => parentId === null)
    .map(({ id }) => id);
  const rankedIds = uniq(
    compact([trackOwnerId, ...recentIds, ...parentIds])
  ).slice(0, SUGGESTION_COUNT);
  const ids =
    selectedId === null || rankedIds.includes(selectedId)
      ? rankedIds
      : [selectedId, ...rankedIds.slice(0, -1)];
  return compact(
    ids.map((id) => railroads.find((railroad) => railroad.id === id))
  );
}
