import { useIsFocused } from 'expo-router';

import { useIsInForeground } from './use-is-in-foreground';

/** True while the screen is focused and the app is in the foreground. */
export function useIsScreenVisible(): boolean {
  const isInForeground = useIsInForeground();
  return useIsFocused() && isInForeground;
}
