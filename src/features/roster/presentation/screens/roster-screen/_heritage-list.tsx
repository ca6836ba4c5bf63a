import type { ReactNode } from 'react';

import { useApiQuery } from '@/core/api/use-api-query';
import { QueryList } from '@/core/components/screen/query-list';
import { SectionState } from '@/core/components/section-state';
import { joinDetails } from '@/core/format/text';
import { useRefetchOnChanges } from '@/features/sightings/data/use-refetch-on-changes';
import { SightingAge } from '@/features/sightings/presentation/components/sighting-age';
import { useOpenLogForm } from '@/features/sightings/presentation/use-open-log-form';

import { strings } from '../../../strings';
import { BrowseHeader } from './_browse-header';
import { LocomotiveRow } from './_locomotive-row';

export function HeritageList(): ReactNode {
  const query = useApiQuery('listHeritageUnits', {});
  const openLogForm = useOpenLogForm();

  useRefetchOnChanges(
    query,
    ({ locomotives }) => locomotives.some((unit) => unit.isHeritage),
    query.data?.items.map((unit) => unit.lastSightingId)
  );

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
          status={<SightingAge observedAt={lastSeenAt} />}
        />
      )}
      skeletonLeading="thumbnail"
      Message={SectionState}
      empty={
        <SectionState
          {...strings.heritageEmpty}
          action={{ label: strings.logSighting, onPress: openLogForm }}
        />
      }
    />
  );
}
