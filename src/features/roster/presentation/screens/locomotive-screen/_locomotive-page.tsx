import type { ReactNode } from 'react';

import { useApiCache } from '@/core/api/use-api-cache';
import { useApiQuery } from '@/core/api/use-api-query';
import { Column, Row } from '@/core/components/layout';
import { QueryFallback } from '@/core/components/query-fallback';
import { LargeTitle } from '@/core/components/screen/large-title';
import { ScrollScreen } from '@/core/components/screen/scroll-screen';
import { Text } from '@/core/components/text';
import { joinDetails } from '@/core/format/text';
import { useSuggestEdit } from '@/features/proposals/presentation/hooks/use-suggest-edit';
import {
  formatLocomotive,
  type Railroad,
} from '@/features/railroads/domain/railroad';
import { HeritageTag } from '@/features/railroads/presentation/components/heritage-tag';
import { LocomotiveIllustration } from '@/features/railroads/presentation/components/locomotive-illustration';
import { WatchButton } from '@/features/watchlist/presentation/components/watch-button';

import { strings } from '../../../strings';
import { EntrySkeleton } from '../../components/entry-skeleton';
import { RecentSightings } from '../../components/recent-sightings';
import { SuggestCorrection } from '../../components/suggest-correction';
import { describeUnitRole } from '../../formatters';
import { LocomotiveFacts } from './_locomotive-facts';

interface LocomotivePageProps {
  readonly railroad: Railroad;
  readonly number: string;
}

export function LocomotivePage({
  railroad,
  number,
}: LocomotivePageProps): ReactNode {
  const unit = { railroadId: railroad.id, number };
  const query = useApiQuery('getLocomotive', { path: unit }, { staleTime: 0 });
  const cache = useApiCache();
  const suggestEdit = useSuggestEdit();
  const { data: detail } = query;
  const seenCount = detail?.viewerSightingCount ?? 0;
  const title = formatLocomotive(railroad, number);

  function openSuggestionForm(): void {
    suggestEdit({
      targetType: 'locomotive',
      targetId: detail?.entry?.id,
      railroadId: railroad.id,
      entryKey: number,
    });
  }

  return (
    <ScrollScreen
      title={title}
      hidesLargeTitle={detail !== undefined || query.isFetching}
      actions={<WatchButton {...unit} />}
      onRefresh={() => cache.invalidate(['getLocomotive', 'listSightings'])}
    >
      {detail ? (
        <>
          <Column paddingX="lg">
            <LocomotiveIllustration
              railroadId={railroad.id}
              model={detail.entry?.model}
            />
          </Column>
          <Column>
            <Row gap="sm" isWrapping>
              <LargeTitle>{title}</LargeTitle>
              {detail.entry?.isHeritage && <HeritageTag />}
            </Row>
            <Text variant="callout" color="textSecondary">
              {joinDetails([
                railroad.name,
                seenCount > 0 && strings.locomotive.seenCount(seenCount),
              ])}
            </Text>
          </Column>
          <LocomotiveFacts
            entry={detail.entry}
            onSuggestNew={openSuggestionForm}
          />
          <RecentSightings
            query={{
              locomotiveRailroadId: railroad.id,
              locomotiveNumber: number,
            }}
            isTrail
            describeSighting={(sighting) => describeUnitRole(sighting, unit)}
          />
          {detail.entry && <SuggestCorrection onPress={openSuggestionForm} />}
        </>
      ) : (
        <QueryFallback
          query={query}
          skeleton={<EntrySkeleton hasIllustration />}
        />
      )}
    </ScrollScreen>
  );
}
