import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Text, type TextProps } from './text';

interface AlertTextProps extends TextProps {
  readonly children: string;
}

/** Text that a screen reader speaks when it appears or changes. */
export function AlertText(props: AlertTextProps): ReactNode {
  const message = props.children;
  useEffect(() => {
    // The `alert` role is a live region only in a browser.
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return <Text role="alert" {...props} />;
}
