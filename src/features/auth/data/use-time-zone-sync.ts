import { useEffect } from 'react';

import { useCurrentUser } from './use-current-user';
import { useUpdateCurrentUser } from './use-update-current-user';

/**
 * Keeps the zone of the user's quiet hours equal to the device's. It checks
 * after each fetch of the account, such as the one that a return to the
 * foreground starts when the response is stale.
 */
export function useTimeZoneSync(): void {
  const { data: user, isFetching } = useCurrentUser();
  const { mutate: updateUser } = useUpdateCurrentUser();
  const storedTimeZone = user?.timeZone;

  useEffect(() => {
    const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
    if (isFetching || !storedTimeZone || storedTimeZone === timeZone) return;
    updateUser({ body: { timeZone } });
  }, [isFetching, storedTimeZone, updateUser]);
}
