import { useQuery, useQueryClient } from '@tanstack/react-query';

import type { PermissionStatus } from '@/core/services/permission';
import { useServices } from '@/core/services/services-context';
import { useSession } from '@/core/session/session-context';

interface PushPermission {
  /** Undefined until the first read. */
  readonly status: PermissionStatus | undefined;
  readonly requestPermission: () => Promise<PermissionStatus>;
}

/** Reads the status again on each return from the phone's Settings. */
export function usePushPermission(): PushPermission {
  const { push } = useServices();
  const queryClient = useQueryClient();
  const queryKey = ['pushPermission', useSession().accountId];
  const { data: status } = useQuery({
    queryKey,
    queryFn: () => push.getPermissionStatus(),
    staleTime: 0,
    networkMode: 'always',
    meta: { isMemoryOnly: true },
  });
  return {
    status,
    async requestPermission() {
      const newStatus = await push.requestPermission();
      queryClient.setQueryData(queryKey, newStatus);
      return newStatus;
    },
  };
}
