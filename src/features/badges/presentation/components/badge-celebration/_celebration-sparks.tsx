import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '@/core/theme/theme';
import { DURATIONS_MS, RADII } from '@/core/theme/tokens';

const SPARK_COUNT = 12;
const SPARK_SIZE = { width: 3, height: 9 };
const START_RADIUS = 22;
const END_RADIUS = 46;

/** Rays that burst once from behind the centre of the parent. */
export function CelebrationSparks(): ReactNode {
  const { colors } = useTheme();
  if (useReducedMotion()) return null;

  return range(SPARK_COUNT).map((index) => {
    const rotate = `${(index * 360) / SPARK_COUNT}deg`;
    return (
      <Animated.View
        key={index}
        style={{
          ...SPARK_SIZE,
          position: 'absolute',
          opacity: 0,
          borderRadius: RADII.full,
          backgroundColor: index % 2 === 0 ? colors.primary : colors.pinRecent,
          animationName: {
            from: {
              opacity: 1,
              transform: [{ rotate }, { translateY: -START_RADIUS }],
            },
            '70%': { opacity: 1 },
            to: {
              opacity: 0,
              transform: [{ rotate }, { translateY: -END_RADIUS }],
            },
          },
          animationDelay: DURATIONS_MS.medium,
          animationDuration: DURATIONS_MS.pulse,
          animationTimingFunction: 'ease-out',
        }}
      />
    );
  });
}
