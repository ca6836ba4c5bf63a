import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '../theme/theme';
import { MAX_CHROME_FONT_SCALE, RADII, SPACING } from '../theme/tokens';
import { Text } from './text';

const MAX_SHOWN_COUNT = 99;
const MIN_WIDTH = 18;

interface CountBadgeProps {
  readonly count: number;
  /** Positions the badge on the top right corner of its parent. */
  readonly isOverlaid?: boolean;
}

/** Renders nothing for 0. */
export function CountBadge({ count, isOverlaid }: CountBadgeProps): ReactNode {
  const { colors } = useTheme();
  if (count === 0) return null;
  return (
    <View
      style={[
        {
          minWidth: MIN_WIDTH,
          paddingHorizontal: SPACING.xs,
          paddingVertical: SPACING.xxs,
          borderRadius: RADII.full,
          backgroundColor: colors.error,
        },
        isOverlaid && {
          position: 'absolute',
          top: -SPACING.xs,
          right: -SPACING.xs,
        },
      ]}
    >
      <Text
        variant="micro"
        color="onPrimary"
        isCentered
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      >
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}
