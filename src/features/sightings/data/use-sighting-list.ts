import { useMemo } from 'react';

import { type ApiList, useApiList } from '@/core/api/use-api-list';

import { matchesListQuery, type SightingListQuery } from '../domain/list-query';
import { isPublished, type Sighting } from '../domain/sighting';
import { useDeletedSightingIds } from './deleted-sightings';
import { useDeferredSightingChanges } from './sighting-changes';

export interface SightingListResult {
  readonly list: ApiList<Sighting>;
  /** Render these, not `list.data`. Undefined until the first page loads. */
  readonly sightings: readonly Sighting[] | undefined;
}

/** A paged list that follows live changes. */
export function useSightingList(query: SightingListQuery): SightingListResult {
  // An unmounted list does not refetch, so its cache lacks new sightings.
  const list = useApiList(
    'listSightings',
    { query },
    { refetchOnMount: 'always' }
  );
  const deletedIds = useDeletedSightingIds();
  const { data } = list;

  useDeferredSightingChanges((changes, { wasDeferred }) => {
    if (!data) return;
    // Merging a change into the cache neither adds nor moves an item.
    // `data` already has a deferred change, so its old `observedAt` is unknown.
    const isListStale = changes.filter(isPublished).some((sighting) => {
      const listedSighting = data.find(({ id }) => id === sighting.id);
      return matchesListQuery(sighting, query)
        ? wasDeferred || listedSighting?.observedAt !== sighting.observedAt
        : listedSighting !== undefined;
    });
    if (isListStale) void list.refetch();
  }, list.isFetching);

  const sightings = useMemo(
    () => data?.filter(({ id }) => !deletedIds.has(id)),
    [data, deletedIds]
  );
  return { list, sightings };
}
