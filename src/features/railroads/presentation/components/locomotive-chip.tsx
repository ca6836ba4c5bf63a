import type { ReactNode } from 'react';

import { Row } from '@/core/components/layout';
import { Text } from '@/core/components/text';
import { useTheme } from '@/core/theme/theme';
import { RADII } from '@/core/theme/tokens';

import { useRailroad } from '../../data/use-railroads';
import { formatLocomotive } from '../../domain/railroad';
import { ReportingMark } from './reporting-mark';

interface LocomotiveChipProps {
  readonly railroadId: number | null;
  readonly number: string;
  /** Inside the chip, after the number. */
  readonly trailing?: ReactNode;
}

/** A unit, drawn like a locomotive's number board. */
export function LocomotiveChip({
  railroadId,
  number,
  trailing,
}: LocomotiveChipProps): ReactNode {
  const { colors } = useTheme();
  const railroad = useRailroad(railroadId);
  return (
    <Row
      // Not `accessible`: Android omits a focusable child from its row's description.
      role="img"
      aria-label={formatLocomotive(railroad, number)}
      align="stretch"
      style={{
        flexShrink: 1,
        borderRadius: RADII.chip,
        overflow: 'hidden',
        backgroundColor: colors.numberBoard,
        boxShadow: `0px 0px 0px 1px ${colors.numberBoardBorder}`,
      }}
    >
      {railroad && <ReportingMark railroad={railroad} />}
      <Row gap="sm" paddingX="sm" paddingY="xxs" style={{ flexShrink: 1 }}>
        <Text variant="number" color="white" style={{ minWidth: 0 }}>
          {number}
        </Text>
        {trailing}
      </Row>
    </Row>
  );
}
