import { type ReactNode, useState } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineBanner } from '@/core/components/banner';
import { Card } from '@/core/components/card';
import { Column } from '@/core/components/layout';
import { useRefreshControl } from '@/core/components/screen/use-refresh-control';
import { useIsNarrowLayout } from '@/core/hooks/use-is-narrow-layout';
import { useTheme } from '@/core/theme/theme';
import { RADII, SPACING } from '@/core/theme/tokens';
import { useRailroad } from '@/features/railroads/data/use-railroads';

import type { Sighting } from '../../../domain/sighting';
import { SightingMiniMap } from '../../components/sighting-mini-map';
import { formatSightingTitle } from '../../formatters';
import type { PendingEdit } from '../../pending-edit';
import { AuthorCard } from './_author-card';
import { Heading } from './_heading';
import { IllustrationHero } from './_illustration-hero';
import { LocomotiveList } from './_locomotive-list';
import { PhotoPager } from './_photo-pager';
import { TOP_BAR_HEIGHT, TopBar } from './_top-bar';
import { TrainDetails } from './_train-details';

/** The hero's height between the top bar and the content, per point of width. */
const HERO_RATIOS = { photo: 0.48, illustration: 0.3 };

interface SightingPageProps {
  readonly sighting: Sighting;
  readonly pendingEdit: PendingEdit | undefined;
  readonly actions: ReactNode;
  readonly onRefresh: () => Promise<unknown>;
}

export function SightingPage({
  sighting,
  pendingEdit,
  actions,
  onRefresh,
}: SightingPageProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const isNarrow = useIsNarrowLayout();
  const [isHeroCovered, setIsHeroCovered] = useState(false);
  const railroad = useRailroad(sighting.railroadId);

  const title = formatSightingTitle(sighting, railroad?.reportingMark);
  const shortTitle = formatSightingTitle(
    { symbol: sighting.symbol, direction: 'unknown' },
    railroad?.reportingMark
  );
  const hasPhotos = (pendingEdit?.photos ?? sighting.photos).length > 0;
  const exposedHeight =
    width * HERO_RATIOS[hasPhotos ? 'photo' : 'illustration'];
  const heroHeight = insets.top + TOP_BAR_HEIGHT + exposedHeight + RADII.sheet;
  return (
    <Column isFlexible style={{ backgroundColor: colors.background }}>
      <TopBar
        title={isNarrow ? shortTitle : title}
        isOpaque={isHeroCovered}
        isOverPhoto={hasPhotos}
        actions={actions}
      />
      <ScrollView
        refreshControl={useRefreshControl(onRefresh, insets.top)}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setIsHeroCovered(nativeEvent.contentOffset.y > exposedHeight)
        }
      >
        {hasPhotos ? (
          <PhotoPager
            sighting={sighting}
            pendingPhotos={pendingEdit?.photos}
            height={heroHeight}
          />
        ) : (
          <IllustrationHero sighting={sighting} height={heroHeight} />
        )}
        <Column
          gap="md"
          padding="lg"
          style={{
            marginTop: -RADII.sheet,
            paddingBottom: insets.bottom + SPACING.lg,
            borderTopLeftRadius: RADII.sheet,
            borderTopRightRadius: RADII.sheet,
            backgroundColor: colors.background,
          }}
        >
          <OfflineBanner />
          {pendingEdit?.banner}
          <Heading sighting={sighting} title={title} />
          <LocomotiveList locomotives={sighting.locomotives} />
          <AuthorCard sighting={sighting} />
          <Card>
            <SightingMiniMap sightings={[sighting]} />
          </Card>
          <TrainDetails
            sighting={sighting}
            hasPendingEdit={pendingEdit?.sighting !== undefined}
          />
        </Column>
      </ScrollView>
    </Column>
  );
}
