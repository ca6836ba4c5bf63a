import type { UseMutationResult } from '@tanstack/react-query';

import type { ApiError } from '@/core/api/api-error';
import type { Input } from '@/core/api/types';
import { useApiCache } from '@/core/api/use-api-cache';
import { useApiMutation } from '@/core/api/use-api-mutation';

import type { CurrentUser } from './use-current-user';

/**
 * Saves a change to the account. `useCurrentUser` shows it once it is saved.
 *
 * @param onError - Unlike a callback of `mutate`, it also runs after unmount.
 */
export function useUpdateCurrentUser(
  onError?: (error: ApiError) => void
): UseMutationResult<CurrentUser, ApiError, Input<'updateCurrentUser'>> {
  const cache = useApiCache();
  return useApiMutation('updateCurrentUser', {
    // One at a time, so that the last response holds every change.
    scope: { id: 'updateCurrentUser' },
    onSuccess: (user) => cache.update('getCurrentUser', () => user),
    onError,
  });
}
