import type { UseQueryResult } from '@tanstack/react-query';
import { sum } from 'es-toolkit';
import { useIsFocused } from 'expo-router';

import type { Schemas } from '@/core/api/types';
import { useApiQuery } from '@/core/api/use-api-query';
import { useIsModerator } from '@/features/auth/data/use-current-user';

const POLL_INTERVAL_MS = 10_000;

/**
 * Refetches when the screen regains focus, and polls while it has it: a vote,
 * a report and the end of a giveaway emit no socket event.
 */
export function useModerationCounts(): UseQueryResult<
  Schemas['ModerationCounts']
> {
  const isModerator = useIsModerator();
  const isFocused = useIsFocused();
  return useApiQuery(
    'getModerationCounts',
    {},
    {
      enabled: isModerator && isFocused,
      staleTime: 0,
      refetchInterval: POLL_INTERVAL_MS,
    }
  );
}

/** How many items await a moderator. A former moderator keeps the cached total. */
export function useModerationTotal(): number {
  return sum(Object.values(useModerationCounts().data ?? {}));
}
