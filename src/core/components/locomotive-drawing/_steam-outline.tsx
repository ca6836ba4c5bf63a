import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';

import { type OutlineProps, PAINT } from './_paint';
import { Wheels } from './_wheels';

const DRIVER_XS = [53, 75, 97, 119];
const TRUCK_WHEEL_XS = [21, 34, 137, 150, 172, 185, 213, 226];

/** The railroad's colour is a band along the running board and the tender. */
export function SteamOutline({
  color,
  handrailColor,
  scheme,
}: OutlineProps): ReactNode {
  const frameColor = PAINT.frame[scheme];
  return (
    <>
      <Path
        fill={frameColor}
        d="M21 17l-1.5-9h12L30 17zM168 19l6-5 8 1 7-3 9 3 6 4zM1 60l10-18h7v18zM11 39h147v7H11zM18 43h20v9H18zM130 46h106v5H130zM130 50h26v6h-26zM166 50h25v6h-25zM207 50h25v6h-25z"
      />
      <Path
        fill={PAINT.boiler[scheme]}
        d="M14 16h114v23H14q-9-11.5 0-23zM52 17v-2q0-4 4-4h9q4 0 4 4v2zM90 17v-2q0-4 4-4h4q4 0 4 4v2zM128 11h28v32h-28zM162 18h70q4 0 4 4v24h-74z"
      />
      <Path
        fill={PAINT.shade}
        opacity={0.3}
        d="M14 16h22v23H14q-9-11.5 0-23zM58 16h1v23h-1zM81 16h1v23h-1zM104 16h1v23h-1zM128 12h1v27h-1z"
      />
      <Path fill={frameColor} d="M125 9h35v3h-35zM4 23h6v7H4z" />
      <Path fill={color} d="M12 33h144v7H12zM162 29h74v11h-74z" />
      <Path
        fill={PAINT.stripe}
        opacity={0.85}
        d="M12 32h144v1H12zM162 28h74v1h-74z"
      />
      <Path fill={PAINT.window} d="M133 16h8v8h-8zM143 16h8v8h-8z" />
      <Circle fill={PAINT.headlight} cx={5.5} cy={26.5} r={1.8} />
      <Path fill="none" stroke={handrailColor} d="M18 23h110" />
      <Wheels centerXs={DRIVER_XS} radius={10.5} color={frameColor} />
      <Wheels centerXs={TRUCK_WHEEL_XS} radius={5} color={frameColor} />
      <Path
        fill="none"
        stroke={PAINT.rail}
        strokeWidth={2}
        strokeLinecap="round"
        d="M34 47.5h10L75 57M53 57h66"
      />
    </>
  );
}
