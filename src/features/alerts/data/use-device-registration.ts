import { useEffect } from 'react';

import { useApiMutation } from '@/core/api/use-api-mutation';
import { useIsRealtimeConnected } from '@/core/realtime/use-realtime';
import { useServices } from '@/core/services/services-context';
import { useMember } from '@/features/auth/data/use-current-user';

import { usePushPermission } from './use-push-permission';

/**
 * Registers this phone's push token on each connection, which also retries a
 * failure. The server unregisters it when the session ends.
 */
export function useDeviceRegistration(): void {
  const { push } = useServices();
  const userId = useMember()?.id;
  const isConnected = useIsRealtimeConnected();
  const isAllowed = usePushPermission().status === 'granted';
  const { mutate: registerToken } = useApiMutation('registerDeviceToken');

  useEffect(() => {
    if (!userId || !isConnected || !isAllowed) return;
    void push.getDeviceToken().then((deviceToken) => {
      if (deviceToken) registerToken({ body: deviceToken });
    });
  }, [userId, isConnected, isAllowed, push, registerToken]);
}
