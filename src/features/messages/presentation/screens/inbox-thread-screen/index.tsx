import { router, useLocalSearchParams } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';

import { useApiQuery } from '@/core/api/use-api-query';
import { Banner } from '@/core/components/banner';
import { EmptyState } from '@/core/components/empty-state';
import { Touchable } from '@/core/components/touchable';
import { useFormatHandle } from '@/core/hooks/use-format-handle';
import { useSession } from '@/core/session/session-context';
import { ModeratorGuard } from '@/features/auth/presentation/components/moderator-guard';
import { Avatar } from '@/features/photos/presentation/components/avatar';

import { strings } from '../../../strings';
import { Thread } from '../../components/thread';

function InboxThread(): ReactNode {
  const { inbox } = strings;
  const { userId } = useLocalSearchParams<{ userId: string }>();
  const formatHandle = useFormatHandle();
  const { accountId } = useSession();
  const { data: thread } = useApiQuery('getThread', { path: { userId } });
  const handle = thread?.user.handle;
  const userName = handle ? formatHandle(handle) : strings.newUser;

  return (
    <Thread
      title={thread ? userName : inbox.title}
      side={{ userId, isTeam: userId !== accountId }}
      actions={
        thread &&
        !thread.isSuspended && (
          <Touchable
            aria-label={inbox.openProfile}
            onPress={() => router.push(`/user/${userId}`)}
          >
            <Avatar user={thread.user} />
          </Touchable>
        )
      }
      toolbar={
        thread?.isSuspended && (
          <Banner tone="warning" icon={Ban} message={inbox.suspendedNotice} />
        )
      }
      empty={
        <EmptyState
          icon={MessageCircle}
          title={inbox.emptyTitle}
          message={inbox.emptyThreadMessage}
        />
      }
    />
  );
}

export function InboxThreadScreen(): ReactNode {
  return (
    <ModeratorGuard title={strings.inbox.title}>
      <InboxThread />
    </ModeratorGuard>
  );
}
