import { useEffect } from 'react';

import { useIsOnline } from '@/core/connectivity/connectivity-store';
import { useServices } from '@/core/services/services-context';
import { useSession } from '@/core/session/session-context';

import { revokeQueuedSessions } from './session-revocation';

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
