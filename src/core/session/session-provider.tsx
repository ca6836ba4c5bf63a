import {
  type PropsWithChildren,
  type ReactNode,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';

import { useServices } from '../services/services-context';
import { AccountScopeContext } from '../stores/use-store';
import {
  GUEST_ACCOUNT_ID,
  type Session,
  SessionContext,
} from './session-context';
import { loadSession, saveSession } from './session-storage';

/** Renders nothing until the stored session is known. */
export function SessionProvider({ children }: PropsWithChildren): ReactNode {
  const { secureStorage, reportError } = useServices();
  const [session, setSession] = useState<Session | null>();
  const sessionRef = useRef<Session | null>(null);
  const accountId = session?.userId ?? GUEST_ACCOUNT_ID;
  const accountScope = useMemo(() => ({ keyPrefix: accountId }), [accountId]);

  const applySession = useCallback((nextSession: Session | null) => {
    sessionRef.current = nextSession;
    setSession(nextSession);
  }, []);

  useEffect(() => {
    loadSession(secureStorage).then(applySession, (error: unknown) => {
      reportError(error);
      applySession(null);
    });
  }, [secureStorage, reportError, applySession]);

  const controls = useMemo(() => {
    async function replaceSession(nextSession: Session | null): Promise<void> {
      // A failing keychain must not keep the user signed in, or signed out.
      await saveSession(secureStorage, nextSession).catch(reportError);
      applySession(nextSession);
    }
    return {
      session: session ?? null,
      accountId,
      getLatestSession: () => sessionRef.current,
      startSession: replaceSession,
      endSession: () => replaceSession(null),
    };
  }, [secureStorage, reportError, applySession, session, accountId]);

  if (session === undefined) return null;
  return (
    <SessionContext value={controls}>
      <AccountScopeContext value={accountScope}>{children}</AccountScopeContext>
    </SessionContext>
  );
}
