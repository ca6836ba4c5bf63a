import { noop } from 'es-toolkit';

import { useApi } from '@/core/api/api-provider';
import { useSession } from '@/core/session/session-context';

/**
 * Ends the session on the server, which also unregisters its device token. The
 * device does not wait for the response, so signing out works offline.
 */
export function useSignOut(): () => Promise<void> {
  const api = useApi();
  const { endSession } = useSession();
  return () => {
    api.call('endSession', {}).catch(noop);
    return endSession();
  };
}
