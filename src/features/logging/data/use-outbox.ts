import { useMemo } from 'react';

import { useServices } from '@/core/services/services-context';
import { useStoreApi, useStoreState } from '@/core/stores/use-store';

import type { ValidDraft } from '../domain/draft';
import {
  createItem,
  createQueuedState,
  discardItem,
  type OutboxItem,
  reviseItem,
} from '../domain/outbox-item';
import { findItem, outboxStore, updateItem } from './outbox-store';
import { removePhotoFiles } from './photo-files';

interface OutboxActions {
  /** Adds the draft, or replaces the item with its id. Resolves once stored. */
  readonly submit: (
    draft: ValidDraft,
    operation: 'create' | 'update'
  ) => Promise<void>;
  readonly retry: (item: OutboxItem) => Promise<void>;
  readonly discard: (item: OutboxItem) => Promise<void>;
}

/** The items that the user sees: a discarded one is gone for them. */
export function useOutboxItems(): readonly OutboxItem[] {
  const items = useStoreState(outboxStore, (state) => state.items);
  return useMemo(
    () => items.filter((item) => item.operation !== 'delete'),
    [items]
  );
}

export function useOutboxActions(): OutboxActions {
  const outbox = useStoreApi(outboxStore);
  const { files } = useServices();
  return {
    async submit(draft, operation) {
      await outbox.hydration;
      const existingItem = findItem(outbox.getState(), draft.id);
      if (!existingItem) {
        return outbox.save(({ items }) => ({
          items: [...items, createItem(draft, operation, Date.now())],
        }));
      }
      await updateItem(outbox, draft.id, (item) =>
        reviseItem(item, draft, Date.now())
      );
      await removePhotoFiles(files, existingItem.draft.photos, draft.photos);
    },
    retry: ({ draft }) =>
      updateItem(outbox, draft.id, (item) => ({
        ...item,
        state: createQueuedState(Date.now()),
      })),
    async discard({ draft }) {
      await updateItem(outbox, draft.id, (item) =>
        discardItem(item, Date.now())
      );
      await removePhotoFiles(files, draft.photos);
    },
  };
}
