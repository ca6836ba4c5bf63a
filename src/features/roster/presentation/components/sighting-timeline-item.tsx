import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { SplitRow } from '@/core/components/split-row';
import { Text } from '@/core/components/text';
import { Touchable } from '@/core/components/touchable';
import { formatAge } from '@/core/format/time';
import { getDistanceMi } from '@/core/geography/position';
import { useNow } from '@/core/hooks/use-now';
import { getAgeBand } from '@/features/sightings/domain/age';
import type { Sighting } from '@/features/sightings/domain/sighting';
import { AgeDot } from '@/features/sightings/presentation/components/age-dot';
import { strings as sightingStrings } from '@/features/sightings/strings';

import { strings } from '../../strings';
import { TimelineItem } from './timeline-item';

interface SightingTimelineItemProps {
  readonly sighting: Sighting;
  readonly caption: string;
  /** Shows how far the train has come from this earlier sighting. */
  readonly origin?: Sighting;
  readonly isLast: boolean;
}

export function SightingTimelineItem({
  sighting,
  caption,
  origin,
  isLast,
}: SightingTimelineItemProps): ReactNode {
  const now = useNow();
  const distanceMi = origin ? Math.round(getDistanceMi(origin, sighting)) : 0;
  return (
    <Touchable onPress={() => router.push(`/sighting/${sighting.id}`)}>
      <TimelineItem
        marker={<AgeDot ageBand={getAgeBand(sighting.observedAt, now)} />}
        isLast={isLast}
      >
        <SplitRow
          trailing={
            <Text variant="captionStrong">
              {formatAge(sighting.observedAt, now)}
            </Text>
          }
        >
          <Text variant="bodyStrong">
            {sighting.locality ?? sightingStrings.unknownLocality}
          </Text>
        </SplitRow>
        <SplitRow
          trailing={
            distanceMi > 0 && (
              <Text variant="caption" color="textSecondary">
                {strings.sightings.distance(distanceMi)}
              </Text>
            )
          }
        >
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        </SplitRow>
      </TimelineItem>
    </Touchable>
  );
}
