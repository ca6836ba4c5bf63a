import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Column, Row } from '@/core/components/layout';
import { Text } from '@/core/components/text';
import { formatNumber } from '@/core/format/text';
import { useTheme } from '@/core/theme/theme';
import { RADII } from '@/core/theme/tokens';

import { strings } from '../../../strings';

const BAR_HEIGHT = 14;
const COLUMN_WIDTHS = { label: 46, wideLabel: 84, count: 36 };

interface LogbookBarProps {
  readonly label: string;
  readonly color: string;
  readonly unitCount: number;
  /** The count that fills the bar. */
  readonly maxUnitCount: number;
  readonly hasWideLabel: boolean;
}

export function LogbookBar({
  label,
  color,
  unitCount,
  maxUnitCount,
  hasWideLabel,
}: LogbookBarProps): ReactNode {
  const { colors, scheme } = useTheme();
  const { fontScale } = useWindowDimensions();
  const labelWidth = COLUMN_WIDTHS[hasWideLabel ? 'wideLabel' : 'label'];
  return (
    <Row
      accessible
      role="img"
      aria-label={strings.chart.barLabel(label, unitCount)}
      gap="sm"
    >
      <Text
        variant="captionStrong"
        numberOfLines={1}
        style={{ width: labelWidth * fontScale }}
      >
        {label}
      </Text>
      <Column isFlexible>
        <View
          style={{
            width: `${(100 * unitCount) / maxUnitCount}%`,
            minWidth: BAR_HEIGHT,
            height: BAR_HEIGHT,
            borderRadius: RADII.full,
            backgroundColor: color,
            // Black and navy liveries would vanish on a dark card.
            borderWidth: scheme === 'dark' ? 1 : 0,
            borderColor: colors.pinOld,
          }}
        />
      </Column>
      <Text
        variant="number"
        style={{
          minWidth: COLUMN_WIDTHS.count * fontScale,
          textAlign: 'right',
        }}
      >
        {formatNumber(unitCount)}
      </Text>
    </Row>
  );
}
