import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/core/components/empty-state';
import { QueryFallback } from '@/core/components/query-fallback';
import { ScrollScreen } from '@/core/components/screen/scroll-screen';
import { useRailroadsQuery } from '@/features/railroads/data/use-railroads';
import { findRailroad } from '@/features/railroads/domain/railroad';

import { strings } from '../../../strings';
import { EntrySkeleton } from '../../components/entry-skeleton';
import { LocomotivePage } from './_locomotive-page';

export function LocomotiveScreen(): ReactNode {
  const { mark, number } = useLocalSearchParams<{
    mark: string;
    number: string;
  }>();
  const query = useRailroadsQuery();
  const railroad = findRailroad(query.data?.items ?? [], mark);
  if (railroad) {
    return <LocomotivePage railroad={railroad} number={number.toUpperCase()} />;
  }
  return (
    <ScrollScreen>
      {query.data ? (
        <EmptyState
          isAnnounced
          title={strings.locomotive.unknownRailroad(mark.toUpperCase())}
          action={{
            label: strings.locomotive.searchRoster,
            onPress: () => router.dismissTo('/roster'),
          }}
        />
      ) : (
        <QueryFallback
          query={query}
          skeleton={<EntrySkeleton hasIllustration />}
        />
      )}
    </ScrollScreen>
  );
}
