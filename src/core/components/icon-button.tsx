import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/theme';
import { RADII, SIZES } from '../theme/tokens';
import { FloatingSurface } from './floating-surface';
import { Icon } from './icon';
import { type ControlProps, Touchable } from './touchable';

const CIRCLE_STYLE = {
  width: SIZES.touchTarget,
  height: SIZES.touchTarget,
  borderRadius: RADII.full,
  alignItems: 'center',
  justifyContent: 'center',
} as const;

interface IconButtonProps extends ControlProps {
  readonly icon: LucideIcon;
  readonly accessibilityLabel: string;
  readonly color?: ColorName;
  /** `floating` has a shadow. Any colour name gives a flat circle. */
  readonly background?: 'floating' | ColorName;
}

export function IconButton({
  icon,
  accessibilityLabel,
  color,
  background = 'floating',
  ...props
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const glyph = <Icon icon={icon} color={color} />;
  return (
    <Touchable {...props} aria-label={accessibilityLabel}>
      {background === 'floating' ? (
        <FloatingSurface style={CIRCLE_STYLE}>{glyph}</FloatingSurface>
      ) : (
        <View style={[CIRCLE_STYLE, { backgroundColor: colors[background] }]}>
          {glyph}
        </View>
      )}
    </Touchable>
  );
}
