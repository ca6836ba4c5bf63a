import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type ColorName, type Tone, TONES } from '../theme/colors';
import { useTheme } from '../theme/theme';
import { ICON_SIZES, RADII } from '../theme/tokens';

interface IconProps {
  readonly icon: LucideIcon;
  readonly size?: keyof typeof ICON_SIZES;
  readonly color?: ColorName;
  readonly isFilled?: boolean;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({
  icon: Glyph,
  size = 'md',
  color = 'text',
  isFilled,
}: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph
        size={ICON_SIZES[size]}
        color={colors[color]}
        fill={isFilled ? colors[color] : 'none'}
      />
    </View>
  );
}

interface IconCircleProps extends Pick<IconProps, 'icon' | 'size'> {
  readonly tone?: Tone;
}

export function IconCircle({
  icon,
  size = 'sm',
  tone = 'primary',
}: IconCircleProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={{
        padding: ICON_SIZES[size] / 2,
        borderRadius: RADII.full,
        backgroundColor: colors[TONES[tone].background],
      }}
    >
      <Icon icon={icon} size={size} color={TONES[tone].foreground} />
    </View>
  );
}
