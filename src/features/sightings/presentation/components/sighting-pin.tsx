import type { ReactNode } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '@/core/theme/theme';

import type { AgeBand } from '../../domain/age';
import { DIRECTION_BEARINGS } from '../../domain/direction';
import type { Sighting } from '../../domain/sighting';
import { AGE_COLORS } from '../age-colors';

const RADIUS = { core: 15, shadow: 17, canvas: 22, halo: 27 };
const RING_WIDTH = 2.5;
const OPACITY = { halo: 0.28, shadow: 0.16 };
const GLYPHS = {
  arrow: 'M0-7 5.5 6 0 3.2-5.5 6z',
  camera: 'M-7-4h8v8h-8zM3.5-1 7-3.2v6.4L3.5 1z',
  clock: 'M0-6V0l4 2.5',
  dot: 'M0-3a3 3 0 1 0 0 6 3 3 0 0 0 0-6z',
};

export interface SightingPinProps extends Pick<
  Sighting,
  'direction' | 'source'
> {
  readonly ageBand: AgeBand;
  /** Marks the selected or the newest pin. */
  readonly hasHalo?: boolean;
  /** Still in the outbox: drawn hollow, with a clock's hands. */
  readonly isPending?: boolean;
}

function getGlyph({
  direction,
  source,
  isPending,
}: SightingPinProps): readonly [path: string, rotation: number] {
  const bearing = DIRECTION_BEARINGS[direction];
  if (isPending) return [GLYPHS.clock, 0];
  if (source === 'railcam') return [GLYPHS.camera, 0];
  return bearing === null ? [GLYPHS.dot, 0] : [GLYPHS.arrow, bearing];
}

/** The shadow is part of the drawing, because a phone's marker is a bitmap. */
export function SightingPin(props: SightingPinProps): ReactNode {
  const { ageBand, hasHalo, isPending } = props;
  const { colors } = useTheme();
  const color = isPending ? colors.warning : colors[AGE_COLORS[ageBand]];
  const strokeColor = isPending ? color : colors.white;
  const radius = hasHalo ? RADIUS.halo : RADIUS.canvas;
  const size = 2 * radius;
  const [path, rotation] = getGlyph(props);
  return (
    <Svg
      width={size}
      height={size}
      viewBox={`${-radius} ${-radius} ${size} ${size}`}
    >
      {hasHalo && <Circle r={radius} fill={color} opacity={OPACITY.halo} />}
      <Circle
        cy={1}
        r={RADIUS.shadow}
        fill={colors.black}
        opacity={OPACITY.shadow}
      />
      <G stroke={strokeColor} strokeLinejoin="round" strokeLinecap="round">
        <Circle
          r={RADIUS.core}
          fill={isPending ? colors.warningTint : color}
          strokeWidth={RING_WIDTH}
        />
        <Path
          d={path}
          transform={`rotate(${rotation})`}
          fill={isPending ? 'none' : strokeColor}
          strokeWidth={2}
        />
      </G>
    </Svg>
  );
}
