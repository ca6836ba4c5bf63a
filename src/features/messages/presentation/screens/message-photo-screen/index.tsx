import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { ResumableZoom } from 'react-native-zoom-toolkit';

import { Column } from '@/core/components/layout';
import { Screen } from '@/core/components/screen/screen';
import { useTheme } from '@/core/theme/theme';
import {
  getPhotoPath,
  RemotePhoto,
} from '@/features/photos/presentation/components/remote-photo';

import { strings } from '../../../strings';

export function MessagePhotoScreen(): ReactNode {
  const { colors } = useTheme();
  const { storageKey } = useLocalSearchParams<{ storageKey: string }>();
  const [{ width, height }, setViewport] = useState({ width: 0, height: 0 });
  return (
    <Screen title={strings.photo}>
      <Column
        isFlexible
        style={{ overflow: 'hidden' }}
        onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
      >
        <ResumableZoom>
          <RemotePhoto
            path={getPhotoPath(storageKey)}
            contentFit="contain"
            accessibilityLabel={strings.photo}
            style={{ width, height, backgroundColor: colors.transparent }}
          />
        </ResumableZoom>
      </Column>
    </Screen>
  );
}
