import { uniqWith } from 'es-toolkit';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useApiQuery } from '@/core/api/use-api-query';
import { getDistanceMi } from '@/core/geography/position';
import { useNow } from '@/core/hooks/use-now';
import { useTheme } from '@/core/theme/theme';
import { SIZES } from '@/core/theme/tokens';
import { useDeletedSightingIds } from '@/features/sightings/data/deleted-sightings';
import { createSightingMarker } from '@/features/sightings/presentation/sighting-marker';
import { TrackMap } from '@/features/tracks/presentation/components/track-map';

/** The rail hub around Chicago, and the part of it that every phone shows. */
const CAMERA = { center: { lat: 40.9, lng: -87.6 }, zoom: 5.2 };
const PIN_BOUNDS = { west: -92, south: 39.8, east: -83, north: 42.2 };
const MIN_PIN_DISTANCE_MI = 130;
/** Below the safe area. Keeps the app icon clear of the close button. */
const MIN_HEIGHT = 130;
/** The map's attribution must stay visible, so it sits above the fade. */
const PADDING = { top: SIZES.touchTarget, bottom: SIZES.thumbnail };

/** The live map with a few of the newest sightings, fading into the page. */
export function MapBackdrop(): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const now = useNow();
  const deletedIds = useDeletedSightingIds();
  const { data } = useApiQuery('listSightings', {
    query: { ...PIN_BOUNDS, windowHours: 24 },
  });
  const sightings = uniqWith(
    data?.items.filter(({ id }) => !deletedIds.has(id)) ?? [],
    (first, second) => getDistanceMi(first, second) < MIN_PIN_DISTANCE_MI
  );

  return (
    <View
      aria-hidden
      style={{
        flexGrow: 1,
        minHeight: insets.top + MIN_HEIGHT,
        pointerEvents: 'none',
      }}
    >
      <View style={StyleSheet.absoluteFill}>
        <TrackMap
          initialCamera={CAMERA}
          isInteractive={false}
          padding={PADDING}
          markers={sightings.map((sighting, index) =>
            createSightingMarker(sighting, now, { hasHalo: index === 0 })
          )}
        />
      </View>
      <LinearGradient
        colors={[`${colors.background}00`, colors.background]}
        style={{
          position: 'absolute',
          left: 0,
          right: 0,
          bottom: 0,
          height: PADDING.bottom,
        }}
      />
    </View>
  );
}
