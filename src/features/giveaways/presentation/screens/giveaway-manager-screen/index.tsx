import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { useApiList } from '@/core/api/use-api-list';
import { CardListSkeleton } from '@/core/components/card-list-skeleton';
import { EmptyState } from '@/core/components/empty-state';
import { IconButton } from '@/core/components/icon-button';
import { ListScreen } from '@/core/components/screen/list-screen';
import { useNow } from '@/core/hooks/use-now';
import { ModeratorGuard } from '@/features/auth/presentation/components/moderator-guard';

import { advancePhases, sortManagedGiveaways } from '../../../domain/giveaway';
import { strings } from '../../../strings';
import { ManagedGiveawayCard } from './_managed-giveaway-card';

function openNewGiveaway(): void {
  router.push('/moderation/giveaways/new');
}

function GiveawayManager(): ReactNode {
  const now = useNow();
  const query = useApiList(
    'listManagedGiveaways',
    {},
    { refetchOnMount: 'always' }
  );
  return (
    <ListScreen
      title={strings.manager.title}
      actions={
        <IconButton
          icon={Plus}
          accessibilityLabel={strings.manager.create}
          onPress={openNewGiveaway}
        />
      }
      query={query}
      items={query.data && sortManagedGiveaways(advancePhases(query.data, now))}
      getKey={(giveaway) => giveaway.id}
      separator="gap"
      skeleton={<CardListSkeleton />}
      empty={
        <EmptyState
          title={strings.manager.emptyTitle}
          message={strings.manager.emptyMessage}
          action={{ label: strings.manager.create, onPress: openNewGiveaway }}
        />
      }
      renderItem={(giveaway) => (
        <ManagedGiveawayCard key={giveaway.id} giveaway={giveaway} />
      )}
    />
  );
}

export function GiveawayManagerScreen(): ReactNode {
  return (
    <ModeratorGuard title={strings.manager.title}>
      <GiveawayManager />
    </ModeratorGuard>
  );
}
