import type { UseQueryResult } from '@tanstack/react-query';

import type { Schemas } from '@/core/api/types';
import { useApiQuery } from '@/core/api/use-api-query';
import { useMember } from '@/features/auth/data/use-current-user';

export type Badge = Schemas['Badge'];

export function useBadges(): UseQueryResult<Badge[]> {
  const isMember = useMember() !== undefined;
  return useApiQuery(
    'listBadges',
    {},
    { enabled: isMember, select: (page) => page.items }
  );
}
