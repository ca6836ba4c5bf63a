import { useMemo } from 'react';

import type { Sighting } from '@/features/sightings/domain/sighting';

import { useOutboxItems } from '../../data/use-outbox';

export type PendingSighting = Pick<
  Sighting,
  'id' | 'railroadId' | 'lat' | 'lng' | 'observedAt' | 'direction' | 'source'
>;

/** The sightings and edits that wait in this account's outbox. */
export function usePendingSightings(): readonly PendingSighting[] {
  const items = useOutboxItems();
  return useMemo(
    () => items.map(({ draft }) => ({ ...draft, ...draft.position })),
    [items]
  );
}
