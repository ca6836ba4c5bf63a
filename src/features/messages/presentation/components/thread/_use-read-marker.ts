import { useEffect, useState } from 'react';

import { useApiMutation } from '@/core/api/use-api-mutation';
import { useIsOnline } from '@/core/connectivity/connectivity-store';
import { useIsScreenVisible } from '@/core/hooks/use-is-screen-visible';

import { MESSAGE_OPERATIONS } from '../../../data/use-message-cache';
import {
  getUnreadMessages,
  type Message,
  type ThreadSide,
} from '../../../domain/message';

/**
 * Marks the other side's messages as read while the thread is visible.
 *
 * @returns The id of the oldest message that was unread on this visit.
 */
export function useReadMarker(
  messages: readonly Message[],
  side: ThreadSide
): string | undefined {
  const { userId } = side;
  const isOnline = useIsOnline();
  const canMarkRead = useIsScreenVisible() && isOnline;
  const { mutate } = useApiMutation('markMessagesRead', {
    invalidates: MESSAGE_OPERATIONS,
  });
  const unreadMessages = getUnreadMessages(messages, side);
  const until = unreadMessages[0]?.createdAt;
  const oldestUnreadId = unreadMessages.at(-1)?.id;

  const [firstUnreadId, setFirstUnreadId] = useState(oldestUnreadId);
  if (!firstUnreadId && oldestUnreadId) setFirstUnreadId(oldestUnreadId);

  useEffect(() => {
    if (canMarkRead && until) mutate({ path: { userId }, body: { until } });
  }, [canMarkRead, mutate, until, userId]);

  return firstUnreadId;
}
