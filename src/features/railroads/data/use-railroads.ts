import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import type { Output } from '@/core/api/types';
import { useApiQuery } from '@/core/api/use-api-query';

import type { Railroad } from '../domain/railroad';

/** Catalog data changes rarely, and the log form needs it with no network. */
export const CATALOG_QUERY_OPTIONS = {
  staleTime: 60 * 60 * 1000,
  gcTime: Infinity,
  meta: { isEssential: true },
} as const;

const NO_RAILROADS: readonly Railroad[] = [];

export function useRailroadsQuery(): UseQueryResult<Output<'listRailroads'>> {
  // A sign-in changes the query key, and must not unmount what waits for the list.
  return useApiQuery(
    'listRailroads',
    {},
    { ...CATALOG_QUERY_OPTIONS, placeholderData: keepPreviousData }
  );
}

/** Every railroad, by category with subsidiaries last. Empty until the first load. */
export function useRailroads(): readonly Railroad[] {
  return useRailroadsQuery().data?.items ?? NO_RAILROADS;
}

export function useRailroad(
  railroadId: number | null | undefined
): Railroad | undefined {
  return useRailroads().find(({ id }) => id === railroadId);
}
