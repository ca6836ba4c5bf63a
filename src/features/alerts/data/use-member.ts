import {
  type CurrentUser,
  useCurrentUser,
} from '@/features/auth/data/use-current-user';
import { getAccountRestriction } from '@/features/auth/domain/account';

/** The signed-in user, unless the account is new, suspended or being deleted. */
export function useMember(): CurrentUser | undefined {
  const user = useCurrentUser().data;
  return user && !getAccountRestriction(user) ? user : undefined;
}
