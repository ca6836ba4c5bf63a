import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useStoreApi } from '../stores/use-store';
import { statusBarStore } from './status-bar-style';

/** Light status bar icons for a dark screen, while that screen is focused. */
export function LightStatusBar(): null {
  const store = useStoreApi(statusBarStore);
  useFocusEffect(
    useCallback(() => {
      store.setState(({ lightRequestCount }) => ({
        lightRequestCount: lightRequestCount + 1,
      }));
      return () =>
        store.setState(({ lightRequestCount }) => ({
          lightRequestCount: lightRequestCount - 1,
        }));
    }, [store])
  );
  return null;
}
