import { useEffect } from 'react';

import { useIsOnline } from '@/core/connectivity/connectivity-store';
import { useSession } from '@/core/session/session-context';
import { defineStore } from '@/core/stores/define-store';
import {
  useIsStoreHydrated,
  useStoreApi,
  useStoreState,
} from '@/core/stores/use-store';
import {
  type ThemePreference,
  themePreferenceStore,
} from '@/core/theme/theme-preference';

import { useFetchedUser } from './use-current-user';
import { useUpdateCurrentUser } from './use-update-current-user';

/** A choice made on this device that the server has not stored yet. */
const unsavedThemeStore = defineStore<{
  readonly theme: ThemePreference | null;
}>({
  scope: 'account',
  initialState: { theme: null },
  persistence: { name: 'unsaved-theme', version: 1 },
});

/** Applies a theme at once. {@link useThemeSync} saves it to the account. */
export function useChangeTheme(): (theme: ThemePreference) => void {
  const { session } = useSession();
  const deviceStore = useStoreApi(themePreferenceStore);
  const unsavedStore = useStoreApi(unsavedThemeStore);
  return (theme) => {
    if (session) void unsavedStore.saveState(() => ({ theme }));
    void deviceStore.saveState(() => ({ preference: theme }));
  };
}

/** Sends an unsaved choice to the account, or else applies the account's theme. */
export function useThemeSync(): void {
  const user = useFetchedUser();
  const { mutate: updateUser } = useUpdateCurrentUser();
  const isOnline = useIsOnline();
  const deviceStore = useStoreApi(themePreferenceStore);
  const unsavedStore = useStoreApi(unsavedThemeStore);
  const isHydrated = useIsStoreHydrated(unsavedThemeStore);
  const unsavedTheme = useStoreState(unsavedThemeStore, (state) => state.theme);
  // A new account takes the device's theme, which the handle step sends.
  const accountTheme = user?.handle ? user.theme : null;

  useEffect(() => {
    if (!isHydrated || unsavedTheme || !accountTheme) return;
    void deviceStore.saveState(() => ({ preference: accountTheme }));
  }, [isHydrated, unsavedTheme, accountTheme, deviceStore]);

  useEffect(() => {
    if (!unsavedTheme || !isOnline) return;
    // react-query calls back only for the latest of these mutations.
    updateUser(
      { body: { theme: unsavedTheme } },
      { onSuccess: () => unsavedStore.setState({ theme: null }) }
    );
  }, [unsavedTheme, isOnline, updateUser, unsavedStore]);
}
