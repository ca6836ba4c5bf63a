import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { LIMITS } from '@/core/api/generated/limits';
import { useApiList } from '@/core/api/use-api-list';
import { CardListSkeleton } from '@/core/components/card-list-skeleton';
import { EmptyState } from '@/core/components/empty-state';
import { ListScreen } from '@/core/components/screen/list-screen';
import { ModeratorGuard } from '@/features/auth/presentation/components/moderator-guard';

import { strings } from '../../../strings';
import { QueuedProposalCard } from './_queued-proposal-card';

function EditQueue(): ReactNode {
  const query = useApiList('listQueuedProposals', {}, { staleTime: 0 });
  return (
    <ListScreen
      title={strings.queue.title}
      query={query}
      items={query.data}
      getKey={({ id }) => id}
      // The key keeps a recycled card from inheriting a pending decision.
      renderItem={(proposal) => (
        <QueuedProposalCard key={proposal.id} proposal={proposal} />
      )}
      separator="gap"
      skeleton={<CardListSkeleton heading="chip" />}
      empty={
        <EmptyState
          title={strings.queue.emptyTitle}
          message={strings.queue.emptyMessage(LIMITS.proposals.queueScore)}
          action={{
            label: strings.queue.seeOpenEdits,
            onPress: () => router.push('/edits'),
          }}
        />
      }
    />
  );
}

export function EditQueueScreen(): ReactNode {
  return (
    <ModeratorGuard title={strings.queue.title}>
      <EditQueue />
    </ModeratorGuard>
  );
}
