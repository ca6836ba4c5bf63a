import type { ImageProps } from 'expo-image';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';

import { Icon } from '@/core/components/icon';
import { Column } from '@/core/components/layout';

import { getPhotoPath, RemotePhoto } from './remote-photo';

/** `onLoad` and `onError` report the full photo, not the thumbnail. */
interface ProgressivePhotoProps extends Pick<ImageProps, 'onLoad' | 'onError'> {
  readonly storageKey: string;
  readonly size: { readonly width: number; readonly height: number };
  /** Keeps every pixel in memory, for zooming. */
  readonly isFullResolution?: boolean;
}

/** Shows the thumbnail, which a list has cached, until the full photo loads. */
export function ProgressivePhoto({
  storageKey,
  size,
  isFullResolution,
  onLoad,
  onError,
}: ProgressivePhotoProps): ReactNode {
  const path = getPhotoPath(storageKey);

  return (
    <Column align="center" justify="center" style={size}>
      <Icon icon={ImageIcon} size="xl" color="textSecondary" />
      <RemotePhoto path={path} isThumbnail isOverlay />
      <RemotePhoto
        path={path}
        allowDownscaling={!isFullResolution}
        isOverlay
        onLoad={onLoad}
        onError={onError}
      />
    </Column>
  );
}
