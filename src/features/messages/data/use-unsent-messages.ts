import { intersectionBy } from 'es-toolkit';
import { useEffect, useEffectEvent } from 'react';

import { useStoreState } from '@/core/stores/use-store';

import type { Message } from '../domain/message';
import { unsentStore } from './message-stores';
import { useMessageCache } from './use-message-cache';

/**
 * The unsent messages, newest first. One that is among `sentMessages` lost only
 * its response, and is removed from the store.
 */
export function useUnsentMessages(
  sentMessages: readonly Message[]
): readonly Message[] {
  const unsentMessages = useStoreState(unsentStore, (state) => state.messages);
  const removeMessage = useEffectEvent(useMessageCache().removeUnsentMessage);
  const [deliveredMessage] = intersectionBy(
    unsentMessages,
    sentMessages,
    ({ id }) => id
  );

  useEffect(() => {
    if (deliveredMessage) removeMessage(deliveredMessage.id);
  }, [deliveredMessage]);

  return unsentMessages;
}
