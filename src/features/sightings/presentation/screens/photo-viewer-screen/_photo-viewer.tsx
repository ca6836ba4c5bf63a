import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useCallback, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { scheduleOnRN } from 'react-native-worklets';
import {
  fitContainer,
  Gallery,
  type GalleryRefType,
  type VerticalPullOptions,
} from 'react-native-zoom-toolkit';

import type { Schemas } from '@/core/api/types';
import { goBack } from '@/core/navigation/go-back';
import { ThemeContext, THEMES } from '@/core/theme/theme';
import { SPACING } from '@/core/theme/tokens';

import { ProgressivePhoto } from '../../components/progressive-photo';
import { ViewerControls } from './_viewer-controls';

const CLOSING_PULL_DISTANCE = 120;

type Photo = Schemas['Photo'];

interface PhotoViewerProps {
  readonly photos: Photo[];
  readonly initialIndex: number;
}

function closeAfterPull({ released, translateY }: VerticalPullOptions): void {
  'worklet';
  if (released && Math.abs(translateY) > CLOSING_PULL_DISTANCE) {
    scheduleOnRN(goBack);
  }
}

/** Swipe between photos, pinch or double-tap to zoom, and pull to close. */
export function PhotoViewer({
  photos,
  initialIndex,
}: PhotoViewerProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const galleryRef = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(initialIndex);

  const renderPhoto = useCallback(
    (photo: Photo) => (
      <ProgressivePhoto
        storageKey={photo.storageKey}
        size={fitContainer(photo.width / photo.height, { width, height })}
        isFullResolution
      />
    ),
    [width, height]
  );

  return (
    <ThemeContext value={THEMES.dark}>
      <StatusBar style="light" />
      <View style={{ flex: 1, backgroundColor: THEMES.dark.colors.black }}>
        <Gallery
          ref={galleryRef}
          data={photos}
          initialIndex={initialIndex}
          gap={SPACING.lg}
          keyExtractor={(photo) => photo.storageKey}
          renderItem={renderPhoto}
          onIndexChange={setIndex}
          onVerticalPull={closeAfterPull}
        />
        <ViewerControls
          index={index}
          photoCount={photos.length}
          onIndexChange={(nextIndex) => {
            setIndex(nextIndex);
            galleryRef.current?.setIndex(nextIndex);
          }}
        />
      </View>
    </ThemeContext>
  );
}
