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

/** Each resolves once stored. If storage fails, it rejects and changes no item. */
export interface OutboxActions {
  /**
   * Adds the draft, or replaces the item with its id.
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

/** Restores the item `id` if `write` fails, which has already changed it in memory. */
async function writeWithRollback(
  outbox: Store<OutboxState>,
  id: string,
  write: () => Promise<void>
): Promise<void> {
  const previousItems = outbox.getState().items;
  const index = previousItems.findIndex((item) => item.draft.id === id);
  const previousItem = previousItems[index];
  try {
    await write();
  } catch (error) {
    await outbox
      .saveState(({ items }) => {
        const restoredItems = items.filter((item) => item.draft.id !== id);
        if (previousItem) restoredItems.splice(index, 0, previousItem);
        return { items: restoredItems };
      })
      .catch(noop);
    throw error;
  }
}

export function createOutboxActions(
  outbox: Store<OutboxState>,
  files: FileStorage
): OutboxActions {
  return {
    async enqueueDraft(draft, operation) {
      const previousItem = findItem(outbox.getState(), draft.id);
      await writeWithRollback(outbox, draft.id, () =>
        previousItem
          ? updateItem(outbox, draft.id, (item) =>
              reviseItem(item, draft, Date.now())
            )
          : outbox.saveState(({ items }) => ({
              items: [...items, createItem(draft, operation, Date.now())],
            }))
      );
      if (previousItem)
        await removePhotoFiles(files, previousItem.draft.photos, draft.photos);
    },
    retryItem: (id) =>
      writeWithRollback(outbox, id, () =>
        updateItem(outbox, id, (item) => ({
          ...item,
          state: createQueuedState(Date.now()),
        }))
      ),
    async removeItem(id) {
      const photos = findItem(outbox.getState(), id)?.draft.photos ?? [];
      await writeWithRollback(outbox, id, () =>
        updateItem(outbox, id, (item) => discardItem(item, Date.now()))
      );
      await removePhotoFiles(files, photos);
    },
  };
}
