import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { type ColorPair, TONES } from '../theme/colors';
import { useTheme } from '../theme/theme';
import { RADII, SIZES, SPACING } from '../theme/tokens';
import { Icon } from './icon';
import { Spinner } from './spinner';
import { Text } from './text';
import { type ControlProps, Touchable } from './touchable';

const VARIANTS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  tinted: TONES.primary,
  neutral: { foreground: 'text', background: 'field' },
  destructive: TONES.error,
  plain: { foreground: 'primary', background: 'transparent' },
} as const satisfies Record<string, ColorPair>;

/** The optional button of a banner, an empty state or a section header. */
export interface ButtonAction {
  readonly label: string;
  readonly onPress: () => void;
}

interface ButtonProps extends ControlProps {
  readonly label: string;
  readonly accessibilityLabel?: string;
  readonly variant?: keyof typeof VARIANTS;
  /** A pill for use beside other content. */
  readonly isCompact?: boolean;
  readonly isLoading?: boolean;
  readonly icon?: LucideIcon;
}

export function Button({
  label,
  accessibilityLabel = label,
  variant = 'primary',
  isCompact,
  isLoading,
  isDisabled,
  icon,
  ...props
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = VARIANTS[variant];
  const isInlineText = isCompact && variant === 'plain';
  return (
    <Touchable
      {...props}
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACING.sm,
        minWidth: SIZES.touchTarget,
        minHeight: isCompact ? SIZES.touchTarget : SIZES.control,
        paddingVertical: SPACING.sm,
        paddingHorizontal: isInlineText ? 0 : SPACING.lg,
        borderRadius: isCompact ? RADII.full : RADII.field,
        backgroundColor: colors[background],
      }}
    >
      {isLoading ? (
        <Spinner color={foreground} />
      ) : (
        icon && (
          <Icon icon={icon} size={isCompact ? 'sm' : 'md'} color={foreground} />
        )
      )}
      <Text
        variant={isCompact ? 'calloutStrong' : 'button'}
        color={foreground}
        isCentered
      >
        {label}
      </Text>
    </Touchable>
  );
}
