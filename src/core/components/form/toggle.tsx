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
  // react-native-web reads `activeThumbColor`, which the types do not declare.
  const thumbColors = {
    thumbColor: colors.white,
    activeThumbColor: colors.white,
  };
  return (
    <Switch
      accessible
      // The native switch ignores the `aria-*` props.
      accessibilityLabel={accessibilityLabel}
      accessibilityState={{ checked: value, disabled: isDisabled }}
      // The iOS default, `flex-start`, overrides the row's alignment.
      style={{ alignSelf: 'center' }}
      value={value}
      onValueChange={onChange}
      disabled={isDisabled}
      {...thumbColors}
      trackColor={{ true: colors.primary, false: colors.trackOther }}
    />
  );
}
