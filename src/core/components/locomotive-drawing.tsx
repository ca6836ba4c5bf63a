import type { ReactNode } from 'react';
import { type DimensionValue, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '../theme/theme';

const WHEEL_POSITIONS = [29, 48, 67, 173, 192, 211];
const VIEW_BOXES = {
  full: { viewBox: '0 0 240 64', aspectRatio: 240 / 64 },
  cab: { viewBox: '-8 -16 88 88', aspectRatio: 1 },
};
const PAINT = {
  shade: '#000000',
  window: '#D9EEF7',
  stripe: '#FFFFFF',
  headlight: '#FFF3B8',
  handrail: '#F2C94C',
  rail: '#8B9691',
  frame: { light: '#2B3230', dark: '#4A5450' },
};

export interface LocomotiveDrawingProps {
  readonly color: string;
  readonly width?: DimensionValue;
  /** `cab` is a square crop of the front, for a thumbnail. */
  readonly crop?: keyof typeof VIEW_BOXES;
}

export function LocomotiveDrawing({
  color,
  width = '100%',
  crop = 'full',
}: LocomotiveDrawingProps): ReactNode {
  const frameColor = PAINT.frame[useTheme().scheme];
  const { viewBox, aspectRatio } = VIEW_BOXES[crop];
  return (
    <View aria-hidden style={{ width, aspectRatio }}>
      <Svg width="100%" height="100%" viewBox={viewBox}>
        <Path
          fill={color}
          d="M8 44V29l4-5h15l7-13h27v33zM61 14h116v30H61zM177 14h4l2-5h45v8l-2 2v25h-49z"
        />
        <G fill={PAINT.shade} opacity={0.3}>
          <Path d="M34 9h27v3H33zM183 9h45v5h-47zM146 10h12v4h-12zM68 18h22v9H68zM186 21h34v10h-34z" />
          <Path d="M61 14h1v30h-1zM100 18h1v22h-1zM113 18h1v22h-1zM126 18h1v22h-1zM139 18h1v22h-1zM152 18h1v22h-1zM165 18h1v22h-1z" />
        </G>
        <Path fill={PAINT.window} d="M35.5 15H40v8h-8.8zM43 15h14v8H43z" />
        <Path fill={PAINT.stripe} opacity={0.85} d="M8 35h218v2.5H8z" />
        <Circle fill={PAINT.headlight} cx={9.5} cy={31} r={1.6} />
        <Path
          fill="none"
          stroke={PAINT.handrail}
          d="M4 44V31m59 13V31h171v13M90 31v13m28-13v13m28-13v13m28-13v13m28-13v13"
        />
        <Path
          fill={frameColor}
          d="M3 44h233v5H3zM3 49h11v8H1zM225 49h11v8h-11zM84 49h72l-3 9H87zM20 50h56v5H20zM164 50h56v5h-56z"
        />
        {WHEEL_POSITIONS.map((x) => (
          <G key={x}>
            <Circle fill={frameColor} cx={x} cy={56} r={6} />
            <Circle fill={PAINT.rail} cx={x} cy={56} r={1.8} />
          </G>
        ))}
        <Path fill={PAINT.rail} d="M0 62h240v1.5H0z" />
      </Svg>
    </View>
  );
}
