import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { type OutlineProps, PAINT } from './_paint';
import { Wheels } from './_wheels';

const WHEEL_XS = [29, 48, 67, 173, 192, 211];

export function DieselOutline({
  color,
  handrailColor,
  scheme,
}: OutlineProps): ReactNode {
  const frameColor = PAINT.frame[scheme];
  return (
    <>
      <Path
        fill={color}
        d="M8 44V29l4-5h15l7-13h27v33zM61 14h116v30H61zM177 14h4l2-5h45v8l-2 2v25h-49z"
      />
      <Path fill={PAINT.roof[scheme]} d="M34 9h27v3H33zM146 10h12v4h-12z" />
      <G fill={PAINT.shade} opacity={0.3}>
        <Path d="M34 9h27v3H33zM183 9h45v5h-47zM146 10h12v4h-12zM68 18h22v9H68zM186 21h34v10h-34z" />
        <Path d="M61 14h1v30h-1zM100 18h1v22h-1zM113 18h1v22h-1zM126 18h1v22h-1zM139 18h1v22h-1zM152 18h1v22h-1zM165 18h1v22h-1z" />
      </G>
      <Path fill={PAINT.window} d="M35.5 15H40v8h-8.8zM43 15h14v8H43z" />
      <Path fill={PAINT.stripe} opacity={0.85} d="M8 35h218v2.5H8z" />
      <Circle fill={PAINT.headlight} cx={9.5} cy={31} r={1.6} />
      <Path
        fill="none"
        stroke={handrailColor}
        d="M4 44V31m59 13V31h171v13M90 31v13m28-13v13m28-13v13m28-13v13m28-13v13"
      />
      <Path
        fill={frameColor}
        d="M3 44h233v5H3zM3 49h11v8H1zM225 49h11v8h-11zM84 49h72l-3 9H87zM20 50h56v5H20zM164 50h56v5h-56z"
      />
      <Wheels centerXs={WHEEL_XS} radius={6} color={frameColor} />
    </>
  );
}
