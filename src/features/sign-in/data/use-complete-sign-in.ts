import { useQueryClient } from '@tanstack/react-query';

import { createQueryKey } from '@/core/api/query-keys';
import type { Schemas } from '@/core/api/types';
import { useSession } from '@/core/session/session-context';

/** Starts the session with its account cached, unless another sign-in ended first. */
export function useCompleteSignIn(): (
  result: Schemas['SignInResult']
) => Promise<void> {
  const queryClient = useQueryClient();
  const { getLatestSession, startSession } = useSession();
  return async ({ token, user }) => {
    if (getLatestSession()) return;
    queryClient.setQueryData(
      createQueryKey('getCurrentUser', user.id, 'single'),
      user
    );
    await startSession({ token, userId: user.id });
  };
}
