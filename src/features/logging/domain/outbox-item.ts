import type { ErrorCode } from '@/core/api/api-error';

import type { ValidDraft } from './draft';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60 * 1000;

export type OutboxStatus =
  | {
      readonly status: 'queued';
      readonly dueAt: number;
      readonly failureCount: number;
    }
  | { readonly status: 'refused'; readonly code: ErrorCode };

/** It is stored, so a change needs a migration. */
export interface OutboxItem {
  readonly draft: ValidDraft;
  /**
   * A POST whose response was lost may have published the sighting. So a later
   * edit becomes `create_and_update`, and a discard becomes `delete`.
   */
  readonly operation: 'create' | 'create_and_update' | 'update' | 'delete';
  readonly wasPostAttempted: boolean;
  /** Increases with each change by the user, which cancels a send in progress. */
  readonly revision: number;
  readonly state: OutboxStatus;
}

export function createQueuedState(now: number): OutboxStatus {
  return { status: 'queued', dueAt: now, failureCount: 0 };
}

export function createItem(
  draft: ValidDraft,
  operation: 'create' | 'update',
  now: number
): OutboxItem {
  return {
    draft,
    operation,
    wasPostAttempted: false,
    revision: 0,
    state: createQueuedState(now),
  };
}

/** `edit` changes a published sighting. A revised, unconfirmed POST is still `new`. */
export function getItemKind({ operation }: OutboxItem): 'new' | 'edit' {
  return operation === 'update' ? 'edit' : 'new';
}

export function reviseItem(
  item: OutboxItem,
  draft: ValidDraft,
  now: number
): OutboxItem {
  return {
    ...item,
    draft,
    operation: item.wasPostAttempted ? 'create_and_update' : item.operation,
    revision: item.revision + 1,
    state: createQueuedState(now),
  };
}

/** @returns A queued `delete` if `item.wasPostAttempted`, and otherwise null. */
export function discardItem(item: OutboxItem, now: number): OutboxItem | null {
  if (!item.wasPostAttempted) return null;
  return {
    ...reviseItem(item, { ...item.draft, photos: [] }, now),
    operation: 'delete',
  };
}

/** A discarded item only awaits its DELETE, and its draft has no photos. */
export function isDiscarded({ operation }: OutboxItem): boolean {
  return operation === 'delete';
}

/** Doubles the delay with each failure. */
export function postponeItem(item: OutboxItem, now: number): OutboxItem {
  const failureCount =
    item.state.status === 'queued' ? item.state.failureCount : 0;
  const delayMs = Math.min(
    FIRST_RETRY_DELAY_MS * 2 ** failureCount,
    MAX_RETRY_DELAY_MS
  );
  return {
    ...item,
    state: {
      status: 'queued',
      dueAt: now + delayMs,
      failureCount: failureCount + 1,
    },
  };
}

/**
 * False when a retry's own fresh uploads were refused: the missing photo is
 * then one that the phone does not hold.
 *
 * @param item - As it was before the attempt.
 */
export function canUploadAgain({ draft, state }: OutboxItem): boolean {
  const isFirstAttempt = state.status === 'queued' && state.failureCount === 0;
  return draft.photos.some(
    (photo) => photo.fileName && (photo.storageKey || isFirstAttempt)
  );
}

/** Makes the photos that are on the phone upload again. */
export function clearStorageKeys(item: OutboxItem): OutboxItem {
  const photos = item.draft.photos.map((photo) =>
    photo.fileName ? { ...photo, storageKey: null } : photo
  );
  return { ...item, draft: { ...item.draft, photos } };
}

export function recordUpload(
  item: OutboxItem,
  fileName: string,
  storageKey: string
): OutboxItem {
  const photos = item.draft.photos.map((photo) =>
    photo.fileName === fileName ? { fileName, storageKey } : photo
  );
  return { ...item, draft: { ...item.draft, photos } };
}

/** Infinity for a refused item, which waits for the user. */
export function getDueTime({ state }: OutboxItem): number {
  return state.status === 'queued' ? state.dueAt : Infinity;
}

/** Makes a queued item due at `now`, for when the connection returns. */
export function endBackoff(item: OutboxItem, now: number): OutboxItem {
  const { state } = item;
  return state.status === 'queued'
    ? { ...item, state: { ...state, dueAt: Math.min(state.dueAt, now) } }
    : item;
}
