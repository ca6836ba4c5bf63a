import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';

import { FloatingSurface } from '@/core/components/floating-surface';
import { Row } from '@/core/components/layout';
import { Text } from '@/core/components/text';
import type { Position } from '@/core/geography/position';
import { MAX_CHROME_FONT_SCALE, SIZES, SPACING } from '@/core/theme/tokens';
import { AgeDot } from '@/features/sightings/presentation/components/age-dot';

import { strings } from '../../../strings';
import { LocateButton } from './_locate-button';
import {
  BOTTOM_CONTROLS_HEIGHT,
  BOTTOM_CONTROLS_MARGIN,
} from './_use-map-layout';

const AGE_BANDS = ['fresh', 'recent', 'old'] as const;

interface BottomControlsProps {
  readonly sheetTop: SharedValue<number>;
  readonly topInset: number;
  /** True while the sheet covers the controls. */
  readonly isCovered: boolean;
  readonly onLocate: (position: Position) => void;
}

function Legend(): ReactNode {
  return (
    <FloatingSurface accessible role="img" aria-label={strings.legend.label}>
      <Row gap="md" paddingX="md" paddingY="sm">
        {AGE_BANDS.map((ageBand) => (
          <Row key={ageBand} gap="xs">
            <AgeDot ageBand={ageBand} />
            <Text
              variant="captionStrong"
              maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            >
              {strings.legend[ageBand]}
            </Text>
          </Row>
        ))}
      </Row>
    </FloatingSurface>
  );
}

/** Positioned above `sheetTop`, but below `topInset`, where the sheet covers it. */
export function BottomControls({
  sheetTop,
  topInset,
  isCovered,
  onLocate,
}: BottomControlsProps): ReactNode {
  const positionStyle = useAnimatedStyle(() => {
    const top = sheetTop.get() - BOTTOM_CONTROLS_HEIGHT;
    return {
      transform: [
        { translateY: Math.max(top, topInset + BOTTOM_CONTROLS_MARGIN) },
      ],
    };
  });
  return (
    // In a browser, one full-width view would block the pins between the two.
    <>
      <Animated.View
        aria-hidden={isCovered}
        style={[styles.control, { left: SPACING.lg }, positionStyle]}
      >
        <Legend />
      </Animated.View>
      <Animated.View
        aria-hidden={isCovered}
        style={[styles.control, { right: SPACING.lg }, positionStyle]}
      >
        <LocateButton onLocate={onLocate} />
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  control: {
    position: 'absolute',
    top: 0,
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
  },
});
