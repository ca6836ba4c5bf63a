import { useQueryClient } from '@tanstack/react-query';

import { createQueryKey } from '@/core/api/query-keys';
import type { Schemas } from '@/core/api/types';
import { useSession } from '@/core/session/session-context';

/** Starts the session with its account already cached. */
export function useCompleteSignIn(): (
  result: Schemas['SignInResult']
) => Promise<void> {
  const queryClient = useQueryClient();
  const { startSession } = useSession();
  return ({ token, user }) => {
    queryClient.setQueryData(
      createQueryKey('getCurrentUser', user.id, 'single'),
      user
    );
    return startSession({ token, userId: user.id });
  };
}
