import {
  type InfiniteData,
  type QueryClient,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { keepGuestRecord } from '@/core/api/keep-guest-record';
import { createQueryKey } from '@/core/api/query-keys';
import type { Page } from '@/core/api/types';
import { useApiQuery } from '@/core/api/use-api-query';
import { useSession } from '@/core/session/session-context';

import type { Sighting } from '../domain/sighting';
import { useDeletedSightingIds } from './deleted-sightings';

/** `unknown` lasts until the server has given the reason. */
type Unavailability = 'missing' | 'hidden' | 'unknown';

export interface SightingResult {
  readonly query: UseQueryResult<Sighting>;
  /** When set, `query.data` is a copy that must no longer be shown. */
  readonly unavailability: Unavailability | null;
}

function findListedSighting(
  queryClient: QueryClient,
  accountId: string,
  id: string
): Sighting | undefined {
  const pagedLists = queryClient.getQueriesData<InfiniteData<Page<Sighting>>>({
    queryKey: createQueryKey('listSightings', accountId, 'pages'),
  });
  const singlePages = queryClient.getQueriesData<Page<Sighting>>({
    queryKey: createQueryKey('listSightings', accountId, 'single'),
  });
  return [
    ...pagedLists.flatMap(([, list]) => list?.pages ?? []),
    ...singlePages.map(([, page]) => page),
  ]
    .flatMap((page) => page?.items ?? [])
    .find((sighting) => sighting.id === id);
}

function getUnavailability({
  data,
  error,
}: UseQueryResult<Sighting>): Unavailability | null {
  if (error?.code === 'sighting_hidden') return 'hidden';
  // A link with a malformed id gives `invalid_input`.
  const isRefused =
    error?.code === 'not_found' || error?.code === 'invalid_input';
  if (isRefused || data?.status === 'deleted') return 'missing';
  return data?.status === 'hidden' ? 'unknown' : null;
}

/** Starts from a cached list's copy, so a row opens at once and offline. */
export function useSighting(id: string): SightingResult {
  const queryClient = useQueryClient();
  const { accountId } = useSession();
  const isDeleted = useDeletedSightingIds().has(id);
  const query = useApiQuery(
    'getSighting',
    { path: { id } },
    {
      initialData: () => findListedSighting(queryClient, accountId, id),
      initialDataUpdatedAt: 0,
      placeholderData: keepGuestRecord(id),
    }
  );

  // Only the refusal shows whether a moderator or the author hid it.
  const isHidden = query.data?.status === 'hidden';
  const { refetch } = query;
  useEffect(() => {
    if (isHidden) void refetch();
  }, [isHidden, refetch]);

  return {
    query,
    unavailability: isDeleted ? 'missing' : getUnavailability(query),
  };
}
