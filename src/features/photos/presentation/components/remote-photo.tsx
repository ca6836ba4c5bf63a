import { Image, type ImageProps } from 'expo-image';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { getAuthorizationHeaders } from '@/core/api/api-client';
import { useIsOnline } from '@/core/connectivity/connectivity-store';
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
  /** Fills the parent, whose content shows until the photo has loaded. */
  readonly isOverlay?: boolean;
}

/** A photo from our server, requested as the viewer and cached on disk. */
export function RemotePhoto({
  path,
  isThumbnail,
  isOverlay,
  style,
  onError,
  ...props
}: RemotePhotoProps): ReactNode {
  const { colors } = useTheme();
  const token = useSession().session?.token;
  const uri = `${useServices().apiUrl}${path}${isThumbnail ? '?size=thumbnail' : ''}`;
  const source = useMemo(
    () => ({ uri, cacheKey: uri, headers: getAuthorizationHeaders(token) }),
    [uri, token]
  );
  const isOnline = useIsOnline();
  const [failedUri, setFailedUri] = useState<string>();
  return (
    <Image
      // expo-image never repeats a failed request, so a reconnection remounts it.
      key={failedUri === uri && !isOnline ? 'failed' : 'active'}
      onError={(event) => {
        setFailedUri(uri);
        onError?.(event);
      }}
      source={source}
      recyclingKey={uri}
      cachePolicy="memory-disk"
      transition={DURATIONS_MS.short}
      // On iOS, expo-image ignores the label of an image that is not accessible.
      accessible={Boolean(props.accessibilityLabel)}
      accessibilityLabel=""
      {...props}
      style={[
        isOverlay ? StyleSheet.absoluteFill : { backgroundColor: colors.field },
        style,
      ]}
    />
  );
}
