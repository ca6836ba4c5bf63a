import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { SIZES, SPACING } from '../../theme/tokens';
import { useSnackbarClearance } from '../overlays/snackbar-layout';
import { Screen } from './screen';
import { useRefreshControl } from './use-refresh-control';
import { type ScrollFrameProps, useScrollFrame } from './use-scroll-frame';

/** Keeps a focused input and its error clear of the footer above the keyboard. */
const KEYBOARD_CLEARANCE = 2 * SIZES.control + SPACING.xl;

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
        bottomOffset={KEYBOARD_CLEARANCE + snackbarClearance}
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
