import {
  type CurrentUser,
  useCurrentUser,
} from '@/features/auth/data/use-current-user';

/** The signed-in user, unless the account is new, suspended or being deleted. */
export function useMember(): CurrentUser | undefined {
  const user = useCurrentUser().data;
  const isMember =
    user?.handle && !user.suspendedAt && !user.deletionRequestedAt;
  return isMember ? user : undefined;
}
