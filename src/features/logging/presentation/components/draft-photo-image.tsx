import { Image } from 'expo-image';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '@/core/services/services-context';
import {
  getPhotoPath,
  RemotePhoto,
} from '@/features/photos/presentation/components/remote-photo';

import type { DraftPhoto } from '../../domain/draft';

/** Covers its parent once loaded, from the phone's file or else from the server. */
export function DraftPhotoImage({
  fileName,
  storageKey,
}: DraftPhoto): ReactNode {
  const { files } = useServices();
  const [uri, setUri] = useState<string | null>(null);

  useEffect(() => {
    if (fileName) void files.getUri(fileName).then(setUri);
  }, [files, fileName]);

  if (storageKey && !fileName) {
    return (
      <RemotePhoto path={getPhotoPath(storageKey)} isThumbnail isOverlay />
    );
  }
  return (
    uri && (
      <Image
        source={{ uri }}
        accessibilityLabel=""
        style={StyleSheet.absoluteFill}
      />
    )
  );
}
