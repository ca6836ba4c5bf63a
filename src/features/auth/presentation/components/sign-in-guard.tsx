import type { PropsWithChildren, ReactNode } from 'react';

import { EmptyState } from '@/core/components/empty-state';
import type { ScreenProps } from '@/core/components/screen/screen';
import { ScrollScreen } from '@/core/components/screen/scroll-screen';
import { useSession } from '@/core/session/session-context';

import { useIsSuspended } from '../../data/use-current-user';
import { strings } from '../../strings';
import { SIGN_IN_ACTION } from '../sign-in-action';
import { SuspensionScreen } from './suspension-screen';

interface SignInGuardProps extends Pick<ScreenProps, 'kind'> {
  /** The title of the guarded screen. */
  readonly title: string;
  readonly guestTitle?: string;
  readonly message: string;
  /** For a screen whose operations have the `account` access level. */
  readonly allowsSuspended?: boolean;
}

/** Replaces a whole screen for a guest, and for a suspended user. */
export function SignInGuard({
  guestTitle = strings.guestTitle,
  message,
  allowsSuspended = false,
  children,
  ...screenProps
}: PropsWithChildren<SignInGuardProps>): ReactNode {
  const { session } = useSession();
  const isSuspended = useIsSuspended();
  if (!session) {
    return (
      <ScrollScreen {...screenProps} offlineMessage={null}>
        <EmptyState
          title={guestTitle}
          message={message}
          action={SIGN_IN_ACTION}
        />
      </ScrollScreen>
    );
  }
  if (isSuspended && !allowsSuspended)
    return <SuspensionScreen {...screenProps} />;
  return children;
}
