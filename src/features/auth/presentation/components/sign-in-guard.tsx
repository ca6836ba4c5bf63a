import type { PropsWithChildren, ReactNode } from 'react';

import { EmptyState } from '@/core/components/empty-state';
import { ScrollScreen } from '@/core/components/screen/scroll-screen';
import { strings } from '@/core/i18n/strings';
import { useSession } from '@/core/session/session-context';

import { SIGN_IN_ACTION } from '../sign-in-action';

interface SignInGuardProps {
  /** The title of the guarded screen. */
  readonly title: string;
  readonly message?: string;
}

/** Replaces a whole screen with a sign-in prompt for a guest. */
export function SignInGuard({
  title,
  message,
  children,
}: PropsWithChildren<SignInGuardProps>): ReactNode {
  if (useSession().session) return children;
  return (
    <ScrollScreen title={title} offlineMessage={null}>
      <EmptyState
        title={strings.guestTitle}
        message={message}
        action={SIGN_IN_ACTION}
      />
    </ScrollScreen>
  );
}
