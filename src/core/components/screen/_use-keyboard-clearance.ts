import { sumBy } from 'es-toolkit';
import { useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStoreState } from '../../stores/use-store';
import { SIZES, SPACING } from '../../theme/tokens';
import {
  snackbarLayoutStore,
  useSnackbarClearance,
} from '../overlays/snackbar-layout';

/** Fits a footer of one button, and the error below the focused input. */
const MIN_BOTTOM_OFFSET = 2 * SIZES.control + SPACING.xl;

interface KeyboardClearanceProps {
  readonly bottomOffset: number;
  readonly onScrollBeginDrag: () => void;
  readonly onFocus: () => void;
}

/**
 * `KeyboardAwareScrollView` props that keep the focused input above the footer
 * and the snackbar. Each change of `bottomOffset` scrolls to that input, so it
 * is constant from a drag until the next focus event.
 */
export function useKeyboardClearance(): KeyboardClearanceProps {
  const insets = useSafeAreaInsets();
  const snackbarClearance = useSnackbarClearance();
  const footerHeight = useStoreState(snackbarLayoutStore, ({ bottomBars }) =>
    sumBy(Object.values(bottomBars), (bar) =>
      bar.isKeyboardSticky ? bar.height - insets.bottom : 0
    )
  );
  const [frozenOffset, setFrozenOffset] = useState<number>();
  const bottomOffset =
    frozenOffset ??
    Math.max(MIN_BOTTOM_OFFSET, footerHeight + snackbarClearance + SPACING.lg);

  return {
    bottomOffset,
    onScrollBeginDrag: () => setFrozenOffset(bottomOffset),
    onFocus: () => setFrozenOffset(undefined),
  };
}
