import { useEffect } from 'react';

import { useIsOnline } from '@/core/connectivity/connectivity-store';
import { useServices } from '@/core/services/services-context';
import { useSession } from '@/core/session/session-context';

import { enqueueRevocation, revokeQueuedSessions } from './session-revocation';

/** Works offline: {@link useSessionRevocation} sends the request afterwards. */
export function useSignOut(): () => Promise<void> {
  const { secureStorage, reportError } = useServices();
  const { session, endSession } = useSession();
  return async () => {
    if (!session) return;
    await enqueueRevocation(secureStorage, session.token).catch(reportError);
    await endSession();
  };
}

/** Runs at launch, on reconnection and on each change of `session`. */
export function useSessionRevocation(): void {
  const { apiUrl, secureStorage, reportError } = useServices();
  const { session } = useSession();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (isOnline)
      revokeQueuedSessions(secureStorage, apiUrl).catch(reportError);
  }, [session, isOnline, apiUrl, secureStorage, reportError]);
}
