import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { Text, type TextProps } from './text';

interface StatusTextProps extends TextProps {
  readonly children: string;
}

/** Text that a screen reader speaks when it changes on the focused screen. */
export function StatusText(props: StatusTextProps): ReactNode {
  const message = props.children;
  const previousMessageRef = useRef(message);
  const isFocused = useIsFocused();
  useEffect(() => {
    const hasChanged = message !== previousMessageRef.current;
    previousMessageRef.current = message;
    // iOS has no live regions.
    if (Platform.OS === 'ios' && hasChanged && isFocused)
      AccessibilityInfo.announceForAccessibility(message);
  }, [message, isFocused]);
  return <Text accessibilityLiveRegion="polite" {...props} />;
}
