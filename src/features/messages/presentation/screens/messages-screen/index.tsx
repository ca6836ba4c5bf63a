import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';

import { EmptyState } from '@/core/components/empty-state';
import { useSession } from '@/core/session/session-context';
import { SignInGuard } from '@/features/auth/presentation/components/sign-in-guard';

import { strings } from '../../../strings';
import { Thread } from '../../components/thread';

export function MessagesScreen(): ReactNode {
  const { accountId } = useSession();
  return (
    <SignInGuard
      title={strings.title}
      message={strings.guestMessage}
      allowsSuspended
    >
      <Thread
        title={strings.title}
        side={{ userId: accountId, isTeam: false }}
        empty={
          <EmptyState
            icon={MessageCircle}
            title={strings.emptyTitle}
            message={strings.emptyMessage}
          />
        }
      />
    </SignInGuard>
  );
}
