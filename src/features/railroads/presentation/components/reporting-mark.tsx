import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';

import { Column } from '@/core/components/layout';
import { Text } from '@/core/components/text';
import { getReadableTextColor } from '@/core/theme/contrast';

import type { Railroad } from '../../domain/railroad';
import { getRailroadColor } from '../railroad-color';

interface ReportingMarkProps {
  readonly railroad: Railroad;
  readonly style?: ViewStyle;
}

/** The mark on the railroad's colour. */
export function ReportingMark({
  railroad,
  style,
}: ReportingMarkProps): ReactNode {
  const backgroundColor = getRailroadColor(railroad);
  return (
    <Column
      align="center"
      justify="center"
      paddingX="sm"
      style={[{ backgroundColor }, style]}
    >
      <Text variant="micro" color={getReadableTextColor(backgroundColor)}>
        {railroad.reportingMark}
      </Text>
    </Column>
  );
}
