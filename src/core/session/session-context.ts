import { createContext } from 'react';

import { useRequiredContext } from '../required-context';

export const GUEST_ACCOUNT_ID = 'guest';

export interface Session {
  readonly token: string;
  readonly userId: string;
}

interface SessionControls {
  /** Null for a guest. */
  readonly session: Session | null;
  /** The user id, or `GUEST_ACCOUNT_ID`. It separates each account's cache and stores. */
  readonly accountId: string;
  /** For a callback that runs after a request, when `session` may have ended. */
  readonly getLatestSession: () => Session | null;
  readonly startSession: (session: Session) => Promise<void>;
  /** Removes the session from this device. It sends no request. */
  readonly endSession: () => Promise<void>;
}

export const SessionContext = createContext<SessionControls | null>(null);

export function useSession(): SessionControls {
  return useRequiredContext(SessionContext);
}
