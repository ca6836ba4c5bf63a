import type { UseQueryResult } from '@tanstack/react-query';

import type { Schemas } from '@/core/api/types';
import { type ApiQueryOptions, useApiQuery } from '@/core/api/use-api-query';

export type Profile = Schemas['Profile'];

export type NamedUser = Pick<Profile, 'id' | 'handle'>;

export function useProfile(
  userId: string,
  options?: ApiQueryOptions<'getProfile', Profile>
): UseQueryResult<Profile> {
  return useApiQuery('getProfile', { path: { id: userId } }, options);
}
