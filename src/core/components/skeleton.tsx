import { range } from 'es-toolkit';
import type { PropsWithChildren, ReactNode } from 'react';
import { type DimensionValue, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { strings } from '../i18n/strings';
import { useTheme } from '../theme/theme';
import {
  DURATIONS_MS,
  ICON_SIZES,
  RADII,
  SIZES,
  SPACING,
} from '../theme/tokens';
import { Column, Row } from './layout';

const PULSE_STYLE = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.5 } },
  animationDuration: DURATIONS_MS.pulse,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

/** Pulses the {@link SkeletonBlock}s within it, and has the `progressbar` role. */
export function Skeleton({ children }: PropsWithChildren): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={strings.loading}
      style={[{ gap: SPACING.lg }, !isMotionReduced && PULSE_STYLE]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  readonly width?: DimensionValue;
  readonly height?: number;
  readonly radius?: keyof typeof RADII;
}

export function SkeletonBlock({
  width = '100%',
  height = SPACING.lg,
  radius = 'chip',
}: SkeletonBlockProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width,
        height,
        borderRadius: RADII[radius],
        backgroundColor: colors.border,
      }}
    />
  );
}

const LEADING_BLOCKS = {
  thumbnail: {
    width: SIZES.thumbnail,
    height: SIZES.thumbnail,
    radius: 'field',
  },
  avatar: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    radius: 'full',
  },
  icon: { width: 2 * ICON_SIZES.sm, height: 2 * ICON_SIZES.sm, radius: 'full' },
  mark: {
    width: SIZES.reportingMarkWidth,
    height: SIZES.reportingMarkHeight,
    radius: 'chip',
  },
} as const;

export interface SkeletonRowsProps {
  readonly count?: number;
  readonly leading?: keyof typeof LEADING_BLOCKS | 'none';
  readonly hasSubtitle?: boolean;
  /** Of a row with a subtitle. Any other row is as tall as its blocks. */
  readonly rowHeight?: number;
}

export function SkeletonRows({
  count = 6,
  leading = 'avatar',
  hasSubtitle = true,
  rowHeight = leading === 'thumbnail' || leading === 'none'
    ? SIZES.thumbnail
    : SIZES.touchTarget,
}: SkeletonRowsProps): ReactNode {
  return (
    <Skeleton>
      <Column gap="xl">
        {range(count).map((index) => (
          <Row
            key={index}
            gap="md"
            style={hasSubtitle && { height: rowHeight }}
          >
            {leading !== 'none' && (
              <SkeletonBlock {...LEADING_BLOCKS[leading]} />
            )}
            <Column gap="sm" isFlexible>
              <SkeletonBlock width="45%" />
              {hasSubtitle && <SkeletonBlock width="75%" height={SPACING.md} />}
            </Column>
          </Row>
        ))}
      </Column>
    </Skeleton>
  );
}

/** {@link SkeletonRows} with the vertical padding of a list's rows. */
export function ListSkeleton(props: SkeletonRowsProps): ReactNode {
  return (
    <Column paddingY="md">
      <SkeletonRows {...props} />
    </Column>
  );
}

/** A label and its input, for use within a {@link Skeleton}. */
export function FieldSkeletonBlocks({
  height = SIZES.control,
}: Pick<SkeletonBlockProps, 'height'>): ReactNode {
  return (
    <Column gap="sm">
      <SkeletonBlock width="25%" height={SPACING.md} />
      <SkeletonBlock height={height} radius="field" />
    </Column>
  );
}

interface SkeletonFieldsProps {
  /** Adds a block for a line above the first field. */
  readonly hasHeader?: boolean;
}

export function SkeletonFields({ hasHeader }: SkeletonFieldsProps): ReactNode {
  return (
    <Skeleton>
      {hasHeader && <SkeletonBlock width="70%" height={SPACING.xl} />}
      {range(5).map((index) => (
        <FieldSkeletonBlocks key={index} />
      ))}
    </Skeleton>
  );
}
