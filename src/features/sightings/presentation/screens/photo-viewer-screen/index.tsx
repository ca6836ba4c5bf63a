import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Column } from '@/core/components/layout';
import { Skeleton, SkeletonBlock } from '@/core/components/skeleton';
import { DismissTo } from '@/core/navigation/dismiss-to';
import { DarkTheme } from '@/features/photos/presentation/components/dark-theme';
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
      <DarkTheme>
        <SightingFallback
          {...result}
          kind="modal"
          skeleton={<PhotoSkeleton />}
        />
      </DarkTheme>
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
