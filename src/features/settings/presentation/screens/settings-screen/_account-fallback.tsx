import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import type { ReactNode } from 'react';

import { EmptyState } from '@/core/components/empty-state';
import { Column } from '@/core/components/layout';
import { QueryFallback } from '@/core/components/query-fallback';
import { SkeletonRows } from '@/core/components/skeleton';
import { useSession } from '@/core/session/session-context';
import { useCurrentUser } from '@/features/auth/data/use-current-user';
import { SIGN_IN_ACTION } from '@/features/auth/presentation/sign-in-action';

import { strings } from '../../../strings';

/** What shows without an account: the guest, loading, offline or error state. */
export function AccountFallback(): ReactNode {
  const { session } = useSession();
  const userQuery = useCurrentUser();
  if (session)
    return (
      <QueryFallback
        query={userQuery}
        skeleton={
          <Column padding="lg">
            <SkeletonRows count={1} />
          </Column>
        }
      />
    );
  return (
    <EmptyState
      icon={CircleUserRound}
      {...strings.guest}
      action={SIGN_IN_ACTION}
    />
  );
}
