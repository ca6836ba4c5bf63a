import { useMemo } from 'react';

import { type ApiList, useApiList } from '@/core/api/use-api-list';

import { matchesListQuery, type SightingListQuery } from '../domain/list-query';
import { isPublished, type Sighting } from '../domain/sighting';
import { useDeletedSightingIds } from './deleted-sightings';
import { useSightingChanges } from './sighting-changes';

export interface SightingListResult {
  readonly list: ApiList<Sighting>;
  /** Render these, not `list.data`. Undefined until the first page loads. */
  readonly sightings: readonly Sighting[] | undefined;
}

/** A paged list that follows live changes. */
export function useSightingList(query: SightingListQuery): SightingListResult {
  // A list receives no changes while it is unmounted.
  const list = useApiList(
    'listSightings',
    { query },
    { refetchOnMount: 'always' }
  );
  const deletedIds = useDeletedSightingIds();
  const { data } = list;

  useSightingChanges((changes) => {
    if (!data) return;
    const isMembershipChanged = changes
      .filter(isPublished)
      .some(
        (sighting) =>
          matchesListQuery(sighting, query) !==
          data.some(({ id }) => id === sighting.id)
      );
    if (isMembershipChanged) void list.refetch({ cancelRefetch: false });
  });

  const sightings = useMemo(
    () => data?.filter(({ id }) => !deletedIds.has(id)),
    [data, deletedIds]
  );
  return { list, sightings };
}
