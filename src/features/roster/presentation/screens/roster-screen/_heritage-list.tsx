import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useApiQuery } from '@/core/api/use-api-query';
import { EmptyState } from '@/core/components/empty-state';
import { Row } from '@/core/components/layout';
import { QueryList } from '@/core/components/screen/query-list';
import { Text } from '@/core/components/text';
import { joinDetails } from '@/core/format/text';
import { formatAge } from '@/core/format/time';
import { useNow } from '@/core/hooks/use-now';
import { useSightingChanges } from '@/features/sightings/data/sighting-changes';
import { getAgeBand } from '@/features/sightings/domain/age';
import { isPublished } from '@/features/sightings/domain/sighting';
import { AgeDot } from '@/features/sightings/presentation/components/age-dot';
import { SightingRowsSkeleton } from '@/features/sightings/presentation/components/sighting-row';

import { strings } from '../../../strings';
import { BrowseHeader } from './_browse-header';
import { LocomotiveRow } from './_locomotive-row';

export function HeritageList(): ReactNode {
  const query = useApiQuery('listHeritageUnits', {});
  const now = useNow();

  useSightingChanges((changes) => {
    const mayAffectList = changes.some(
      (change) =>
        !isPublished(change) ||
        change.locomotives.some((unit) => unit.isHeritage)
    );
    if (mayAffectList) void query.refetch({ cancelRefetch: false });
  });

  return (
    <QueryList
      query={query}
      items={query.data?.items}
      header={<BrowseHeader title={strings.heritageTitle} />}
      getKey={({ locomotive }) => String(locomotive.id)}
      renderItem={({ locomotive, lastSeenAt, lastLocality }) => (
        <LocomotiveRow
          locomotive={locomotive}
          caption={joinDetails([lastLocality, locomotive.model])}
          status={
            <Row gap="xs">
              <AgeDot ageBand={getAgeBand(lastSeenAt, now)} />
              <Text variant="captionStrong">{formatAge(lastSeenAt, now)}</Text>
            </Row>
          }
        />
      )}
      skeleton={<SightingRowsSkeleton />}
      empty={
        <EmptyState
          {...strings.heritageEmpty}
          action={{
            label: strings.logSighting,
            onPress: () => router.navigate('/log'),
          }}
        />
      }
    />
  );
}
