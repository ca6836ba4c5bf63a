import { router } from 'expo-router';

import type { Position } from '@/core/geography/position';

/** Closes the screens above the Map tab, and focuses it on a sighting's pin. */
export function showOnMap(id: string, { lat, lng }: Position): void {
  router.dismissTo({
    pathname: '/',
    params: { focusId: id, focusLat: lat, focusLng: lng },
  });
}
