import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import type { Schemas } from '@/core/api/types';
import { Icon } from '@/core/components/icon';
import { Row } from '@/core/components/layout';
import { Text } from '@/core/components/text';
import { Touchable } from '@/core/components/touchable';
import { joinDetails } from '@/core/format/text';
import { useIsNarrowLayout } from '@/core/hooks/use-is-narrow-layout';
import { RADII, SPACING } from '@/core/theme/tokens';
import {
  getPhotoPath,
  RemotePhoto,
} from '@/features/photos/presentation/components/remote-photo';
import { formatLocomotive } from '@/features/railroads/domain/railroad';
import { LocomotiveChip } from '@/features/railroads/presentation/components/locomotive-chip';
import { strings as sightingStrings } from '@/features/sightings/strings';

import { getTownName } from '../../../domain/town-name';
import { strings } from '../../../strings';
import { useColumnCount } from './_use-column-count';

export const PHOTO_ASPECT_RATIO = 10 / 7;

/** With less width beside the chip, the caption wraps below it. */
const MIN_CAPTION_WIDTH = 44;

interface GalleryTileProps {
  readonly photo: Schemas['GalleryPhoto'];
  readonly index: number;
}

export function GalleryTile({ photo, index }: GalleryTileProps): ReactNode {
  const { leader, locality } = photo;
  const isNarrow = useIsNarrowLayout();
  const gutterSide = index % 2 === 0 ? 'marginEnd' : 'marginStart';
  const gutterWidth = useColumnCount() === 2 ? SPACING.xs : 0;
  const isFollowersOnly = photo.visibility === 'followers';
  return (
    <Touchable
      role="link"
      aria-label={joinDetails([
        strings.photoLabel(formatLocomotive(leader, leader.number), locality),
        isFollowersOnly && sightingStrings.followersOnly,
      ])}
      onPress={() => router.push(`/sighting/${photo.sightingId}`)}
      style={{ gap: SPACING.sm, [gutterSide]: gutterWidth }}
    >
      <RemotePhoto
        path={getPhotoPath(photo.storageKey)}
        isThumbnail
        style={{
          width: '100%',
          aspectRatio: PHOTO_ASPECT_RATIO,
          borderRadius: RADII.field,
        }}
      />
      <Row gap="xs" isWrapping style={{ columnGap: SPACING.xs + SPACING.xxs }}>
        <LocomotiveChip railroadId={leader.railroadId} number={leader.number} />
        <Row
          gap="xs"
          isFlexible
          style={{ minWidth: isNarrow ? '100%' : MIN_CAPTION_WIDTH }}
        >
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            isFlexible
          >
            {locality && getTownName(locality)}
          </Text>
          {isFollowersOnly && (
            <Icon icon={Lock} size="xs" color="textSecondary" />
          )}
        </Row>
      </Row>
    </Touchable>
  );
}
