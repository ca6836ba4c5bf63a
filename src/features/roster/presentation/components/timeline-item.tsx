import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { Column, Row } from '@/core/components/layout';
import { useFontScale } from '@/core/theme/font-scale-limit';
import { useTheme } from '@/core/theme/theme';
import { SPACING, TEXT_STYLES } from '@/core/theme/tokens';

const DASH_WIDTH = 2;
const DASH_PATTERN = [3, 5];

interface TimelineItemProps extends PropsWithChildren {
  readonly marker: ReactNode;
  readonly isLast: boolean;
}

/** A marker beside its content, with a dashed line down to the next item. */
export function TimelineItem({
  marker,
  isLast,
  children,
}: TimelineItemProps): ReactNode {
  const { colors } = useTheme();
  const fontScale = useFontScale();
  return (
    <Row gap="md" align="stretch">
      <Column aria-hidden>
        <Column
          justify="center"
          style={{ height: TEXT_STYLES.body.lineHeight * fontScale }}
        >
          {marker}
        </Column>
        {!isLast && (
          <View style={{ flex: 1 }}>
            <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
              <Line
                x1="50%"
                x2="50%"
                y1={DASH_WIDTH}
                y2="100%"
                stroke={colors.trackOther}
                strokeWidth={DASH_WIDTH}
                strokeDasharray={DASH_PATTERN}
                strokeLinecap="round"
              />
            </Svg>
          </View>
        )}
      </Column>
      <Column isFlexible style={{ paddingBottom: SPACING.lg }}>
        {children}
      </Column>
    </Row>
  );
}
