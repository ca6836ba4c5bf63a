import { useApiQuery } from '@/core/api/use-api-query';
import { useSession } from '@/core/session/session-context';

/** The number of the team's messages that the signed-in user has not read. */
export function useUnreadMessageCount(): number {
  const { accountId } = useSession();
  const { data } = useApiQuery('getThread', { path: { userId: accountId } });
  return data?.unreadCount ?? 0;
}
