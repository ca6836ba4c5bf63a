import type { ReactNode } from 'react';
import { Circle, G } from 'react-native-svg';

import { PAINT } from './_paint';

const RAIL_Y = 62;

interface WheelsProps {
  readonly centerXs: readonly number[];
  readonly radius: number;
  readonly color: string;
}

export function Wheels({ centerXs, radius, color }: WheelsProps): ReactNode {
  return centerXs.map((x) => (
    <G key={x}>
      <Circle fill={color} cx={x} cy={RAIL_Y - radius} r={radius} />
      <Circle fill={PAINT.rail} cx={x} cy={RAIL_Y - radius} r={0.3 * radius} />
    </G>
  ));
}
