import { useServices } from '@/core/services/services-context';
import { useSession } from '@/core/session/session-context';

import { enqueueRevocation } from './session-revocation';

/** Works offline: `useSessionRevocation` sends the request afterwards. */
export function useSignOut(): () => Promise<void> {
  const { secureStorage, reportError } = useServices();
  const { session, getLatestSession, endSession } = useSession();
  return async () => {
    if (!session) return;
    await enqueueRevocation(secureStorage, session.token).catch(reportError);
    if (getLatestSession() === session) await endSession();
  };
}
