import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import type { Schemas } from '@/core/api/types';
import { useApiQuery } from '@/core/api/use-api-query';
import type { Position } from '@/core/geography/position';
import { useSession } from '@/core/session/session-context';

import { getAccountRestriction } from '../domain/account';

export type CurrentUser = Schemas['CurrentUser'];

/** `data` is undefined for a guest, and while the account loads. */
export function useCurrentUser(): UseQueryResult<CurrentUser> {
  const { session } = useSession();
  return useApiQuery(
    'getCurrentUser',
    {},
    { enabled: session !== null, meta: { isEssential: true } }
  );
}

/**
 * The account once the server has sent it since this hook mounted. A response
 * restored from the stored cache can predate the user's last changes.
 */
export function useFetchedUser(): CurrentUser | undefined {
  const { data: user, dataUpdatedAt } = useCurrentUser();
  const [mountTime] = useState(Date.now);
  return dataUpdatedAt < mountTime ? undefined : user;
}

/** The signed-in user, unless the account is new, suspended or being deleted. */
export function useMember(): CurrentUser | undefined {
  const user = useCurrentUser().data;
  return user && !getAccountRestriction(user) ? user : undefined;
}

export function useIsModerator(): boolean {
  return useMember()?.role === 'moderator';
}

export function useIsSuspended(): boolean {
  return Boolean(useCurrentUser().data?.suspendedAt);
}

export function useHomePosition(): Position | null {
  const { homeLat: lat = null, homeLng: lng = null } =
    useCurrentUser().data ?? {};
  return useMemo(
    () => (lat === null || lng === null ? null : { lat, lng }),
    [lat, lng]
  );
}
