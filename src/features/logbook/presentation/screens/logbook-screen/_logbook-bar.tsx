import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Column, Row } from '@/core/components/layout';
import { Text } from '@/core/components/text';
import { formatNumber } from '@/core/format/text';
import { useTheme } from '@/core/theme/theme';
import { RADII } from '@/core/theme/tokens';

import { strings } from '../../../strings';

const BAR_HEIGHT = 10;

interface LogbookBarProps {
  readonly label: string;
  readonly color: string;
  readonly unitCount: number;
  /** The count that fills the bar. */
  readonly maxUnitCount: number;
}

export function LogbookBar({
  label,
  color,
  unitCount,
  maxUnitCount,
}: LogbookBarProps): ReactNode {
  const { colors, scheme } = useTheme();
  return (
    <Column
      accessible
      role="img"
      aria-label={strings.chart.barLabel(label, unitCount)}
      gap="xxs"
    >
      <Row gap="sm" align="baseline">
        <Text variant="captionStrong" isFlexible>
          {label}
        </Text>
        <Text variant="number">{formatNumber(unitCount)}</Text>
      </Row>
      <View
        style={{
          width: `${(100 * unitCount) / maxUnitCount}%`,
          minWidth: BAR_HEIGHT,
          height: BAR_HEIGHT,
          borderRadius: RADII.full,
          backgroundColor: color,
          // Black and navy liveries lack contrast on a dark card.
          borderWidth: scheme === 'dark' ? 1 : 0,
          borderColor: colors.pinOld,
        }}
      />
    </Column>
  );
}
