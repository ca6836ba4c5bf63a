import type { ReactNode } from 'react';
import { type DimensionValue, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../theme/theme';
import { DieselOutline } from './_diesel-outline';
import { PAINT } from './_paint';
import { SteamOutline } from './_steam-outline';

const VIEW_BOXES = {
  full: { viewBox: '0 0 240 64', aspectRatio: 240 / 64 },
  front: { viewBox: '-8 -16 88 88', aspectRatio: 1 },
};

export interface LocomotiveDrawingProps {
  readonly color: string;
  readonly handrailColor?: string;
  readonly isSteam?: boolean;
  /** Keeps the light theme's dark metal, for a backdrop that is always light. */
  readonly isOnLightBackground?: boolean;
  readonly width?: DimensionValue;
  /** `front` is a square, for a thumbnail. */
  readonly crop?: keyof typeof VIEW_BOXES;
}

export function LocomotiveDrawing({
  color,
  handrailColor = PAINT.handrail,
  isSteam,
  isOnLightBackground,
  width = '100%',
  crop = 'full',
}: LocomotiveDrawingProps): ReactNode {
  const { scheme } = useTheme();
  const { viewBox, aspectRatio } = VIEW_BOXES[crop];
  const Outline = isSteam ? SteamOutline : DieselOutline;
  return (
    <View aria-hidden style={{ width, aspectRatio }}>
      <Svg width="100%" height="100%" viewBox={viewBox}>
        <Outline
          color={color}
          handrailColor={handrailColor}
          scheme={isOnLightBackground ? 'light' : scheme}
        />
        <Path fill={PAINT.rail} d="M0 62h240v1.5H0z" />
      </Svg>
    </View>
  );
}
