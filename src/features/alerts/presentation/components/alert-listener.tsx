import { type ReactNode, useEffect } from 'react';

import { useApiCache } from '@/core/api/use-api-cache';
import { useServerEvent } from '@/core/realtime/use-realtime';
import { useServices } from '@/core/services/services-context';
import { useSession } from '@/core/session/session-context';

import { useDeviceRegistration } from '../../data/use-device-registration';
import { usePushPermission } from '../../data/use-push-permission';
import { useOpenAlertPath } from '../hooks/use-open-alert-path';

/** Shows each alert as a notification, and opens its screen on a tap. */
export function AlertListener(): ReactNode {
  const { push, reportError } = useServices();
  const cache = useApiCache();
  const isGuest = useSession().session === null;
  const isBlocked = usePushPermission().status === 'denied';
  const openAlertPath = useOpenAlertPath();
  useDeviceRegistration();

  function reloadAlerts(): void {
    void cache.invalidate(['countUnreadAlerts', 'listAlerts', 'listWatches']);
  }

  useServerEvent('connect', reloadAlerts);
  useServerEvent('alert:new', (payload) => {
    reloadAlerts();
    if (!isBlocked) push.showNotification(payload).catch(reportError);
  });

  useEffect(() => push.subscribeToTaps(openAlertPath), [push, openAlertPath]);

  // A notification reveals the distance from home, so a sign-out removes it.
  useEffect(() => {
    if (isGuest) push.dismissNotifications().catch(reportError);
  }, [isGuest, push, reportError]);

  return null;
}
