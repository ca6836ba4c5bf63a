import { Image, type ImageProps } from 'expo-image';
import { type ReactNode, useMemo } from 'react';

import { getAuthorizationHeaders } from '@/core/api/api-client';
import { useServices } from '@/core/services/services-context';
import { useSession } from '@/core/session/session-context';
import { useTheme } from '@/core/theme/theme';
import { DURATIONS_MS } from '@/core/theme/tokens';

export function getPhotoPath(storageKey: string): string {
  return `/photos/${storageKey}`;
}

interface RemotePhotoProps extends Omit<ImageProps, 'source'> {
  /** From {@link getPhotoPath}, or a user's `avatarUrl`. */
  readonly path: string;
  readonly isThumbnail?: boolean;
}

/** A photo from our server, requested as the viewer and cached on disk. */
export function RemotePhoto({
  path,
  isThumbnail,
  style,
  ...props
}: RemotePhotoProps): ReactNode {
  const { colors } = useTheme();
  const token = useSession().session?.token;
  const uri = `${useServices().apiUrl}${path}${isThumbnail ? '?size=thumbnail' : ''}`;
  const source = useMemo(
    () => ({ uri, cacheKey: uri, headers: getAuthorizationHeaders(token) }),
    [uri, token]
  );
  return (
    <Image
      source={source}
      recyclingKey={uri}
      cachePolicy="memory-disk"
      transition={DURATIONS_MS.short}
      accessibilityLabel=""
      {...props}
      style={[{ backgroundColor: colors.field }, style]}
    />
  );
}
