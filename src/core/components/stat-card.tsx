import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { formatNumber } from '../format/text';
import { useTheme } from '../theme/theme';
import { MAX_CHROME_FONT_SCALE, SPACING } from '../theme/tokens';
import { Card } from './card';
import { Column, Row } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

/** At a font scale of 1, for a skeleton. */
export const STAT_CARD_HEIGHT = 72;

interface Stat {
  readonly label: string;
  readonly count: number;
  readonly onPress?: () => void;
}

function StatCell({ label, count, onPress }: Stat): ReactNode {
  const accessibilityLabel = `${formatNumber(count)} ${label}`;
  const content = (
    <Column align="center" paddingY="md">
      <Text variant="title" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
        {formatNumber(count)}
      </Text>
      <Text
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      >
        {label}
      </Text>
    </Column>
  );
  return onPress ? (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={{ flex: 1 }}
    >
      {content}
    </Touchable>
  ) : (
    <Column accessible aria-label={accessibilityLabel} isFlexible>
      {content}
    </Column>
  );
}

/** Counts side by side, each above its label. */
export function StatCard({
  stats,
}: {
  readonly stats: readonly Stat[];
}): ReactNode {
  const { colors } = useTheme();
  const dividerStyle = {
    width: 1,
    marginVertical: SPACING.md,
    backgroundColor: colors.border,
  };
  return (
    <Card>
      <Row align="stretch">
        {stats.map((stat, index) => (
          <Fragment key={stat.label}>
            {index > 0 && <View style={dividerStyle} />}
            <StatCell {...stat} />
          </Fragment>
        ))}
      </Row>
    </Card>
  );
}
