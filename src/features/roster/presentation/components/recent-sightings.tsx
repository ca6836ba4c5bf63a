import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactNode, useMemo, useState } from 'react';

import { Button } from '@/core/components/button';
import { Card } from '@/core/components/card';
import { EmptyState } from '@/core/components/empty-state';
import { Column, Divider } from '@/core/components/layout';
import { QueryFallback } from '@/core/components/query-fallback';
import { SectionHeader } from '@/core/components/section-header';
import { Skeleton, SkeletonBlock } from '@/core/components/skeleton';
import { SPACING } from '@/core/theme/tokens';
import { useSightingList } from '@/features/sightings/data/use-sighting-list';
import type { SightingListQuery } from '@/features/sightings/domain/list-query';
import type { Sighting } from '@/features/sightings/domain/sighting';
import { SightingMiniMap } from '@/features/sightings/presentation/components/sighting-mini-map';

import { strings } from '../../strings';
import { SightingPhotos } from './sighting-photos';
import { SightingStop } from './sighting-stop';

const MAP_HEIGHT = 160;
const INITIAL_STOP_COUNT = 4;
const STOP_COUNT_STEP = 10;

interface RecentSightingsProps {
  readonly query: SightingListQuery;
  /** True for one unit, whose sightings join up into a journey. */
  readonly isTrail?: boolean;
  readonly describeSighting: (sighting: Sighting) => string;
}

/** A map, a timeline and the photos of the sightings that match `query`. */
export function RecentSightings({
  query,
  isTrail,
  describeSighting,
}: RecentSightingsProps): ReactNode {
  const { list, sightings } = useSightingList(query);
  const [stopCount, setStopCount] = useState(INITIAL_STOP_COUNT);
  const stops = useMemo(
    () => sightings?.slice(0, stopCount) ?? [],
    [sightings, stopCount]
  );
  const loadedCount = sightings?.length ?? 0;

  function showEarlierStops(): void {
    const nextCount = stops.length + STOP_COUNT_STEP;
    setStopCount(nextCount);
    if (list.hasNextPage && nextCount > loadedCount) void list.fetchNextPage();
  }

  return (
    <>
      <Column gap="sm">
        <SectionHeader title={strings.sightings.title} />
        {!sightings && (
          <QueryFallback
            query={list}
            skeleton={
              <Skeleton>
                <SkeletonBlock height={2 * MAP_HEIGHT} radius="card" />
              </Skeleton>
            }
          />
        )}
        {sightings?.length === 0 && (
          <Card>
            <EmptyState
              icon={MapPin}
              title={strings.sightings.emptyTitle}
              message={strings.sightings.emptyMessage}
              action={{
                label: strings.logSighting,
                onPress: () => router.navigate('/log'),
              }}
            />
          </Card>
        )}
        {stops.length > 0 && (
          <Card>
            <SightingMiniMap
              sightings={stops}
              height={MAP_HEIGHT}
              isTrail={isTrail}
            />
            <Column paddingX="lg" style={{ paddingTop: SPACING.lg }}>
              {stops.map((sighting, index) => (
                <SightingStop
                  key={sighting.id}
                  sighting={sighting}
                  caption={describeSighting(sighting)}
                  origin={isTrail ? stops[index + 1] : undefined}
                  isLast={index === stops.length - 1}
                />
              ))}
            </Column>
            {(loadedCount > stops.length || list.hasNextPage) && (
              <>
                <Divider />
                <Button
                  label={strings.sightings.showMore}
                  variant="plain"
                  isCompact
                  isLoading={list.isFetchingNextPage}
                  onPress={showEarlierStops}
                />
              </>
            )}
          </Card>
        )}
      </Column>
      <SightingPhotos sightings={sightings ?? []} />
    </>
  );
}
