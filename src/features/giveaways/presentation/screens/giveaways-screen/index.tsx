import type { ReactNode } from 'react';

import { useApiList } from '@/core/api/use-api-list';
import { CardListSkeleton } from '@/core/components/card-list-skeleton';
import { EmptyState } from '@/core/components/empty-state';
import { Column } from '@/core/components/layout';
import { ListScreen } from '@/core/components/screen/list-screen';
import { SectionHeader } from '@/core/components/section-header';
import { useNow } from '@/core/hooks/use-now';
import { SPACING } from '@/core/theme/tokens';
import { useOpenLogForm } from '@/features/sightings/presentation/use-open-log-form';

import {
  advancePhases,
  isFinished,
  sortGiveaways,
} from '../../../domain/giveaway';
import { strings } from '../../../strings';
import { GiveawayCard } from '../../components/giveaway-card';
import { EntryPanel } from './_entry-panel';
import { OfficialRules } from './_official-rules';
import { ResultPanel } from './_result-panel';

export function GiveawaysScreen(): ReactNode {
  // Eligibility changes with each sighting that the viewer logs.
  const query = useApiList('listGiveaways', {}, { refetchOnMount: 'always' });
  const openLogForm = useOpenLogForm();
  const now = useNow();
  const giveaways = query.data && sortGiveaways(advancePhases(query.data, now));
  const firstFinished = giveaways?.find(isFinished);

  return (
    <ListScreen
      title={strings.title}
      query={query}
      items={giveaways}
      getKey={(giveaway) => giveaway.id}
      separator="gap"
      skeleton={<CardListSkeleton />}
      empty={
        <EmptyState
          title={strings.emptyTitle}
          message={strings.emptyMessage}
          action={{ label: strings.logSighting, onPress: openLogForm }}
        />
      }
      renderItem={(giveaway) => (
        <Column key={giveaway.id} gap="md">
          {giveaway === firstFinished && (
            <Column style={{ paddingTop: SPACING.md }}>
              <SectionHeader title={strings.pastTitle} />
            </Column>
          )}
          <GiveawayCard giveaway={giveaway}>
            {isFinished(giveaway) ? (
              <ResultPanel giveaway={giveaway} />
            ) : (
              <EntryPanel giveaway={giveaway} />
            )}
            <OfficialRules giveaway={giveaway} />
          </GiveawayCard>
        </Column>
      )}
    />
  );
}
