import type { PushService } from '@/core/services/push';

import { queryPermission } from './permissions';
import { showBanner } from './system-banner';

const tapListeners = new Set<(path: string) => void>();

export const push: PushService = {
  getPermissionStatus: () => queryPermission('notifications'),
  requestPermission: async () => {
    await Notification.requestPermission();
    return queryPermission('notifications');
  },
  getDeviceToken: async () => null,
  showNotification: async ({ title, body, path }) =>
    showBanner({
      title,
      body,
      onPress: () => tapListeners.forEach((listener) => listener(path)),
    }),
  // A banner is not kept in any list.
  dismissNotifications: async () => {},
  subscribeToTaps: (listener) => {
    tapListeners.add(listener);
    return () => void tapListeners.delete(listener);
  },
};
