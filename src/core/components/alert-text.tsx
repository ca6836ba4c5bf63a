import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { Text, type TextProps } from './text';

interface AlertTextProps extends TextProps {
  readonly children: string;
}

/** Text that a screen reader speaks when it appears or changes. */
export function AlertText(props: AlertTextProps): ReactNode {
  const message = props.children;
  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === 'ios')
      AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return <Text role="alert" aria-live="polite" {...props} />;
}
