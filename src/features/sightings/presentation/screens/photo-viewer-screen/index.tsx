import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Column } from '@/core/components/layout';
import { LightStatusBar } from '@/core/components/light-status-bar';
import { Skeleton, SkeletonBlock } from '@/core/components/skeleton';
import { DismissTo } from '@/core/navigation/dismiss-to';
import { ThemeContext, THEMES } from '@/core/theme/theme';
import { PhotoViewer } from '@/features/photos/presentation/components/photo-viewer';

import { useSighting } from '../../../data/use-sighting';
import { SightingFallback } from '../../components/sighting-fallback';

const PHOTO_SKELETON_HEIGHT = 240;

function PhotoSkeleton(): ReactNode {
  return (
    <Column isFlexible justify="center">
      <Skeleton>
        <SkeletonBlock height={PHOTO_SKELETON_HEIGHT} radius="card" />
      </Skeleton>
    </Column>
  );
}

export function PhotoViewerScreen(): ReactNode {
  const { id, index } = useLocalSearchParams<{ id: string; index?: string }>();
  const result = useSighting(id);
  const photos = result.query.data?.photos;
  if (!photos || result.unavailability) {
    return (
      <ThemeContext value={THEMES.dark}>
        <LightStatusBar />
        <SightingFallback
          {...result}
          kind="modal"
          skeleton={<PhotoSkeleton />}
        />
      </ThemeContext>
    );
  }
  if (photos.length === 0) return <DismissTo href={`/sighting/${id}`} />;

  const requestedIndex = Number(index);
  return (
    <PhotoViewer
      key={photos.length}
      photos={photos}
      initialIndex={photos[requestedIndex] ? requestedIndex : 0}
    />
  );
}
