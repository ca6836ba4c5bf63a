import { router, useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useSession } from '@/core/session/session-context';

/**
 * Wraps a write action. A guest is sent to sign in first, and `action` runs
 * when they come back to this screen signed in.
 */
export function useRequireSignIn<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => void
): (...actionArguments: Arguments) => void {
  const { session } = useSession();
  const isFocused = useIsFocused();
  const pendingArguments = useRef<Arguments>(null);

  const resumeAction = useEffectEvent(() => {
    if (pendingArguments.current && session)
      action(...pendingArguments.current);
    pendingArguments.current = null;
  });
  useEffect(() => {
    if (isFocused) resumeAction();
  }, [isFocused]);

  return (...actionArguments) => {
    if (session) return action(...actionArguments);
    pendingArguments.current = actionArguments;
    router.navigate('/sign-in');
  };
}
