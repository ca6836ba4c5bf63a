import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { SPACING } from '../../theme/tokens';
import { useSnackbarClearance } from '../overlays/snackbar-layout';
import { useKeyboardClearance } from './_use-keyboard-clearance';
import { Screen } from './screen';
import { useRefreshControl } from './use-refresh-control';
import { type ScrollFrameProps, useScrollFrame } from './use-scroll-frame';

interface ScrollScreenProps extends PropsWithChildren<ScrollFrameProps> {
  readonly onRefresh?: () => Promise<unknown>;
}

/** A screen for a form or a detail page. It spaces its children evenly. */
export function ScrollScreen({
  onRefresh,
  children,
  ...props
}: ScrollScreenProps): ReactNode {
  const { barTitle, largeTitle, paddingBottom, onScroll } =
    useScrollFrame(props);
  const snackbarClearance = useSnackbarClearance();
  return (
    <Screen {...props} title={barTitle}>
      <KeyboardAwareScrollView
        {...useKeyboardClearance()}
        keyboardShouldPersistTaps="handled"
        refreshControl={useRefreshControl(onRefresh)}
        onScroll={onScroll}
        contentContainerStyle={{
          flexGrow: 1,
          gap: SPACING.lg,
          paddingHorizontal: SPACING.lg,
          paddingTop: SPACING.xs,
          paddingBottom: paddingBottom + snackbarClearance,
        }}
      >
        {largeTitle}
        {children}
      </KeyboardAwareScrollView>
    </Screen>
  );
}
