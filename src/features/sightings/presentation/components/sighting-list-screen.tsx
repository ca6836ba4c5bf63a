import type { ComponentProps, ReactNode } from 'react';

import { ListScreen } from '@/core/components/screen/list-screen';

import { useSightingList } from '../../data/use-sighting-list';
import type { SightingListQuery } from '../../domain/list-query';
import type { Sighting } from '../../domain/sighting';
import { SightingRow } from './sighting-row';

interface SightingListScreenProps extends Omit<
  ComponentProps<typeof ListScreen<Sighting>>,
  'query' | 'items' | 'getKey' | 'renderItem'
> {
  readonly query: SightingListQuery;
}

/** A screen whose `header` is followed by the live, paged result of `query`. */
export function SightingListScreen({
  query,
  ...props
}: SightingListScreenProps): ReactNode {
  const { list, sightings } = useSightingList(query);
  return (
    <ListScreen
      skeletonLeading="thumbnail"
      {...props}
      query={list}
      items={sightings}
      getKey={(sighting) => sighting.id}
      renderItem={(sighting) => <SightingRow sighting={sighting} />}
    />
  );
}
