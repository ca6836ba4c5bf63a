import { clamp } from 'es-toolkit';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Column } from '@/core/components/layout';
import { Text } from '@/core/components/text';
import { Touchable } from '@/core/components/touchable';
import { useTheme } from '@/core/theme/theme';
import { RADII } from '@/core/theme/tokens';
import {
  getPhotoPath,
  RemotePhoto,
} from '@/features/photos/presentation/components/remote-photo';

import type { Message } from '../../../domain/message';
import { strings } from '../../../strings';

export const MAX_BUBBLE_WIDTH = '84%';
const PHOTO_WIDTH = 220;
const MIN_ASPECT_RATIO = 0.7;
const MAX_ASPECT_RATIO = 2;

interface MessageBubbleProps {
  readonly message: Message;
  readonly isOutgoing: boolean;
}

export function MessageBubble({
  message: { text, photo },
  isOutgoing,
}: MessageBubbleProps): ReactNode {
  const { colors } = useTheme();
  return (
    <>
      {photo && (
        <Touchable
          aria-label={strings.openPhoto}
          onPress={() =>
            router.push({
              pathname: '/message-photo/[storageKey]',
              params: photo,
            })
          }
        >
          <RemotePhoto
            path={getPhotoPath(photo.storageKey)}
            isThumbnail
            style={{
              width: PHOTO_WIDTH,
              aspectRatio: clamp(
                photo.width / photo.height,
                MIN_ASPECT_RATIO,
                MAX_ASPECT_RATIO
              ),
              borderRadius: RADII.card,
            }}
          />
        </Touchable>
      )}
      {text !== '' && (
        <Column
          paddingX="md"
          paddingY="sm"
          style={{
            maxWidth: MAX_BUBBLE_WIDTH,
            borderRadius: RADII.card,
            borderBottomLeftRadius: isOutgoing ? RADII.card : RADII.chip,
            borderBottomRightRadius: isOutgoing ? RADII.chip : RADII.card,
            borderWidth: 1,
            borderColor: isOutgoing ? colors.primary : colors.border,
            backgroundColor: isOutgoing ? colors.primary : colors.surface,
          }}
        >
          <Text selectable color={isOutgoing ? 'onPrimary' : 'text'}>
            {text}
          </Text>
        </Column>
      )}
    </>
  );
}
