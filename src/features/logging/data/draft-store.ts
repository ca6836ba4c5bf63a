import { uniq } from 'es-toolkit';

import { defineStore } from '@/core/stores/define-store';
import type { Store } from '@/core/stores/persisted-store';

import {
  type Draft,
  type DraftDefaults,
  getNextDefaults,
  INITIAL_DEFAULTS,
  type ValidDraft,
} from '../domain/draft';
import { findItem, type OutboxState } from './outbox-store';

const MAX_RECENT_RAILROAD_COUNT = 4;

interface DraftState {
  /** A new sighting that the user has begun and not submitted. */
  readonly draft: Draft | null;
  readonly defaults: DraftDefaults;
  /** The most recent first. */
  readonly recentRailroadIds: readonly number[];
}

export const draftStore = defineStore<DraftState>({
  scope: 'account',
  initialState: {
    draft: null,
    defaults: INITIAL_DEFAULTS,
    recentRailroadIds: [],
  },
  persistence: { name: 'draft', version: 1 },
});

/** Clears the draft, and stores its railroad and railcam for the next one. */
export function recordSubmission(
  store: Store<DraftState>,
  draft: ValidDraft
): Promise<void> {
  return store.saveState(({ recentRailroadIds }) => ({
    draft: null,
    defaults: getNextDefaults(draft),
    recentRailroadIds: uniq([draft.railroadId, ...recentRailroadIds]).slice(
      0,
      MAX_RECENT_RAILROAD_COUNT
    ),
  }));
}

/**
 * The app can be killed after the outbox stored a draft and before
 * {@link recordSubmission}. Resuming that draft would reuse its id, and the
 * server would ignore the next sighting as a retry.
 */
export async function clearSubmittedDraft(
  store: Store<DraftState>,
  outbox: Store<OutboxState>
): Promise<void> {
  await outbox.hydration;
  await store.saveState(({ draft }) => ({
    draft: draft && findItem(outbox.getState(), draft.id) ? null : draft,
  }));
}
