import {
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useMemo,
  useState,
} from 'react';

import { useServices } from '../services/services-context';
import { AccountScopeContext } from '../stores/use-store';
import { type Session, SessionContext } from './session-context';
import { loadSession, saveSession } from './session-storage';

/** Renders nothing until the stored session is known. */
export function SessionProvider({ children }: PropsWithChildren): ReactNode {
  const { secureStorage, reportError } = useServices();
  const [session, setSession] = useState<Session | null>();
  const accountId = session?.userId ?? 'guest';
  const accountScope = useMemo(() => ({ keyPrefix: accountId }), [accountId]);

  useEffect(() => {
    loadSession(secureStorage).then(setSession, (error: unknown) => {
      reportError(error);
      setSession(null);
    });
  }, [secureStorage, reportError]);

  const controls = useMemo(() => {
    async function replaceSession(nextSession: Session | null): Promise<void> {
      // A failing keychain must not keep the user signed in, or signed out.
      await saveSession(secureStorage, nextSession).catch(reportError);
      setSession(nextSession);
    }
    return {
      session: session ?? null,
      accountId,
      startSession: replaceSession,
      endSession: () => replaceSession(null),
    };
  }, [secureStorage, reportError, session, accountId]);

  if (session === undefined) return null;
  return (
    <SessionContext value={controls}>
      <AccountScopeContext value={accountScope}>{children}</AccountScopeContext>
    </SessionContext>
  );
}
