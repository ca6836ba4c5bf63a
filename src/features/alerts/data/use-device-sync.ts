import { useEffect, useEffectEvent } from 'react';

import { useApiMutation } from '@/core/api/use-api-mutation';
import { useIsRealtimeConnected } from '@/core/realtime/use-realtime';
import { useServices } from '@/core/services/services-context';
import { useUpdateCurrentUser } from '@/features/auth/data/use-update-current-user';

import { useMember } from './use-member';
import { usePushPermission } from './use-push-permission';

/**
 * Sends the server this phone's push token and time zone. Each connection
 * repeats it, which retries a failure and follows the user across zones.
 */
export function useDeviceSync(): void {
  const { push } = useServices();
  const member = useMember();
  const isConnected = useIsRealtimeConnected();
  const isAllowed = usePushPermission().status === 'granted';
  const { mutate: registerToken } = useApiMutation('registerDeviceToken');
  const { mutate: updateUser } = useUpdateCurrentUser();
  const connectedUserId = isConnected ? member?.id : undefined;

  const syncTimeZone = useEffectEvent(() => {
    const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
    if (timeZone !== member?.timeZone) updateUser({ body: { timeZone } });
  });
  useEffect(() => {
    if (connectedUserId) syncTimeZone();
  }, [connectedUserId]);

  useEffect(() => {
    if (!connectedUserId || !isAllowed) return;
    void push.getDeviceToken().then((deviceToken) => {
      if (deviceToken) registerToken({ body: deviceToken });
    });
  }, [connectedUserId, isAllowed, push, registerToken]);
}
