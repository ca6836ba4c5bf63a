import type { ReactNode } from 'react';

import { Column } from '@/core/components/layout';
import { Text } from '@/core/components/text';
import { formatNumber } from '@/core/format/text';
import { useTheme } from '@/core/theme/theme';
import { RADII, SHADOWS } from '@/core/theme/tokens';
import type { AgeBand } from '@/features/sightings/domain/age';
import { AGE_COLORS } from '@/features/sightings/presentation/age-colors';

const SIZE = 38;
const RING_WIDTH = 3;

interface ClusterMarkerProps {
  readonly count: number;
  /** Of the newest sighting. */
  readonly ageBand: AgeBand;
}

/** The padding holds the shadow, because a phone's marker is a bitmap. */
export function ClusterMarker({
  count,
  ageBand,
}: ClusterMarkerProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Column padding="xs" collapsable={false}>
      <Column
        align="center"
        justify="center"
        paddingX="xs"
        style={{
          minWidth: SIZE,
          height: SIZE,
          borderRadius: RADII.full,
          borderWidth: RING_WIDTH,
          borderColor: colors[AGE_COLORS[ageBand]],
          backgroundColor: colors.surface,
          boxShadow: SHADOWS.raised,
        }}
      >
        <Text variant="number" allowFontScaling={false}>
          {formatNumber(count)}
        </Text>
      </Column>
    </Column>
  );
}
