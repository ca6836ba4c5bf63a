import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactNode } from 'react';

import { useApiList } from '@/core/api/use-api-list';
import { EmptyState } from '@/core/components/empty-state';
import { ListScreen } from '@/core/components/screen/list-screen';
import { ModeratorGuard } from '@/features/auth/presentation/components/moderator-guard';

import { strings } from '../../../strings';
import { InboxRow } from './_inbox-row';

function InboxList(): ReactNode {
  const query = useApiList('listInboxThreads', {});
  return (
    <ListScreen
      title={strings.inbox.title}
      query={query}
      items={query.data}
      getKey={(thread) => thread.user.id}
      renderItem={(thread) => <InboxRow thread={thread} />}
      empty={
        <EmptyState
          icon={Inbox}
          title={strings.inbox.emptyTitle}
          message={strings.inbox.emptyMessage}
        />
      }
    />
  );
}

export function InboxScreen(): ReactNode {
  return (
    <ModeratorGuard title={strings.inbox.title}>
      <InboxList />
    </ModeratorGuard>
  );
}
