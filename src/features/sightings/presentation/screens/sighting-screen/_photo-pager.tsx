import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { Row } from '@/core/components/layout';
import { Touchable } from '@/core/components/touchable';
import { useTheme } from '@/core/theme/theme';
import { RADII, SPACING } from '@/core/theme/tokens';
import { ProgressivePhoto } from '@/features/photos/presentation/components/progressive-photo';
import { strings as photoStrings } from '@/features/photos/strings';

import type { Sighting } from '../../../domain/sighting';
import type { PendingEdit } from '../../pending-edit';

const DOT_SIZE = 6;
const INACTIVE_DOT_OPACITY = 0.45;

interface PhotoPagerProps {
  readonly sighting: Sighting;
  readonly pendingPhotos: PendingEdit['photos'];
  readonly height: number;
}

export function PhotoPager({
  sighting,
  pendingPhotos,
  height,
}: PhotoPagerProps): ReactNode {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const [activeIndex, setActiveIndex] = useState(0);
  const { id, photos } = sighting;
  // The viewer shows published photos only, so a pending one does not open it.
  const pages =
    pendingPhotos?.map((photo, index) => (
      <View
        key={photo.key}
        accessible
        role="img"
        aria-label={photoStrings.photoLabel(index + 1, pendingPhotos.length)}
        style={{ width, height }}
      >
        {photo}
      </View>
    )) ??
    photos.map(({ storageKey }, index) => (
      <Touchable
        key={storageKey}
        aria-label={photoStrings.photoLabel(index + 1, photos.length)}
        onPress={() => router.push(`/sighting/${id}/photos?index=${index}`)}
      >
        <ProgressivePhoto storageKey={storageKey} size={{ width, height }} />
      </Touchable>
    ));
  return (
    <View style={{ height, backgroundColor: colors.field }}>
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setActiveIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
      >
        {pages}
      </ScrollView>
      {pages.length > 1 && (
        <Row
          gap="xs"
          paddingX="sm"
          paddingY="xs"
          style={[styles.dots, { backgroundColor: colors.scrim }]}
        >
          {pages.map(({ key }, index) => (
            <View
              key={key}
              style={[
                styles.dot,
                { backgroundColor: colors.white },
                index !== activeIndex && { opacity: INACTIVE_DOT_OPACITY },
              ]}
            />
          ))}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: {
    position: 'absolute',
    alignSelf: 'center',
    bottom: RADII.sheet + SPACING.sm,
    borderRadius: RADII.full,
    pointerEvents: 'none',
  },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: RADII.full },
});
