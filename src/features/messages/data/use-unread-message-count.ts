import { useApiQuery } from '@/core/api/use-api-query';
import { useSession } from '@/core/session/session-context';

/** The team's messages that the user has not read. 0 for a guest. */
export function useUnreadMessageCount(): number {
  const { session, accountId } = useSession();
  const { data } = useApiQuery(
    'getThread',
    { path: { userId: accountId } },
    { enabled: session !== null }
  );
  return data?.unreadCount ?? 0;
}
