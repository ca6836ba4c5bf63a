import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/core/services/services-context';

/**
 * While `isDenied`, calls `onGranted` when the user returns from the system
 * settings with the location permission granted.
 */
export function useLocationGrantListener(
  isDenied: boolean,
  onGranted: () => void
): void {
  const { location } = useServices();
  const handleGrant = useEffectEvent(onGranted);

  useEffect(() => {
    if (!isDenied) return;
    const subscription = AppState.addEventListener('change', async () => {
      if ((await location.getPermissionStatus()) === 'granted') handleGrant();
    });
    return () => subscription.remove();
  }, [isDenied, location]);
}
