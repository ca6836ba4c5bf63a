import { once, union, without } from 'es-toolkit';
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
import { THEMES } from '@/core/theme/theme';
import { SPACING } from '@/core/theme/tokens';

import { strings } from '../../../strings';
import { DarkTheme } from '../dark-theme';
import { ProgressivePhoto } from '../progressive-photo';
import { ViewerControls } from './_viewer-controls';

const CLOSING_PULL_DISTANCE = 160;

type Photo = Schemas['Photo'];

interface PhotoViewerProps {
  readonly photos: Photo[];
  readonly initialIndex: number;
}

/**
 * The gallery reports a pull on every frame. It never reports the release when
 * motion is reduced, so the distance alone decides.
 */
function createPullHandler(): (pull: VerticalPullOptions) => void {
  const closeViewer = once(goBack);
  return ({ translateY }) => {
    'worklet';
    if (Math.abs(translateY) > CLOSING_PULL_DISTANCE) scheduleOnRN(closeViewer);
  };
}

/** Swipe between photos, pinch or double-tap to zoom, and pull to close. */
export function PhotoViewer({
  photos,
  initialIndex,
}: PhotoViewerProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const galleryRef = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(initialIndex);
  const [handlePull] = useState(createPullHandler);
  const [failedIndexes, setFailedIndexes] = useState<number[]>([]);
  const [retryCount, setRetryCount] = useState(0);

  const retryLoad = (): void => {
    setFailedIndexes([]);
    setRetryCount(retryCount + 1);
  };

  const renderPhoto = useCallback(
    (photo: Photo, photoIndex: number) => (
      <View
        accessible
        role="img"
        aria-label={strings.photoLabel(photoIndex + 1, photos.length)}
      >
        <ProgressivePhoto
          // A remount repeats the request.
          key={retryCount}
          storageKey={photo.storageKey}
          size={fitContainer(photo.width / photo.height, { width, height })}
          isFullResolution
          onLoad={() =>
            setFailedIndexes((indexes) => without(indexes, photoIndex))
          }
          onError={() =>
            setFailedIndexes((indexes) => union(indexes, [photoIndex]))
          }
        />
      </View>
    ),
    [width, height, photos.length, retryCount]
  );

  return (
    <DarkTheme>
      <View style={{ flex: 1, backgroundColor: THEMES.dark.colors.black }}>
        <Gallery
          ref={galleryRef}
          data={photos}
          initialIndex={initialIndex}
          gap={SPACING.lg}
          keyExtractor={(photo) => photo.storageKey}
          renderItem={renderPhoto}
          onIndexChange={setIndex}
          onVerticalPull={handlePull}
        />
        <ViewerControls
          index={index}
          photoCount={photos.length}
          hasLoadFailed={failedIndexes.includes(index)}
          onRetry={retryLoad}
          onIndexChange={(nextIndex) => {
            setIndex(nextIndex);
            galleryRef.current?.setIndex(nextIndex);
          }}
        />
      </View>
    </DarkTheme>
  );
}
