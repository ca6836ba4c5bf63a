import { type InfiniteData, useQueryClient } from '@tanstack/react-query';

import { createQueryKey } from '@/core/api/query-keys';
import type { OperationId, Page } from '@/core/api/types';
import { useApiCache } from '@/core/api/use-api-cache';
import { useSession } from '@/core/session/session-context';
import { useStoreApi } from '@/core/stores/use-store';

import type { Message } from '../domain/message';
import { unsentStore } from './message-stores';

/** The queries that a new or newly read message makes stale. */
export const MESSAGE_OPERATIONS: readonly OperationId[] = [
  'listMessages',
  'getThread',
  'listInboxThreads',
  'getModerationCounts',
];

type MessagePages = InfiniteData<Page<Message>>;

function prependMessage(data: MessagePages, message: Message): MessagePages {
  const isListed = data.pages.some(({ items }) =>
    items.some(({ id }) => id === message.id)
  );
  if (isListed) return data;
  const pages = data.pages.map((page, index) =>
    index === 0 ? { ...page, items: [message, ...page.items] } : page
  );
  return { ...data, pages };
}

interface MessageCache {
  /** Shows a message from a response or a socket event in its thread, once. */
  readonly addMessage: (message: Message) => void;
  readonly removeUnsentMessage: (messageId: string) => void;
}

export function useMessageCache(): MessageCache {
  const queryClient = useQueryClient();
  const cache = useApiCache();
  const store = useStoreApi(unsentStore);
  const { accountId } = useSession();

  function removeUnsentMessage(messageId: string): void {
    void store.saveState(({ messages }) => ({
      messages: messages.filter(({ id }) => id !== messageId),
    }));
  }

  function addMessage(message: Message): void {
    const input = { path: { userId: message.userId } };
    queryClient.setQueryData<MessagePages>(
      createQueryKey('listMessages', accountId, 'pages', input),
      (data) => data && prependMessage(data, message)
    );
    removeUnsentMessage(message.id);
    void cache.invalidate(MESSAGE_OPERATIONS);
  }

  return { addMessage, removeUnsentMessage };
}
