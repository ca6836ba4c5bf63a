import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { InputFrame } from '@/core/components/form/input';
import { Icon } from '@/core/components/icon';
import { Text } from '@/core/components/text';
import { Touchable } from '@/core/components/touchable';
import { SPACING } from '@/core/theme/tokens';

interface ValueButtonProps {
  readonly icon: LucideIcon;
  readonly label: string;
  readonly accessibilityLabel?: string;
  readonly isInvalid: boolean;
  readonly isActive?: boolean;
  readonly onPress: () => void;
}

/** Looks like an input, and opens the control that changes its value. */
export function ValueButton({
  icon,
  label,
  accessibilityLabel = label,
  isInvalid,
  isActive,
  onPress,
}: ValueButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-expanded={isActive}
      onPress={onPress}
    >
      <InputFrame isInvalid={isInvalid} isFocused={isActive}>
        <Icon icon={icon} color="textSecondary" />
        <Text isFlexible style={{ paddingVertical: SPACING.sm }}>
          {label}
        </Text>
      </InputFrame>
    </Touchable>
  );
}
