import { useEffect, useState } from 'react';

import type { Schemas } from '@/core/api/types';
import { type ApiList, useApiList } from '@/core/api/use-api-list';
import { useApiMutation } from '@/core/api/use-api-mutation';
import { useIsOnline } from '@/core/connectivity/connectivity-store';
import { useIsScreenVisible } from '@/core/hooks/use-is-screen-visible';
import { useDeletedSightingIds } from '@/features/sightings/data/deleted-sightings';

export type Alert = Schemas['Alert'];

interface AlertListState {
  readonly list: ApiList<Alert>;
  /** An alert that was unread since mount keeps `isRead: false` here. */
  readonly alerts: readonly Alert[] | undefined;
}

/** Lists the alerts. While the screen is visible, marks all up to the newest as read. */
export function useAlerts(): AlertListState {
  const list = useApiList('listAlerts', {}, { staleTime: 0 });
  const { mutate: markRead } = useApiMutation('markAlertsRead', {
    invalidates: ['countUnreadAlerts', 'listAlerts'],
  });
  const isVisible = useIsScreenVisible();
  const isOnline = useIsOnline();
  const deletedIds = useDeletedSightingIds();
  const unreadAlerts = list.data?.filter((alert) => !alert.isRead) ?? [];
  const createdUntil = unreadAlerts[0]?.createdAt;

  const [newIds, setNewIds] = useState<ReadonlySet<string>>(new Set());
  if (unreadAlerts.some(({ id }) => !newIds.has(id))) {
    setNewIds(new Set([...newIds, ...unreadAlerts.map(({ id }) => id)]));
  }

  useEffect(() => {
    if (createdUntil && isVisible && isOnline) {
      markRead({ body: { createdUntil } });
    }
  }, [createdUntil, isVisible, isOnline, markRead]);

  const alerts = list.data
    ?.filter(({ sighting }) => !sighting || !deletedIds.has(sighting.id))
    .map((alert) =>
      newIds.has(alert.id) ? { ...alert, isRead: false } : alert
    );
  return { list, alerts };
}
