import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { useChangeAnnouncement } from '../hooks/use-announcement';
import { Text, type TextProps } from './text';

interface StatusTextProps extends TextProps {
  readonly children: string;
}

/** Text that a screen reader speaks when it changes on the focused screen. */
export function StatusText(props: StatusTextProps): ReactNode {
  // iOS has no live regions.
  useChangeAnnouncement(Platform.OS === 'ios' ? props.children : undefined);
  return <Text accessibilityLiveRegion="polite" {...props} />;
}
