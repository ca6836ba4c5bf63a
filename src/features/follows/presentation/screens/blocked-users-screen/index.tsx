import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';

import { useApiList } from '@/core/api/use-api-list';
import { EmptyState } from '@/core/components/empty-state';
import { ListScreen } from '@/core/components/screen/list-screen';
import { ListSkeleton } from '@/core/components/skeleton';
import { SignInGuard } from '@/features/auth/presentation/components/sign-in-guard';

import { strings } from '../../../strings';
import { BlockedUserRow } from './_blocked-user-row';

function BlockedUserList(): ReactNode {
  const blockedUsers = useApiList('listBlockedUsers', {});
  return (
    <ListScreen
      title={strings.blocked.title}
      query={blockedUsers}
      items={blockedUsers.data}
      getKey={(user) => user.id}
      renderItem={(user) => <BlockedUserRow key={user.id} user={user} />}
      skeleton={<ListSkeleton hasSubtitle={false} />}
      empty={
        <EmptyState
          icon={Ban}
          title={strings.blocked.emptyTitle}
          message={strings.blocked.emptyMessage}
        />
      }
    />
  );
}

export function BlockedUsersScreen(): ReactNode {
  return (
    <SignInGuard
      title={strings.blocked.title}
      message={strings.blocked.guestMessage}
    >
      <BlockedUserList />
    </SignInGuard>
  );
}
