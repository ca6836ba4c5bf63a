import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/core/components/icon';
import { Column } from '@/core/components/layout';
import { useTheme } from '@/core/theme/theme';
import {
  getPhotoPath,
  RemotePhoto,
} from '@/features/photos/presentation/components/remote-photo';

interface ProgressivePhotoProps {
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
}: ProgressivePhotoProps): ReactNode {
  const { colors } = useTheme();
  const path = getPhotoPath(storageKey);
  const layerStyle = [
    StyleSheet.absoluteFill,
    { backgroundColor: colors.transparent },
  ];
  return (
    <Column align="center" justify="center" style={size}>
      <Icon icon={ImageIcon} size="xl" color="textSecondary" />
      <RemotePhoto path={path} isThumbnail style={layerStyle} />
      <RemotePhoto
        path={path}
        allowDownscaling={!isFullResolution}
        style={layerStyle}
      />
    </Column>
  );
}
