import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useIsOnline } from '../connectivity/connectivity-store';

const PRESSED_OPACITY = 0.6;
const DISABLED_OPACITY = 0.45;

export interface ControlProps {
  readonly onPress: () => void;
  readonly isDisabled?: boolean;
  /** Disables the control while offline, for a request that is not queued. */
  readonly requiresNetwork?: boolean;
}

interface TouchableProps
  extends ControlProps, Omit<PressableProps, 'style' | 'disabled' | 'onPress'> {
  readonly style?: StyleProp<ViewStyle>;
}

/** A pressable control with a role, a pressed state and a disabled state. */
export function Touchable({
  onPress,
  isDisabled = false,
  requiresNetwork = false,
  style,
  ...props
}: TouchableProps): ReactNode {
  const isOnline = useIsOnline();
  const disabled = isDisabled || (requiresNetwork && !isOnline);
  return (
    <Pressable
      role="button"
      {...props}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        style,
        pressed && { opacity: PRESSED_OPACITY },
        disabled && { opacity: DISABLED_OPACITY },
      ]}
    />
  );
}
