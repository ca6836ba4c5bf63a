import type { UseQueryResult } from '@tanstack/react-query';
import { omit } from 'es-toolkit';
import { useMemo } from 'react';

import { useApiQuery } from '@/core/api/use-api-query';
import type { MapViewport } from '@/core/services/map-view';
import { useOutboxItems } from '@/features/logging/data/use-outbox';
import { useRailroads } from '@/features/railroads/data/use-railroads';
import { useDeletedSightingIds } from '@/features/sightings/data/deleted-sightings';
import { isPublished } from '@/features/sightings/domain/sighting';
import { snapToGrid } from '@/features/tracks/domain/grid-viewport';

import { useMapFilters } from '../../data/use-map-filters';
import { type PinSet, usePinSet } from '../../data/use-pin-set';
import { filterPins } from '../../domain/filters';
import { type Pin, toPin } from '../../domain/pins';

export interface MapPins {
  readonly query: UseQueryResult<PinSet>;
  /** Published pins that pass the filters, without the focused one. */
  readonly pins: readonly Pin[];
  /** Shown whatever the filters are. */
  readonly focusedPin: Pin | undefined;
  readonly pendingPins: readonly Pin[];
}

/** Loads the whole country, or only the viewport when that is too many pins. */
function usePinQuery(
  viewport: MapViewport | undefined
): UseQueryResult<PinSet> {
  const { filters, isHydrated } = useMapFilters();
  const { windowHours, railroadIds } = filters;
  const countryQuery = usePinSet({ windowHours }, isHydrated);

  const isTruncated = countryQuery.data?.isTruncated ?? false;
  const bounds =
    isTruncated && viewport ? omit(snapToGrid(viewport), ['zoom']) : {};
  const viewportQuery = usePinSet(
    { windowHours, railroadId: [...railroadIds], ...bounds },
    isTruncated && viewport !== undefined
  );
  return isTruncated && viewportQuery.data ? viewportQuery : countryQuery;
}

export function useMapPins(
  viewport: MapViewport | undefined,
  focusId: string | undefined,
  now: Date
): MapPins {
  const { filters, home } = useMapFilters();
  const railroads = useRailroads();
  const deletedIds = useDeletedSightingIds();
  const outboxItems = useOutboxItems();
  const query = usePinQuery(viewport);
  const loadedPins = query.data?.pins;

  const pins = useMemo(
    () =>
      filterPins(loadedPins ?? [], filters, { now, home, railroads }).filter(
        ({ id }) => id !== focusId && !deletedIds.has(id)
      ),
    [loadedPins, filters, now, home, railroads, focusId, deletedIds]
  );

  // The server can publish a sighting before the outbox receives the response.
  const findLoadedPin = (id: string | undefined): Pin | undefined =>
    loadedPins?.find((pin) => pin.id === id);
  const pendingPins = outboxItems
    .map(({ draft }) => toPin({ ...draft, ...draft.position }))
    .filter(({ id }) => !findLoadedPin(id) && !deletedIds.has(id));

  const isFocusable =
    focusId !== undefined &&
    !deletedIds.has(focusId) &&
    !pendingPins.some(({ id }) => id === focusId);
  // A sighting from before the time window is not among the loaded pins.
  const { data: sighting, error } = useApiQuery(
    'getSighting',
    { path: { id: focusId ?? '' } },
    { enabled: isFocusable && !findLoadedPin(focusId) }
  );
  const fetchedPin =
    sighting && isPublished(sighting) && error?.status !== 404
      ? toPin(sighting)
      : undefined;
  const focusedPin = isFocusable
    ? (findLoadedPin(focusId) ?? fetchedPin)
    : undefined;

  return { query, pins, focusedPin, pendingPins };
}
