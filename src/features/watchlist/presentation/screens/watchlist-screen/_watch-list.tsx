import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { useApiQuery } from '@/core/api/use-api-query';
import { EmptyState } from '@/core/components/empty-state';
import { IconButton } from '@/core/components/icon-button';
import { ListScreen } from '@/core/components/screen/list-screen';
import { Text } from '@/core/components/text';
import { useIsNarrowLayout } from '@/core/hooks/use-is-narrow-layout';
import { PushPermissionBanner } from '@/features/alerts/presentation/components/push-permission-banner';
import { getLocomotiveKey } from '@/features/railroads/domain/locomotive-identity';
import { useRefetchOnChanges } from '@/features/sightings/data/use-refetch-on-changes';

import { includesUnit } from '../../../domain/watch';
import { strings } from '../../../strings';
import { WatchRow } from './_watch-row';

function openRoster(): void {
  router.dismissTo('/roster');
}

export function WatchList(): ReactNode {
  const query = useApiQuery('listWatches', {}, { staleTime: 0 });
  const watches = query.data?.items;
  const isNarrow = useIsNarrowLayout();

  useRefetchOnChanges(
    query,
    ({ locomotives }) =>
      locomotives.some((unit) => includesUnit(watches ?? [], unit)),
    watches?.flatMap((watch) => watch.lastSighting?.id ?? [])
  );

  return (
    <ListScreen
      title={strings.title}
      actions={
        <IconButton
          icon={Plus}
          accessibilityLabel={strings.addUnit}
          onPress={openRoster}
        />
      }
      header={
        (query.isLoading || Boolean(watches?.length)) && (
          <>
            <Text variant="callout" color="textSecondary">
              {strings.intro}
            </Text>
            <PushPermissionBanner />
          </>
        )
      }
      query={query}
      items={watches}
      getKey={getLocomotiveKey}
      renderItem={(watch) => <WatchRow watch={watch} />}
      skeletonLeading={isNarrow ? 'none' : 'thumbnail'}
      empty={
        <EmptyState
          {...strings.empty}
          action={{ label: strings.findUnit, onPress: openRoster }}
        />
      }
    />
  );
}
