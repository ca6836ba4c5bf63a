import type { UseQueryResult } from '@tanstack/react-query';

import type { Schemas } from '@/core/api/types';
import { useApiQuery } from '@/core/api/use-api-query';
import { useCurrentUser } from '@/features/auth/data/use-current-user';

export type Badge = Schemas['Badge'];

/** The viewer's badges. They load once the account has a handle. */
export function useBadges(): UseQueryResult<Badge[]> {
  const hasHandle = Boolean(useCurrentUser().data?.handle);
  return useApiQuery(
    'listBadges',
    {},
    { enabled: hasHandle, select: (page) => page.items }
  );
}
