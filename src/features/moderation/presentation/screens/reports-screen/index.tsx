import Eye from 'lucide-react-native/icons/eye';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserCheck from 'lucide-react-native/icons/user-check';
import { type ReactNode, useState } from 'react';

import { useApiList } from '@/core/api/use-api-list';
import { CardListSkeleton } from '@/core/components/card-list-skeleton';
import { EmptyState } from '@/core/components/empty-state';
import { ListScreen } from '@/core/components/screen/list-screen';
import { SegmentedControl } from '@/core/components/segmented-control';
import { ModeratorGuard } from '@/features/auth/presentation/components/moderator-guard';

import { strings } from '../../../strings';
import { QueueCard } from './_queue-card';

const { title, segments, empty } = strings.queue;

const LISTS = {
  open: { operationId: 'listOpenReports', icon: ShieldCheck },
  hidden: { operationId: 'listHiddenSightings', icon: Eye },
  suspended: { operationId: 'listSuspendedUsers', icon: UserCheck },
} as const;

const LIST_OPTIONS = (['open', 'hidden', 'suspended'] as const).map(
  (value) => ({ value, label: segments[value] })
);

function ReportQueue(): ReactNode {
  const [listName, setListName] = useState<keyof typeof LISTS>('open');
  const { operationId, icon } = LISTS[listName];
  // Other moderators change these lists, so each visit refetches them.
  const list = useApiList(operationId, {}, { staleTime: 0 });
  return (
    <ListScreen
      title={title}
      header={
        <SegmentedControl
          accessibilityLabel={title}
          options={LIST_OPTIONS}
          value={listName}
          onChange={setListName}
        />
      }
      query={list}
      items={list.data}
      getKey={({ id }) => id}
      // The key keeps a recycled card from inheriting a pending mutation.
      renderItem={(item) => <QueueCard key={item.id} item={item} />}
      separator="gap"
      skeleton={<CardListSkeleton />}
      empty={<EmptyState icon={icon} {...empty[listName]} />}
    />
  );
}

export function ReportsScreen(): ReactNode {
  return (
    <ModeratorGuard title={title}>
      <ReportQueue />
    </ModeratorGuard>
  );
}
