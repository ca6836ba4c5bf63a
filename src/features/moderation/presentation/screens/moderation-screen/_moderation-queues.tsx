import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import Gift from 'lucide-react-native/icons/gift';
import Inbox from 'lucide-react-native/icons/inbox';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';

import type { Schemas } from '@/core/api/types';
import { RowGroup } from '@/core/components/card';
import { ListRow } from '@/core/components/list-row';
import { Tag } from '@/core/components/tag';
import { useIsNarrowLayout } from '@/core/hooks/use-is-narrow-layout';

import { strings } from '../../../strings';

const { hub } = strings;

const QUEUES = [
  {
    name: 'inbox',
    icon: Inbox,
    tone: 'primary',
    countName: 'unreadThreadCount',
    formatCount: hub.unread,
  },
  {
    name: 'edits',
    icon: Pencil,
    tone: 'blue',
    countName: 'queuedProposalCount',
    formatCount: hub.toReview,
  },
  {
    name: 'reports',
    icon: Flag,
    tone: 'warning',
    countName: 'openReportCount',
    formatCount: hub.toReview,
  },
  {
    name: 'giveaways',
    icon: Gift,
    tone: 'pink',
    countName: 'awaitingDrawCount',
    formatCount: hub.toDraw,
  },
] as const;

interface ModerationQueuesProps {
  readonly counts: Schemas['ModerationCounts'] | undefined;
}

export function ModerationQueues({ counts }: ModerationQueuesProps): ReactNode {
  const isNarrow = useIsNarrowLayout();
  return (
    <RowGroup>
      {QUEUES.map(({ name, icon, tone, countName, formatCount }) => {
        const count = counts?.[countName];
        const countLabel = count ? formatCount(count) : hub.allClear;
        return (
          <ListRow
            key={name}
            icon={icon}
            tone={tone}
            title={hub[name]}
            subtitle={counts && isNarrow ? countLabel : undefined}
            tag={
              counts &&
              !isNarrow && (
                <Tag tone={count ? 'primary' : 'neutral'} label={countLabel} />
              )
            }
            onPress={() => router.navigate(`/moderation/${name}`)}
          />
        );
      })}
    </RowGroup>
  );
}
