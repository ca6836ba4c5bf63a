import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { PropsWithChildren, ReactNode } from 'react';

import { EmptyState } from '@/core/components/empty-state';
import { ScrollScreen } from '@/core/components/screen/scroll-screen';
import { strings as coreStrings } from '@/core/i18n/strings';
import { goBack } from '@/core/navigation/go-back';

import { useCurrentUser } from '../../data/use-current-user';
import { strings } from '../../strings';
import { SignInGuard } from './sign-in-guard';

/** Replaces a whole screen for a guest, and for a user who is not a moderator. */
export function ModeratorGuard({
  title,
  children,
}: PropsWithChildren<{ readonly title: string }>): ReactNode {
  const { moderatorsOnly } = strings;
  if (useCurrentUser().data?.role === 'user') {
    return (
      <ScrollScreen title={title} offlineMessage={null}>
        <EmptyState
          isAnnounced
          icon={ShieldAlert}
          {...moderatorsOnly}
          action={{ label: coreStrings.goBack, onPress: goBack }}
        />
      </ScrollScreen>
    );
  }
  return (
    <SignInGuard title={title} message={moderatorsOnly.message}>
      {children}
    </SignInGuard>
  );
}
