import { setBackgroundColorAsync } from 'expo-system-ui';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { useServices } from '../services/services-context';
import { useIsStoreHydrated, useStoreState } from '../stores/use-store';
import { ThemeContext, THEMES } from './theme';
import { themePreferenceStore } from './theme-preference';

/** Renders nothing until the stored preference is known, to avoid a flash. */
export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const { setSystemColorScheme } = useServices();
  const isHydrated = useIsStoreHydrated(themePreferenceStore);
  const preference = useStoreState(
    themePreferenceStore,
    (state) => state.preference
  );
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[preference === 'system' ? systemScheme : preference];

  useEffect(
    () => setSystemColorScheme(preference),
    [preference, setSystemColorScheme]
  );

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return isHydrated && <ThemeContext value={theme}>{children}</ThemeContext>;
}
