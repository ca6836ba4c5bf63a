import { useCallback, useEffect, useEffectEvent, useRef } from 'react';

import type { OperationId } from '@/core/api/types';
import { type ApiCache, useApiCache } from '@/core/api/use-api-cache';
import { useSession } from '@/core/session/session-context';
import { defineStore } from '@/core/stores/define-store';
import { useStoreApi } from '@/core/stores/use-store';

import { mergeChange, mergeChanges, removesPhoto } from '../domain/changes';
import { isPublished, type SightingChange } from '../domain/sighting';
import { recordDeletions, tombstoneStore } from './deleted-sightings';

export type SightingChangeListener = (
  changes: readonly SightingChange[]
) => void;

/** What adding, editing or deleting an own sighting changes besides its pin. */
export const OWN_SIGHTING_OPERATIONS: readonly OperationId[] = [
  'listSightings',
  'listGalleryPhotos',
  'getProfile',
  'getLocomotive',
  'listBadges',
  'getLogbookSummary',
  'listLogbookUnits',
  'listGiveaways',
];

const changeBatchStore = defineStore<{
  readonly changes: readonly SightingChange[];
}>({ scope: 'account', initialState: { changes: [] } });

function updateCache(
  cache: ApiCache,
  changes: readonly SightingChange[]
): void {
  cache.update('getSighting', (sighting) =>
    changes.reduce(mergeChange, sighting)
  );
  cache.update('listSightings', (page) => ({
    ...page,
    items: mergeChanges(page.items, changes),
  }));
  cache.updateItems('listSightings', (items) => mergeChanges(items, changes));
  cache.updateItems('listAlerts', (alerts) =>
    alerts.flatMap((alert) =>
      alert.sighting
        ? mergeChanges([alert.sighting], changes).map((sighting) => ({
            ...alert,
            sighting,
          }))
        : alert
    )
  );
  cache.updateItems('listGalleryPhotos', (photos) =>
    photos.filter(
      (photo) => !changes.some((change) => removesPhoto(change, photo))
    )
  );
}

/**
 * Returns the one function through which a change enters the app, whether it
 * comes from the socket, the catch-up query or the response to a write.
 */
export function useApplySightingChanges(): SightingChangeListener {
  const cache = useApiCache();
  const tombstones = useStoreApi(tombstoneStore);
  const changeBatch = useStoreApi(changeBatchStore);
  const { accountId } = useSession();

  return useCallback(
    (receivedChanges) => {
      const { deletedIds } = tombstones.getState();
      const changes = receivedChanges.filter(
        (change) => !isPublished(change) || !deletedIds.includes(change.id)
      );
      if (changes.length === 0) return;

      const newDeletedIds = changes
        .filter((change) => change.status === 'deleted')
        .map((change) => change.id);
      if (newDeletedIds.length > 0) {
        void recordDeletions(tombstones, newDeletedIds);
      }
      updateCache(cache, changes);
      if (
        changes.filter(isPublished).some(({ userId }) => userId === accountId)
      ) {
        void cache.invalidate(OWN_SIGHTING_OPERATIONS);
      }
      changeBatch.setState({ changes });
    },
    [cache, tombstones, changeBatch, accountId]
  );
}

/** Calls `listener` with each batch of changes. A change can arrive twice. */
export function useSightingChanges(listener: SightingChangeListener): void {
  const changeBatch = useStoreApi(changeBatchStore);
  const handleChanges = useEffectEvent(listener);
  useEffect(
    () => changeBatch.subscribe(({ changes }) => handleChanges(changes)),
    [changeBatch]
  );
}

/**
 * Like {@link useSightingChanges}, but buffers the changes while `isDeferred`.
 * A response in flight can predate them, so `listener` must run after it.
 */
export function useDeferredSightingChanges(
  listener: (
    changes: readonly SightingChange[],
    delivery: { readonly wasDeferred: boolean }
  ) => void,
  isDeferred: boolean
): void {
  const deferredChanges = useRef<SightingChange[]>([]);

  useSightingChanges((changes) => {
    if (isDeferred) deferredChanges.current.push(...changes);
    else listener(changes, { wasDeferred: false });
  });
  useEffect(() => {
    if (!isDeferred && deferredChanges.current.length > 0)
      listener(deferredChanges.current.splice(0), { wasDeferred: true });
  });
}

/**
 * Returns a function that awaits `request`, and records the changes that arrive
 * while it is in flight. Its response can predate them.
 */
export function useRecordChanges(): <Data>(
  request: Promise<Data>
) => Promise<readonly [response: Data, changes: readonly SightingChange[]]> {
  const changeBatch = useStoreApi(changeBatchStore);
  return async (request) => {
    const recordedChanges: SightingChange[] = [];
    const unsubscribe = changeBatch.subscribe(({ changes }) =>
      recordedChanges.push(...changes)
    );
    return [await request.finally(unsubscribe), recordedChanges];
  };
}
