import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/core/components/empty-state';
import { ScrollScreen } from '@/core/components/screen/scroll-screen';

import { useOutboxItems } from '../../../data/use-outbox';
import { strings } from '../../../strings';
import { OutboxCard } from './_outbox-card';

export function OutboxScreen(): ReactNode {
  const items = useOutboxItems();
  const { title, offline, emptyTitle, emptyMessage, openMap } = strings.outbox;
  return (
    <ScrollScreen title={title} offlineMessage={offline}>
      {items.map((item) => (
        <OutboxCard key={item.draft.id} item={item} />
      ))}
      {items.length === 0 && (
        <EmptyState
          title={emptyTitle}
          message={emptyMessage}
          action={{ label: openMap, onPress: () => router.dismissTo('/') }}
        />
      )}
    </ScrollScreen>
  );
}
