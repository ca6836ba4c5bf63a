import { takeRight, union } from 'es-toolkit';
import { useMemo } from 'react';

import { defineStore } from '@/core/stores/define-store';
import type { Store } from '@/core/stores/persisted-store';
import { useStoreState } from '@/core/stores/use-store';

const MAX_TOMBSTONE_COUNT = 500;

interface TombstoneState {
  readonly deletedIds: readonly string[];
}

/**
 * A response that was sent before a delete can arrive after it, and is then
 * cached. Hidden sightings are not recorded, because they can return.
 */
export const tombstoneStore = defineStore<TombstoneState>({
  scope: 'account',
  initialState: { deletedIds: [] },
  persistence: { name: 'sighting-tombstones', version: 1 },
});

export function recordDeletions(
  store: Store<TombstoneState>,
  ids: readonly string[]
): Promise<void> {
  return store.saveState(({ deletedIds }) => ({
    deletedIds: takeRight(union(deletedIds, ids), MAX_TOMBSTONE_COUNT),
  }));
}

/** Whatever renders cached sightings, pins or photos leaves these ids out. */
export function useDeletedSightingIds(): ReadonlySet<string> {
  const deletedIds = useStoreState(tombstoneStore, (state) => state.deletedIds);
  return useMemo(() => new Set(deletedIds), [deletedIds]);
}
