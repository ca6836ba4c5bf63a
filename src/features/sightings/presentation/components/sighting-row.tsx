import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { memo, type ReactNode } from 'react';

import { Icon } from '@/core/components/icon';
import { Column, Row } from '@/core/components/layout';
import { Text } from '@/core/components/text';
import { Touchable } from '@/core/components/touchable';
import { useHasLargeText } from '@/core/hooks/use-has-large-text';
import { useIsNarrowLayout } from '@/core/hooks/use-is-narrow-layout';
import {
  getPhotoPath,
  RemotePhoto,
} from '@/features/photos/presentation/components/remote-photo';
import { HeritageTag } from '@/features/railroads/presentation/components/heritage-tag';
import { LocomotiveChip } from '@/features/railroads/presentation/components/locomotive-chip';

import type { SightingSummary } from '../../domain/sighting';
import { strings } from '../../strings';
import { formatSightingCaption } from '../formatters';
import { SightingAge } from './sighting-age';
import { SightingThumbnail } from './sighting-thumbnail';

/** In a narrow layout, the age may wrap below a longer leader number. */
const MAX_NARROW_NUMBER_LENGTH = 4;

interface SightingRowProps {
  readonly sighting: SightingSummary;
  /** Replaces opening the sighting. */
  readonly onPress?: () => void;
  /** Replaces the first photo, and fills the thumbnail. */
  readonly photo?: ReactNode;
  /** Replaces the heritage tag. */
  readonly tag?: ReactNode;
  /** Replaces the line with the direction, symbol and unit count. */
  readonly caption?: string;
}

export const SightingRow = memo(function SightingRow({
  sighting,
  onPress = () => router.push(`/sighting/${sighting.id}`),
  photo,
  tag = sighting.locomotives.some((unit) => unit.isHeritage) && <HeritageTag />,
  caption = formatSightingCaption(sighting),
}: SightingRowProps): ReactNode {
  const [leader] = sighting.locomotives;
  const firstPhoto = sighting.photos?.[0];
  const hasLargeText = useHasLargeText();
  const lineCount = hasLargeText ? 2 : 1;
  const isNarrow = useIsNarrowLayout();
  const hasLongNumber = (leader?.number.length ?? 0) > MAX_NARROW_NUMBER_LENGTH;
  const canAgeWrap = hasLargeText || (isNarrow && hasLongNumber);
  const age = (
    <Row style={{ marginStart: 'auto' }}>
      <SightingAge observedAt={sighting.observedAt} />
    </Row>
  );
  return (
    <Touchable onPress={onPress}>
      <Row gap="md" paddingY="md">
        {!hasLargeText && (
          <SightingThumbnail
            railroadId={leader?.railroadId ?? sighting.railroadId}
            model={leader?.model}
          >
            {photo ??
              (firstPhoto && (
                <RemotePhoto
                  path={getPhotoPath(firstPhoto.storageKey)}
                  isThumbnail
                  isOverlay
                />
              ))}
          </SightingThumbnail>
        )}
        <Column gap="xxs" isFlexible>
          <Row gap="sm" align="flex-start">
            <Row gap="xs" isWrapping isFlexible>
              {leader && (
                <LocomotiveChip
                  railroadId={leader.railroadId}
                  number={leader.number}
                />
              )}
              {tag}
              {canAgeWrap && age}
            </Row>
            {!canAgeWrap && age}
          </Row>
          <Row gap="xs">
            <Text variant="calloutStrong" numberOfLines={lineCount}>
              {sighting.locality ?? strings.unknownLocality}
            </Text>
            {sighting.visibility === 'followers' && (
              <Column role="img" aria-label={strings.followersOnly}>
                <Icon icon={Lock} size="xs" color="textSecondary" />
              </Column>
            )}
          </Row>
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={lineCount}
          >
            {caption}
          </Text>
        </Column>
      </Row>
    </Touchable>
  );
});
