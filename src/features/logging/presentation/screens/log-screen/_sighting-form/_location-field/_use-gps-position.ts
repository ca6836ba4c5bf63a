import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { LocationError } from '@/core/services/location';
import { useServices } from '@/core/services/services-context';

import { MAX_GPS_ERROR_M } from '../../../../../domain/draft';
import { useDraftField } from '../../_use-sighting-form';

/**
 * Gives a trackside draft without a position a new GPS fix. A fix that arrives
 * after the user chose Railcam or dropped a pin is discarded.
 *
 * @returns Why there is no fix, or null.
 */
export function useGpsPosition(): LocationError | null {
  const { location } = useServices();
  const { value: position, onChange } = useDraftField('position');
  const isTrackside = useDraftField('source').value === 'trackside';
  const [error, setError] = useState<LocationError | null>(null);
  const needsFix = isTrackside && position === null && error === null;

  useEffect(() => {
    if (!needsFix) return;
    let isCurrent = true;
    void location
      .getCurrentPosition({ maxErrorM: MAX_GPS_ERROR_M })
      .then((result) => {
        if (isCurrent) result.match(onChange, setError);
      });
    return () => {
      isCurrent = false;
    };
  }, [needsFix, location, onChange]);

  // The user can grant the permission in the system settings, and return.
  useEffect(() => {
    if (error === null || error === 'unavailable') return;
    const subscription = AppState.addEventListener('change', async () => {
      const status = await location.getPermissionStatus();
      if (status === 'granted') setError(null);
      else if (status === 'approximate_only') setError(status);
    });
    return () => subscription.remove();
  }, [error, location]);

  return error;
}
