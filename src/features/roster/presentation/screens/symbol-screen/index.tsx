import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useApiCache } from '@/core/api/use-api-cache';
import { useApiQuery } from '@/core/api/use-api-query';
import { Column } from '@/core/components/layout';
import { QueryFallback } from '@/core/components/query-fallback';
import { LargeTitle } from '@/core/components/screen/large-title';
import { ScrollScreen } from '@/core/components/screen/scroll-screen';
import { Text } from '@/core/components/text';
import { joinDetails } from '@/core/format/text';
import { useSuggestEdit } from '@/features/proposals/presentation/hooks/use-suggest-edit';
import { useRailroad } from '@/features/railroads/data/use-railroads';
import { formatLocomotive } from '@/features/railroads/domain/railroad';

import { EntrySkeleton } from '../../components/entry-skeleton';
import { RecentSightings } from '../../components/recent-sightings';
import { SuggestCorrection } from '../../components/suggest-correction';
import { describeLeader } from '../../formatters';
import { SymbolFacts } from './_symbol-facts';

const FACTS_SKELETON_HEIGHT = 194;

export function SymbolScreen(): ReactNode {
  const id = Number(useLocalSearchParams<{ id: string }>().id);
  const query = useApiQuery(
    'getTrainSymbol',
    { path: { id } },
    { staleTime: 0 }
  );
  const { data: symbol } = query;
  const railroad = useRailroad(symbol?.railroadId);
  const cache = useApiCache();
  const suggestEdit = useSuggestEdit();
  const title = symbol && formatLocomotive(railroad, symbol.code);
  return (
    <ScrollScreen
      title={title}
      hidesLargeTitle
      onRefresh={() => cache.invalidate(['getTrainSymbol', 'listSightings'])}
    >
      {symbol ? (
        <>
          <Column>
            <LargeTitle>{title}</LargeTitle>
            <Text variant="callout" color="textSecondary">
              {joinDetails([symbol.name, railroad?.name])}
            </Text>
          </Column>
          <SymbolFacts symbol={symbol} />
          <RecentSightings
            query={{ trainSymbolId: id }}
            describeSighting={describeLeader}
          />
          <SuggestCorrection
            onPress={() =>
              suggestEdit({
                targetType: 'symbol',
                targetId: id,
                railroadId: symbol.railroadId,
                entryKey: symbol.code,
              })
            }
          />
        </>
      ) : (
        <QueryFallback
          query={query}
          skeleton={<EntrySkeleton factsHeight={FACTS_SKELETON_HEIGHT} />}
        />
      )}
    </ScrollScreen>
  );
}
