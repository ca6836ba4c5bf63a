import { useApiMutation } from '@/core/api/use-api-mutation';
import { useStoreApi } from '@/core/stores/use-store';

import type { Message } from '../domain/message';
import { sendStatusStore, unsentStore } from './message-stores';
import { useMessageCache } from './use-message-cache';

function upsertMessage(
  messages: readonly Message[],
  message: Message
): Message[] {
  return messages.some(({ id }) => id === message.id)
    ? messages.map((item) => (item.id === message.id ? message : item))
    : [message, ...messages];
}

/**
 * Returns a function that stores a message as unsent, and sends it. A retry
 * reuses its id, and replaces the stored message.
 */
export function useSendMessage(): (message: Message) => void {
  const statuses = useStoreApi(sendStatusStore);
  const store = useStoreApi(unsentStore);
  const { addMessage } = useMessageCache();
  const { mutate } = useApiMutation('sendMessage', {
    // The server orders a thread by arrival, so one is sent at a time.
    scope: { id: 'sendMessage' },
    onSuccess: addMessage,
    onError: (error, { body }) => statuses.setState({ [body.id]: error.code }),
  });

  return (message) => {
    const { id, userId, text, photo } = message;
    statuses.setState({ [id]: 'sending' });
    store.setState(({ messages }) => ({
      messages: upsertMessage(messages, message),
    }));
    mutate({
      path: { userId },
      body: { id, text, photoKey: photo?.storageKey },
    });
  };
}
