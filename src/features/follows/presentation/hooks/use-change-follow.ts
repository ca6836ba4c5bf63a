import { useOverlays } from '@/core/components/overlays/use-overlays';
import { useSession } from '@/core/session/session-context';
import { useRequireSignIn } from '@/features/auth/presentation/hooks/use-require-sign-in';

import {
  type FollowChange,
  useFollowMutation,
} from '../../data/use-follow-mutation';
import { strings } from '../../strings';

/**
 * A guest's change resumes after sign-in only if the caller is still mounted.
 * A list unmounts its rows then, so its screen calls this for them.
 */
export function useChangeFollow(): (change: FollowChange) => void {
  const { accountId } = useSession();
  const { showApiError } = useOverlays();
  const { mutate } = useFollowMutation((error) =>
    showApiError(error, strings.errors)
  );
  return useRequireSignIn((change: FollowChange) => {
    if (change.followeeId !== accountId) mutate(change);
  });
}
