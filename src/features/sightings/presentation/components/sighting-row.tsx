import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { memo, type ReactNode } from 'react';

import { Icon } from '@/core/components/icon';
import { Column, Row } from '@/core/components/layout';
import { SkeletonRows } from '@/core/components/skeleton';
import { Text } from '@/core/components/text';
import { Touchable } from '@/core/components/touchable';
import { joinDetails } from '@/core/format/text';
import { formatAge } from '@/core/format/time';
import { useNow } from '@/core/hooks/use-now';
import {
  getPhotoPath,
  RemotePhoto,
} from '@/features/photos/presentation/components/remote-photo';
import { HeritageTag } from '@/features/railroads/presentation/components/heritage-tag';
import { LocomotiveChip } from '@/features/railroads/presentation/components/locomotive-chip';

import { getAgeBand } from '../../domain/age';
import type { Sighting } from '../../domain/sighting';
import { strings } from '../../strings';
import { formatDirection } from '../wording';
import { AgeDot } from './age-dot';
import { SightingThumbnail } from './sighting-thumbnail';

/** What a row needs, which a sighting in the outbox has too. */
export interface SightingSummary
  extends
    Pick<Sighting, 'id' | 'direction' | 'source' | 'observedAt'>,
    Partial<Pick<Sighting, 'symbol' | 'locality' | 'visibility' | 'photos'>> {
  readonly locomotives: readonly {
    readonly railroadId: number | null;
    readonly number: string;
    readonly isHeritage?: boolean;
  }[];
}

interface SightingRowProps {
  readonly sighting: SightingSummary;
  /** Replaces opening the sighting. */
  readonly onPress?: () => void;
  /** Replaces the first photo, and fills the thumbnail. */
  readonly photo?: ReactNode;
  /** Replaces the age. */
  readonly status?: ReactNode;
}

function Age({ observedAt }: Pick<Sighting, 'observedAt'>): ReactNode {
  const now = useNow();
  return (
    <Row gap="xs">
      <AgeDot ageBand={getAgeBand(observedAt, now)} />
      <Text variant="captionStrong">{formatAge(observedAt, now)}</Text>
    </Row>
  );
}

export const SightingRow = memo(function SightingRow({
  sighting,
  onPress = () => router.push(`/sighting/${sighting.id}`),
  photo,
  status = <Age observedAt={sighting.observedAt} />,
}: SightingRowProps): ReactNode {
  const { locomotives, photos: [firstPhoto] = [] } = sighting;
  const [leader] = locomotives;
  const details = joinDetails([
    sighting.source === 'railcam' && strings.sources.railcam,
    formatDirection(sighting.direction),
    sighting.symbol,
    locomotives.length > 1 && strings.unitCount(locomotives.length),
  ]);
  return (
    <Touchable onPress={onPress}>
      <Row gap="md" paddingY="md">
        <SightingThumbnail railroadId={leader?.railroadId ?? null}>
          {photo ??
            (firstPhoto && (
              <RemotePhoto
                path={getPhotoPath(firstPhoto.storageKey)}
                isThumbnail
                style={{ flex: 1, backgroundColor: 'transparent' }}
              />
            ))}
        </SightingThumbnail>
        <Column gap="xxs" isFlexible>
          <Row gap="sm" align="flex-start">
            <Row gap="xs" isWrapping isFlexible>
              {leader && (
                <LocomotiveChip
                  railroadId={leader.railroadId}
                  number={leader.number}
                />
              )}
              {locomotives.some((unit) => unit.isHeritage) && <HeritageTag />}
            </Row>
            <Column paddingY="xxs">{status}</Column>
          </Row>
          <Row gap="xs">
            <Text variant="calloutStrong" numberOfLines={1}>
              {sighting.locality ?? strings.unknownLocality}
            </Text>
            {sighting.visibility === 'followers' && (
              <Column accessible role="img" aria-label={strings.followersOnly}>
                <Icon icon={Lock} size="xs" color="textSecondary" />
              </Column>
            )}
          </Row>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {details || strings.sources.trackside}
          </Text>
        </Column>
      </Row>
    </Touchable>
  );
});

export function SightingRowsSkeleton({
  count,
}: {
  readonly count?: number;
}): ReactNode {
  return (
    <Column paddingY="md">
      <SkeletonRows leading="thumbnail" count={count} />
    </Column>
  );
}
