import { focusManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';

/** True while the screen is focused and the app is in the foreground. */
export function useIsScreenVisible(): boolean {
  const isInForeground = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused()
  );
  return useIsFocused() && isInForeground;
}
