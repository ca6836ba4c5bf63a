import type { ReactNode } from 'react';

import { useAnnouncement } from '../hooks/use-announcement';
import { Text, type TextProps } from './text';

interface AlertTextProps extends TextProps {
  readonly children: string;
}

/**
 * Text that a screen reader speaks when it appears or changes on the focused
 * screen. A new `key` repeats an unchanged message.
 */
export function AlertText(props: AlertTextProps): ReactNode {
  // The `alert` role is a live region only in a browser.
  useAnnouncement(props.children);
  return <Text role="alert" {...props} />;
}
