import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import type { Schemas } from '@/core/api/types';
import { type ApiList, useApiList } from '@/core/api/use-api-list';
import { useApiMutation } from '@/core/api/use-api-mutation';
import { useIsOnline } from '@/core/connectivity/connectivity-store';

export type Alert = Schemas['Alert'];

/**
 * Lists the alerts and marks those on screen as read. The list is not reloaded
 * after that, so the user can still tell which were new.
 */
export function useAlerts(): ApiList<Alert> {
  const list = useApiList('listAlerts', {}, { staleTime: 0 });
  const { mutate: markRead } = useApiMutation('markAlertsRead', {
    invalidates: ['countUnreadAlerts'],
  });
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const createdUntil = list.data?.find((alert) => !alert.isRead)?.createdAt;

  useEffect(() => {
    if (createdUntil && isFocused && isOnline) {
      markRead({ body: { createdUntil } });
    }
  }, [createdUntil, isFocused, isOnline, markRead]);

  return list;
}
