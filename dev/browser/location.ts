import { err, ok } from 'neverthrow';

import type { LocationService } from '@/core/services/location';

import { queryPermission } from './permissions';

const FIX_TIMEOUT_MS = 15_000;

/** Ignores `isSilent`. A fix beyond `maxErrorM` counts as `approximate_only`. */
export const location: LocationService = {
  getPermissionStatus: () => queryPermission('geolocation'),
  getCurrentPosition: ({ maxErrorM = Infinity } = {}) =>
    new Promise((resolve) => {
      navigator.geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve(
            coords.accuracy > maxErrorM
              ? err('approximate_only')
              : ok({ lat: coords.latitude, lng: coords.longitude })
          ),
        ({ code, PERMISSION_DENIED }) =>
          resolve(
            err(
              code === PERMISSION_DENIED ? 'permission_denied' : 'unavailable'
            )
          ),
        { timeout: FIX_TIMEOUT_MS }
      );
    }),
};
