import { withTimeout } from 'es-toolkit';
import * as Location from 'expo-location';
import { err, ok } from 'neverthrow';

import type { LocationService } from '@/core/services/location';

const FIX_TIMEOUT_MS = 15_000;

export const location: LocationService = {
  getPermissionStatus: async () => {
    const { status } = await Location.getForegroundPermissionsAsync();
    return status;
  },
  getCurrentPosition: async (maxErrorM = Infinity) => {
    try {
      const { granted } = await Location.requestForegroundPermissionsAsync();
      if (!granted) return err('permission_denied');
      const { coords } = await withTimeout(
        () =>
          Location.getCurrentPositionAsync({
            accuracy: Location.Accuracy.High,
          }),
        FIX_TIMEOUT_MS
      );
      if ((coords.accuracy ?? 0) > maxErrorM) return err('unavailable');
      return ok({ lat: coords.latitude, lng: coords.longitude });
    } catch {
      return err('unavailable');
    }
  },
};
