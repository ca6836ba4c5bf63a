import { omit } from 'es-toolkit';
import { useIsFocused } from 'expo-router';
import { useEffect, useId, useState } from 'react';
import type { ViewProps } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { defineStore } from '../../stores/define-store';
import { useStoreApi, useStoreState } from '../../stores/use-store';
import { createHeightListener } from '../height-listener';

interface BottomBar {
  /** The lowest bar's height includes the bottom safe-area inset. */
  readonly height: number;
  readonly isKeyboardSticky: boolean;
}

interface SnackbarLayout {
  /** The bars of the focused screen, by component ID. */
  readonly bottomBars: Readonly<Record<string, BottomBar>>;
  /** Includes the gap below the snackbar. 0 while none is shown. */
  readonly snackbarHeight: number;
}

export const snackbarLayoutStore = defineStore<SnackbarLayout>({
  scope: 'device',
  initialState: { bottomBars: {}, snackbarHeight: 0 },
});

/**
 * Keeps snackbars above a bar while the bar's screen is focused.
 *
 * @returns The bar's `onLayout` handler.
 */
export function useBottomBarLayout({
  isKeyboardSticky = false,
} = {}): ViewProps['onLayout'] {
  const store = useStoreApi(snackbarLayoutStore);
  const id = useId();
  const isFocused = useIsFocused();
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (!isFocused) return;
    store.setState(({ bottomBars }) => ({
      bottomBars: { ...bottomBars, [id]: { height, isKeyboardSticky } },
    }));
    return () =>
      store.setState(({ bottomBars }) => ({
        bottomBars: omit(bottomBars, [id]),
      }));
  }, [store, id, isFocused, height, isKeyboardSticky]);

  return createHeightListener(setHeight);
}

/** The height that a snackbar occupies above the open keyboard, or 0. */
export function useSnackbarClearance(): number {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return useStoreState(snackbarLayoutStore, (state) =>
    isKeyboardVisible ? state.snackbarHeight : 0
  );
}
