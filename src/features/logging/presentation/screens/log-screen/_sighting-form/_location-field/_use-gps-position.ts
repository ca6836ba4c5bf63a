import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { DeviceError } from '@/core/services/permission';
import { useServices } from '@/core/services/services-context';

import { MAX_GPS_ERROR_M } from '../../../../../domain/draft';
import { useDraftField } from '../../_use-sighting-form';

/**
 * Gives a trackside draft without a position a new GPS fix. A fix that arrives
 * after the user chose Railcam or dropped a pin is discarded.
 *
 * @returns Why there is no fix, or null.
 */
export function useGpsPosition(): DeviceError | null {
  const { location } = useServices();
  const { value: position, onChange } = useDraftField('position');
  const isTrackside = useDraftField('source').value === 'trackside';
  const [error, setError] = useState<DeviceError | null>(null);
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
    if (error !== 'permission_denied') return;
    const subscription = AppState.addEventListener('change', async () => {
      if ((await location.getPermissionStatus()) === 'granted') setError(null);
    });
    return () => subscription.remove();
  }, [error, location]);

  return error;
}
