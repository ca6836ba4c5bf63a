import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Text, type TextProps } from './text';

interface AlertTextProps extends TextProps {
  readonly children: string;
}

/**
 * Text that a screen reader speaks when it appears or changes on the focused
 * screen. A new `key` repeats an unchanged message.
 */
export function AlertText(props: AlertTextProps): ReactNode {
  const message = props.children;
  const isFocused = useIsFocused();
  const announceMessage = useEffectEvent(() => {
    // The `alert` role is a live region only in a browser.
    if (isFocused) AccessibilityInfo.announceForAccessibility(message);
  });
  useEffect(() => announceMessage(), [message]);
  return <Text role="alert" {...props} />;
}
