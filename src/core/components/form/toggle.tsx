import type { ReactNode } from 'react';
import { Switch } from 'react-native';

import { useTheme } from '../../theme/theme';

interface ToggleProps {
  readonly accessibilityLabel: string;
  readonly value: boolean;
  readonly onChange: (value: boolean) => void;
  readonly isDisabled?: boolean;
}

export function Toggle({
  accessibilityLabel,
  value,
  onChange,
  isDisabled,
}: ToggleProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Switch
      aria-label={accessibilityLabel}
      value={value}
      onValueChange={onChange}
      disabled={isDisabled}
      thumbColor={colors.white}
      trackColor={{ true: colors.primary, false: colors.trackOther }}
    />
  );
}
