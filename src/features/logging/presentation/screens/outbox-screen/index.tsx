import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/core/components/empty-state';
import { ScrollScreen } from '@/core/components/screen/scroll-screen';
import { SignInGuard } from '@/features/auth/presentation/components/sign-in-guard';

import { useOutboxItems } from '../../../data/use-outbox';
import { strings } from '../../../strings';
import { OutboxCard } from './_outbox-card';

function Outbox(): ReactNode {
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

export function OutboxScreen(): ReactNode {
  const { title, guestMessage } = strings.outbox;
  return (
    <SignInGuard title={title} message={guestMessage} allowsSuspended>
      <Outbox />
    </SignInGuard>
  );
}
