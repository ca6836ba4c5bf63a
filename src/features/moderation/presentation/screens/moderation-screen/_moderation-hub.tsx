import { useIsFocused } from 'expo-router';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';

import { useApiList } from '@/core/api/use-api-list';
import { ListScreen } from '@/core/components/screen/list-screen';
import { SectionHeader } from '@/core/components/section-header';
import { SectionState } from '@/core/components/section-state';

import { useModerationCounts } from '../../../data/use-moderation-counts';
import { strings } from '../../../strings';
import { ModerationLogRow } from './_moderation-log-row';
import { ModerationQueues } from './_moderation-queues';

export function ModerationHub(): ReactNode {
  const counts = useModerationCounts();
  const isFocused = useIsFocused();
  const log = useApiList(
    'listModerationLog',
    {},
    { enabled: isFocused, staleTime: 0 }
  );
  return (
    <ListScreen
      title={strings.hub.title}
      header={
        <>
          <ModerationQueues counts={counts.data} />
          <SectionHeader title={strings.hub.activity} />
        </>
      }
      query={log}
      items={log.data}
      getKey={(entry) => entry.id}
      renderItem={(entry) => <ModerationLogRow entry={entry} />}
      skeletonLeading="icon"
      empty={<SectionState icon={ScrollText} {...strings.hub.empty} />}
      Message={SectionState}
      onRefresh={counts.refetch}
    />
  );
}
