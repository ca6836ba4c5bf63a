import type { UseQueryResult } from '@tanstack/react-query';
import { throttle } from 'es-toolkit';
import { useEffect, useMemo, useRef } from 'react';

import { useApiCache } from '@/core/api/use-api-cache';

import { mayAffectResult } from '../domain/changes';
import { isPublished, type Sighting } from '../domain/sighting';
import {
  OWN_SIGHTING_OPERATIONS,
  useDeferredSightingChanges,
  useSightingChanges,
} from './sighting-changes';

const REMOVAL_REFETCH_INTERVAL_MS = 30_000;

/**
 * Refetches a query when a changed sighting satisfies `predicate`, or is one of
 * `sightingIds`, from which the query's data is derived.
 */
export function useRefetchOnChanges(
  { isFetching, refetch }: UseQueryResult,
  predicate: (sighting: Sighting) => boolean,
  sightingIds: readonly string[] = []
): void {
  useDeferredSightingChanges((changes) => {
    if (mayAffectResult(changes, predicate, sightingIds)) void refetch();
  }, isFetching);
}

/**
 * For a query whose data has no sighting ids, such as a count. A tombstone has
 * only an id, so any removal can affect that data, and the refetch is throttled.
 */
export function useRefetchOnRemovals({ refetch }: UseQueryResult): void {
  const throttledRefetch = useMemo(
    () => throttle(() => void refetch(), REMOVAL_REFETCH_INTERVAL_MS),
    [refetch]
  );
  useEffect(() => () => throttledRefetch.cancel(), [throttledRefetch]);
  useSightingChanges((changes) => {
    if (!changes.every(isPublished)) throttledRefetch();
  });
}

/**
 * Invalidates `OWN_SIGHTING_OPERATIONS` when the account's `sightingCount`
 * decreases. A tombstone names no author, so only the count shows that the
 * removed sighting was the account's.
 */
export function useRefetchOnOwnRemovals(sightingCount = 0): void {
  const cache = useApiCache();
  const previousCount = useRef(sightingCount);
  useEffect(() => {
    if (sightingCount < previousCount.current)
      void cache.invalidate(OWN_SIGHTING_OPERATIONS);
    previousCount.current = sightingCount;
  }, [sightingCount, cache]);
}
