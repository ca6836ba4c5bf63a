import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactNode, useMemo, useState } from 'react';

import { Button } from '@/core/components/button';
import { Card } from '@/core/components/card';
import { EmptyState } from '@/core/components/empty-state';
import { Column, Divider } from '@/core/components/layout';
import { useOverlays } from '@/core/components/overlays/use-overlays';
import { QueryFallback } from '@/core/components/query-fallback';
import { SectionHeader } from '@/core/components/section-header';
import { Skeleton, SkeletonBlock } from '@/core/components/skeleton';
import { SPACING } from '@/core/theme/tokens';
import { useSightingList } from '@/features/sightings/data/use-sighting-list';
import type { SightingListQuery } from '@/features/sightings/domain/list-query';
import type { Sighting } from '@/features/sightings/domain/sighting';
import {
  MINI_MAP_HEIGHT,
  SightingMiniMap,
} from '@/features/sightings/presentation/components/sighting-mini-map';

import { strings } from '../../strings';
import { SightingPhotos } from './sighting-photos';
import { SightingTimelineItem } from './sighting-timeline-item';

const INITIAL_VISIBLE_COUNT = 4;
const VISIBLE_COUNT_STEP = 10;

interface RecentSightingsProps {
  readonly query: SightingListQuery;
  /** True for one unit, whose sightings the map connects in order. */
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
  const { showApiError } = useOverlays();
  const [visibleCount, setVisibleCount] = useState(INITIAL_VISIBLE_COUNT);
  const visibleSightings = useMemo(
    () => sightings?.slice(0, visibleCount) ?? [],
    [sightings, visibleCount]
  );
  const loadedCount = sightings?.length ?? 0;
  const hasHiddenSightings = loadedCount > visibleSightings.length;

  const { locomotiveRailroadId: railroadId, locomotiveNumber: number } = query;
  const openLogForm = (): void =>
    router.navigate({ pathname: '/log', params: { railroadId, number } });
  const logAction =
    number && loadedCount > 0
      ? { label: strings.sightings.logUnit, onPress: openLogForm }
      : undefined;

  async function showEarlierSightings(): Promise<void> {
    const nextCount = visibleSightings.length + VISIBLE_COUNT_STEP;
    setVisibleCount(nextCount);
    if (!list.hasNextPage || nextCount <= loadedCount) return;
    const { error } = await list.fetchNextPage();
    if (error) showApiError(error);
  }

  return (
    <>
      {/* The action's touch target already pads the header above and below. */}
      <Column
        style={logAction ? { marginTop: -SPACING.sm } : { gap: SPACING.sm }}
      >
        <SectionHeader title={strings.sightings.title} action={logAction} />
        <Card>
          {!sightings && (
            <QueryFallback
              query={list}
              skeleton={
                <Skeleton>
                  <SkeletonBlock height={2 * MINI_MAP_HEIGHT} radius="card" />
                </Skeleton>
              }
            />
          )}
          {sightings?.length === 0 && (
            <EmptyState
              icon={MapPin}
              title={strings.sightings.emptyTitle}
              message={strings.sightings.emptyMessage}
              action={{
                label: strings.logSighting,
                onPress: openLogForm,
              }}
            />
          )}
          {visibleSightings.length > 0 && (
            <>
              <SightingMiniMap sightings={visibleSightings} isTrail={isTrail} />
              <Column paddingX="lg" style={{ paddingTop: SPACING.lg }}>
                {visibleSightings.map((sighting, index) => (
                  <SightingTimelineItem
                    key={sighting.id}
                    sighting={sighting}
                    caption={describeSighting(sighting)}
                    origin={isTrail ? visibleSightings[index + 1] : undefined}
                    isLast={index === visibleSightings.length - 1}
                  />
                ))}
              </Column>
              {(hasHiddenSightings || list.hasNextPage) && (
                <>
                  <Divider />
                  <Button
                    label={strings.sightings.showMore}
                    variant="plain"
                    isCompact
                    isLoading={list.isFetchingNextPage}
                    requiresNetwork={!hasHiddenSightings}
                    onPress={() => void showEarlierSightings()}
                  />
                </>
              )}
            </>
          )}
        </Card>
      </Column>
      <SightingPhotos sightings={sightings ?? []} />
    </>
  );
}
