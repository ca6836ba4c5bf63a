import { withTimeout } from 'es-toolkit';
import * as Location from 'expo-location';
import { err, ok } from 'neverthrow';

import type { LocationService } from '@/core/services/location';

const FIX_TIMEOUT_MS = 15_000;

function isApproximateOnly({
  granted,
  ios,
  android,
}: Location.LocationPermissionResponse): boolean {
  return (
    granted && (ios?.accuracy === 'reduced' || android?.accuracy === 'coarse')
  );
}

/**
 * On Android, requesting a granted permission still pauses the activity, and the
 * app refetches as on a return from the background. With only the approximate
 * location granted, the request prompts again.
 */
async function requestPermission(): Promise<Location.LocationPermissionResponse> {
  const permission = await Location.getForegroundPermissionsAsync();
  return permission.granted && !isApproximateOnly(permission)
    ? permission
    : Location.requestForegroundPermissionsAsync();
}

export const location: LocationService = {
  getPermissionStatus: async () => {
    const permission = await Location.getForegroundPermissionsAsync();
    return isApproximateOnly(permission)
      ? 'approximate_only'
      : permission.status;
  },
  getCurrentPosition: async ({ maxErrorM = Infinity, isSilent } = {}) => {
    try {
      const permission = isSilent
        ? await Location.getForegroundPermissionsAsync()
        : await requestPermission();
      if (!permission.granted) return err('permission_denied');
      if (Number.isFinite(maxErrorM) && isApproximateOnly(permission))
        return err('approximate_only');
      // Android's dialog opens here, so that it does not count toward the
      // timeout. The fix's own dialog also opens when only network location is
      // off, and declining it would fail a fix that GPS can give.
      if (!isSilent && !(await Location.hasServicesEnabledAsync()))
        await Location.enableNetworkProviderAsync();
      const { coords } = await withTimeout(
        () =>
          Location.getCurrentPositionAsync({
            accuracy: Location.Accuracy.High,
            mayShowUserSettingsDialog: false,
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
