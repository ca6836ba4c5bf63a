import { withTimeout } from 'es-toolkit';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { PermissionStatus } from '@/core/services/permission';
import type { DeviceToken, PushService } from '@/core/services/push';

import { strings } from './strings';

const CHANNEL_ID = 'alerts';
const TOKEN_TIMEOUT_MS = 10_000;

/** Android 13 and later prompt for permission only once a channel exists. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: strings.alertChannelName,
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Android reports `denied` before its first prompt. */
function toPermissionStatus({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

async function getDeviceToken(): Promise<DeviceToken | null> {
  try {
    const { type, data } = await withTimeout(
      Notifications.getDevicePushTokenAsync,
      TOKEN_TIMEOUT_MS
    );
    return type === 'ios' || type === 'android'
      ? { platform: type, token: data }
      : null;
  } catch {
    return null;
  }
}

function subscribeToTaps(listener: (path: string) => void): () => void {
  function handleResponse({
    notification,
  }: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    const path = notification.request.content.data?.path;
    if (typeof path === 'string') listener(path);
  }

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  const subscription =
    Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export function createPushService(): PushService {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermissionStatus: async () =>
      toPermissionStatus(await Notifications.getPermissionsAsync()),
    requestPermission: async () => {
      await createAndroidChannel();
      const { granted } = await Notifications.requestPermissionsAsync();
      return granted ? 'granted' : 'denied';
    },
    getDeviceToken,
    showNotification: async ({ id, title, body, path }) => {
      await createAndroidChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: { path }, sound: true },
        trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
      });
    },
    dismissNotifications: Notifications.dismissAllNotificationsAsync,
    subscribeToTaps,
  };
}
