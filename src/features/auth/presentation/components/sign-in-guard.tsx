import type { PropsWithChildren, ReactNode } from 'react';

import { EmptyState } from '@/core/components/empty-state';
import { ScrollScreen } from '@/core/components/screen/scroll-screen';
import { strings } from '@/core/i18n/strings';
import { useSession } from '@/core/session/session-context';

import { useIsSuspended } from '../../data/use-current-user';
import { SIGN_IN_ACTION } from '../sign-in-action';
import { SuspensionNotice } from './suspension-notice';

interface SignInGuardProps {
  /** The title of the guarded screen. */
  readonly title: string;
  readonly message?: string;
  /** For a screen whose operations have the `account` access level. */
  readonly allowsSuspended?: boolean;
}

/** Replaces a whole screen for a guest, and for a suspended user. */
export function SignInGuard({
  title,
  message,
  allowsSuspended = false,
  children,
}: PropsWithChildren<SignInGuardProps>): ReactNode {
  const { session } = useSession();
  const isSuspended = useIsSuspended();
  if (session && (allowsSuspended || !isSuspended)) return children;
  return (
    <ScrollScreen title={title} offlineMessage={null}>
      {session ? (
        <SuspensionNotice />
      ) : (
        <EmptyState
          title={strings.guestTitle}
          message={message}
          action={SIGN_IN_ACTION}
        />
      )}
    </ScrollScreen>
  );
}
