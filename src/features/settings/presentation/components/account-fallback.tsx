import { router } from 'expo-router';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import type { ReactNode } from 'react';

import { EmptyState } from '@/core/components/empty-state';
import { QueryFallback } from '@/core/components/query-fallback';
import { SkeletonRows } from '@/core/components/skeleton';
import { useSession } from '@/core/session/session-context';
import { useCurrentUser } from '@/features/auth/data/use-current-user';

import { strings } from '../../strings';

/** What shows without an account: the guest, loading, offline or error state. */
export function AccountFallback(): ReactNode {
  const { session } = useSession();
  const userQuery = useCurrentUser();
  if (session)
    return (
      <QueryFallback query={userQuery} skeleton={<SkeletonRows count={1} />} />
    );
  return (
    <EmptyState
      icon={CircleUserRound}
      title={strings.guest.title}
      message={strings.guest.message}
      action={{
        label: strings.guest.signIn,
        onPress: () => router.navigate('/sign-in'),
      }}
    />
  );
}
