import { usePathname } from 'expo-router';
import type { ReactNode } from 'react';

import { useApiCache } from '@/core/api/use-api-cache';
import { useOverlays } from '@/core/components/overlays/use-overlays';
import { useServerEvent } from '@/core/realtime/use-realtime';
import { useSession } from '@/core/session/session-context';

import {
  MESSAGE_OPERATIONS,
  useMessageCache,
} from '../../data/use-message-cache';
import { strings } from '../../strings';

/** Keeps threads, the inbox and unread counts live on every screen. */
export function MessageListener(): ReactNode {
  const cache = useApiCache();
  const { addMessage } = useMessageCache();
  const { showToast } = useOverlays();
  const { accountId } = useSession();
  const isThreadOpen = usePathname() === '/messages';
  const refreshMessages = (): void => void cache.invalidate(MESSAGE_OPERATIONS);

  useServerEvent('message:new', (message) => {
    addMessage(message);
    const isReplyToViewer = message.isFromTeam && message.userId === accountId;
    if (isReplyToViewer && !isThreadOpen) showToast(strings.newReply);
  });
  useServerEvent('message:read', refreshMessages);
  useServerEvent('connect', refreshMessages);
  return null;
}
