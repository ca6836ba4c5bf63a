import { minBy } from 'es-toolkit';

import { ApiError } from '@/core/api/api-error';
import type { Store } from '@/core/stores/persisted-store';

import {
  canUploadAgain,
  clearStorageKeys,
  getDueTime,
  isDiscarded,
  type OutboxItem,
  postponeItem,
} from '../domain/outbox-item';
import { type OutboxActivity, updateItem } from './outbox-store';
import { removePhotoFiles } from './photo-files';
import { type SendContext, sendItem, type SendResult } from './send-item';

export interface RunnerOptions extends Omit<SendContext, 'signal'> {
  readonly activity: Store<OutboxActivity>;
  readonly onSent: (result: SendResult, item: OutboxItem) => void;
  readonly onRefused: (item: OutboxItem) => void;
  readonly reportError: (error: unknown) => void;
}

async function recordFailure(
  item: OutboxItem,
  error: unknown,
  options: RunnerOptions
): Promise<void> {
  const { outbox, onRefused, reportError } = options;
  const { id } = item.draft;
  if (!(error instanceof ApiError)) reportError(error);

  // After a 401 the session ends, and the item waits for the next sign-in.
  if (
    !(error instanceof ApiError) ||
    error.isTransient ||
    error.status === 401
  ) {
    return updateItem(outbox, id, (stored) => postponeItem(stored, Date.now()));
  }
  if (error.code === 'photo_missing' && canUploadAgain(item)) {
    return updateItem(outbox, id, (stored) =>
      postponeItem(clearStorageKeys(stored), Date.now())
    );
  }
  // The user no longer sees a discarded item, and could not act on its refusal.
  if (isDiscarded(item)) return updateItem(outbox, id, () => null);
  onRefused(item);
  return updateItem(outbox, id, (stored) => ({
    ...stored,
    state: { status: 'refused', code: error.code },
  }));
}

async function processItem(
  item: OutboxItem,
  signal: AbortSignal,
  options: RunnerOptions
): Promise<void> {
  try {
    const result = await sendItem(item, { ...options, signal });
    if (signal.aborted) return;
    options.onSent(result, item);
    await updateItem(options.outbox, item.draft.id, () => null);
    await removePhotoFiles(options.files, item.draft.photos);
  } catch (error) {
    if (!signal.aborted) await recordFailure(item, error, options);
  }
}

/**
 * Sends the outbox's items one at a time, each when it is due. A send is
 * cancelled when the user edits or discards its item.
 *
 * @returns A function that stops the runner.
 */
export function startOutboxRunner(options: RunnerOptions): () => void {
  const { outbox, activity } = options;
  let activeSend: {
    readonly item: OutboxItem;
    readonly controller: AbortController;
  } | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  async function runSend(item: OutboxItem): Promise<void> {
    activeSend = { item, controller: new AbortController() };
    activity.setState({ sendingId: item.draft.id });
    await processItem(item, activeSend.controller.signal, options).catch(
      options.reportError
    );
    activeSend = null;
    activity.setState({ sendingId: null });
  }

  function scheduleNextSend(): void {
    clearTimeout(timer);
    const { editingIds } = activity.getState();
    const items = outbox
      .getState()
      .items.filter(
        (item) => !isStopped && !editingIds.includes(item.draft.id)
      );
    if (activeSend) {
      const { draft, revision } = activeSend.item;
      const isCurrent = items.some(
        (item) => item.draft.id === draft.id && item.revision === revision
      );
      if (!isCurrent) activeSend.controller.abort();
      return;
    }
    const nextItem = minBy(items, getDueTime);
    if (nextItem?.state.status !== 'queued') return;
    timer = setTimeout(
      () => void runSend(nextItem),
      nextItem.state.dueAt - Date.now()
    );
  }

  const subscriptions = [
    outbox.subscribe(scheduleNextSend),
    activity.subscribe(scheduleNextSend),
  ];
  scheduleNextSend();
  return () => {
    isStopped = true;
    subscriptions.forEach((unsubscribe) => unsubscribe());
    scheduleNextSend();
  };
}
