import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';

import { EmptyState } from '@/core/components/empty-state';
import { ScrollScreen } from '@/core/components/screen/scroll-screen';
import { useSession } from '@/core/session/session-context';

import { strings } from '../../../strings';
import { Thread } from '../../components/thread';

export function MessagesScreen(): ReactNode {
  const { session } = useSession();

  if (!session) {
    return (
      <ScrollScreen title={strings.title} offlineMessage={strings.offline}>
        <EmptyState
          icon={MessageCircle}
          title={strings.guestTitle}
          message={strings.guestMessage}
          action={{
            label: strings.signIn,
            onPress: () => router.navigate('/sign-in'),
          }}
        />
      </ScrollScreen>
    );
  }
  return (
    <Thread
      title={strings.title}
      side={{ userId: session.userId, isTeam: false }}
      empty={
        <EmptyState
          icon={MessageCircle}
          title={strings.emptyTitle}
          message={strings.emptyMessage}
        />
      }
    />
  );
}
