import { useApiMutation } from '@/core/api/use-api-mutation';
import { useStoreApi } from '@/core/stores/use-store';

import type { Message } from '../domain/message';
import { sendStatusStore } from './message-stores';
import { useMessageCache } from './use-message-cache';

/** Returns a function that sends an unsent message. A retry reuses its id. */
export function useSendMessage(): (message: Message) => void {
  const statuses = useStoreApi(sendStatusStore);
  const { addMessage } = useMessageCache();
  const { mutate } = useApiMutation('sendMessage', {
    onSuccess: addMessage,
    onError: (error, { body }) => statuses.setState({ [body.id]: error.code }),
  });

  return ({ id, userId, text, photo }) => {
    statuses.setState({ [id]: 'sending' });
    mutate({
      path: { userId },
      body: { id, text, photoKey: photo?.storageKey },
    });
  };
}
