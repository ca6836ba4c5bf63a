import { defineStore } from '../stores/define-store';
import { useStoreState } from '../stores/use-store';
import { useTheme } from '../theme/theme';

export const statusBarStore = defineStore({
  scope: 'device',
  initialState: { lightRequestCount: 0 },
});

/** The icons' style: light in the dark theme, and for a focused `LightStatusBar`. */
export function useStatusBarStyle(): 'light' | 'dark' {
  const { scheme } = useTheme();
  const isLightRequested = useStoreState(
    statusBarStore,
    (state) => state.lightRequestCount > 0
  );
  return isLightRequested || scheme === 'dark' ? 'light' : 'dark';
}
