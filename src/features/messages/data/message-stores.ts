import type { ErrorCode } from '@/core/api/api-error';
import { defineStore } from '@/core/stores/define-store';

import type { Message, MessageContent } from '../domain/message';

interface UnsentState {
  /** The composer's content, by the id of the thread's user. */
  readonly drafts: Readonly<Record<string, MessageContent>>;
  /** Newest first. */
  readonly messages: readonly Message[];
}

/** What the user has written and the server has not acknowledged. */
export const unsentStore = defineStore<UnsentState>({
  scope: 'account',
  initialState: { drafts: {}, messages: [] },
  persistence: { name: 'unsent-messages', version: 1 },
});

/** By message id. Not stored, so a send that a restart interrupted shows as failed. */
export const sendStatusStore = defineStore<
  Readonly<Record<string, 'sending' | ErrorCode>>
>({
  scope: 'account',
  initialState: {},
});
