import { type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import type { ApiError } from '@/core/api/api-error';
import { useApi } from '@/core/api/api-provider';
import { useAccountMutation } from '@/core/api/use-account-mutation';
import { type ApiCache, useApiCache } from '@/core/api/use-api-cache';

import { VISIBILITY_OPERATIONS } from './visibility-operations';

const MUTATION_KEY = ['follow'];
const USER_LIST_OPERATIONS = [
  'listFollowers',
  'listFollowing',
  'searchUsers',
] as const;

export interface FollowChange {
  readonly followeeId: string;
  readonly isFollowed: boolean;
}

function applyFollowChange(
  cache: ApiCache,
  { followeeId, isFollowed }: FollowChange
): void {
  cache.update('getProfile', (profile) => {
    if (profile.id !== followeeId || profile.isFollowed === isFollowed) {
      return profile;
    }
    const followerCount = profile.followerCount + (isFollowed ? 1 : -1);
    return { ...profile, isFollowed, followerCount };
  });
  for (const operationId of USER_LIST_OPERATIONS) {
    cache.updateItems(operationId, (users) =>
      users.map((user) =>
        user.id === followeeId ? { ...user, isFollowed } : user
      )
    );
  }
}

/** Follows or unfollows optimistically, and reverts the change on failure. */
export function useFollowMutation(
  onError: (error: ApiError) => void
): UseMutationResult<undefined, ApiError, FollowChange> {
  const api = useApi();
  const cache = useApiCache();
  const queryClient = useQueryClient();
  return useAccountMutation({
    mutationKey: MUTATION_KEY,
    // One scope sends the changes in the order of the taps.
    scope: { id: 'follow' },
    mutationFn: ({ followeeId, isFollowed }) =>
      isFollowed
        ? api.call('followUser', { body: { followeeId } })
        : api.call('unfollowUser', { query: { followeeId } }),
    onMutate: (change) => applyFollowChange(cache, change),
    onError(error, change) {
      applyFollowChange(cache, { ...change, isFollowed: !change.isFollowed });
      onError(error);
    },
    onSettled() {
      // A refetch would overwrite the changes that still wait in the scope.
      const isLast =
        queryClient.isMutating({ mutationKey: MUTATION_KEY }) === 1;
      if (isLast) void cache.invalidate(VISIBILITY_OPERATIONS);
    },
  });
}
