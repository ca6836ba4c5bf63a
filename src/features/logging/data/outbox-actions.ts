import { noop } from 'es-toolkit';

import type { FileStorage } from '@/core/services/storage';
import type { Store } from '@/core/stores/persisted-store';

import type { ValidDraft } from '../domain/draft';
import {
  createItem,
  createQueuedState,
  discardItem,
  reviseItem,
} from '../domain/outbox-item';
import { findItem, type OutboxState, updateItem } from './outbox-store';
import { removePhotoFiles } from './photo-files';

export interface OutboxActions {
  /**
   * Adds the draft, or replaces the item with its id. Resolves once stored,
   * and leaves the outbox as it was when storage fails.
   *
   * @param operation - Applies only when no item has the draft's id.
   */
  readonly enqueueDraft: (
    draft: ValidDraft,
    operation: 'create' | 'update'
  ) => Promise<void>;
  readonly retryItem: (id: string) => Promise<void>;
  readonly removeItem: (id: string) => Promise<void>;
}

export function createOutboxActions(
  outbox: Store<OutboxState>,
  files: FileStorage
): OutboxActions {
  return {
    async enqueueDraft(draft, operation) {
      const previousItem = findItem(outbox.getState(), draft.id);
      try {
        await (previousItem
          ? updateItem(outbox, draft.id, (item) =>
              reviseItem(item, draft, Date.now())
            )
          : outbox.saveState(({ items }) => ({
              items: [...items, createItem(draft, operation, Date.now())],
            })));
      } catch (error) {
        // A failed write has already changed the state in memory.
        await updateItem(outbox, draft.id, () => previousItem ?? null).catch(
          noop
        );
        throw error;
      }
      if (previousItem)
        await removePhotoFiles(files, previousItem.draft.photos, draft.photos);
    },
    retryItem: (id) =>
      updateItem(outbox, id, (item) => ({
        ...item,
        state: createQueuedState(Date.now()),
      })),
    async removeItem(id) {
      const photos = findItem(outbox.getState(), id)?.draft.photos ?? [];
      await updateItem(outbox, id, (item) => discardItem(item, Date.now()));
      await removePhotoFiles(files, photos);
    },
  };
}
