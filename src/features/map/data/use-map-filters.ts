import { useMemo } from 'react';

import type { Position } from '@/core/geography/position';
import { defineStore } from '@/core/stores/define-store';
import {
  useIsStoreHydrated,
  useStoreApi,
  useStoreState,
} from '@/core/stores/use-store';
import { useHomePosition } from '@/features/auth/data/use-current-user';

import { DEFAULT_FILTERS, type MapFilters } from '../domain/filters';

const filterStore = defineStore<MapFilters>({
  scope: 'account',
  initialState: DEFAULT_FILTERS,
  persistence: { name: 'map-filters', version: 1 },
});

interface MapFilterState {
  /** Without a home, `distanceMi` is null whatever is stored. */
  readonly filters: MapFilters;
  readonly home: Position | null;
  readonly isHydrated: boolean;
  readonly saveFilters: (changes: Partial<MapFilters>) => void;
}

export function useMapFilters(): MapFilterState {
  const store = useStoreApi(filterStore);
  const storedFilters = useStoreState(filterStore, (state) => state);
  const home = useHomePosition();
  const filters = useMemo(
    () => (home ? storedFilters : { ...storedFilters, distanceMi: null }),
    [storedFilters, home]
  );
  return {
    filters,
    home,
    isHydrated: useIsStoreHydrated(filterStore),
    saveFilters: (changes) => void store.saveState(() => changes),
  };
}
