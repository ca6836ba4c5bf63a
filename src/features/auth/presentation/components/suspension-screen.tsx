import type { ReactNode } from 'react';

import type { ScreenProps } from '@/core/components/screen/screen';
import { ScrollScreen } from '@/core/components/screen/scroll-screen';

import { SuspensionNotice } from './suspension-notice';

/** Replaces a screen that a suspended user cannot use. */
export function SuspensionScreen(
  props: Pick<ScreenProps, 'kind' | 'title'>
): ReactNode {
  return (
    <ScrollScreen {...props} offlineMessage={null}>
      <SuspensionNotice />
    </ScrollScreen>
  );
}
