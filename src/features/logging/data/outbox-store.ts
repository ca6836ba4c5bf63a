import { defineStore } from '@/core/stores/define-store';
import type { Store } from '@/core/stores/persisted-store';

import type { OutboxItem } from '../domain/outbox-item';

export interface OutboxState {
  readonly items: readonly OutboxItem[];
}

export const outboxStore = defineStore<OutboxState>({
  scope: 'account',
  initialState: { items: [] },
  persistence: { name: 'outbox', version: 1 },
});

export interface OutboxActivity {
  readonly sendingId: string | null;
  /** One entry per open edit form, so an id can repeat. These items are not sent. */
  readonly editingIds: readonly string[];
}

export const outboxActivityStore = defineStore<OutboxActivity>({
  scope: 'account',
  initialState: { sendingId: null, editingIds: [] },
});

export function findItem(
  { items }: OutboxState,
  id: string
): OutboxItem | undefined {
  return items.find((item) => item.draft.id === id);
}

/** @param update - Returns the item's replacement, or null to remove it. */
export function updateItem(
  outbox: Store<OutboxState>,
  id: string,
  update: (item: OutboxItem) => OutboxItem | null
): Promise<void> {
  return outbox.saveState(({ items }) => ({
    items: items.flatMap((item) =>
      item.draft.id === id ? (update(item) ?? []) : item
    ),
  }));
}
