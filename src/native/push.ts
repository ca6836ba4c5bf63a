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

/**
 * Android reports `canAskAgain` before its first prompt, after one refusal, and
 * after a change in the system settings. Only the first of these has no channel.
 */
async function getPermissionStatus(): Promise<PermissionStatus> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  const channel =
    Platform.OS === 'android'
      ? await Notifications.getNotificationChannelAsync(CHANNEL_ID)
      : null;
  // The user can turn off the channel and leave the permission granted.
  if (channel?.importance === Notifications.AndroidImportance.NONE)
    return 'denied';
  if (granted) return 'granted';
  return canAskAgain && !channel ? 'undetermined' : 'denied';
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
    getPermissionStatus,
    requestPermission: async () => {
      await createAndroidChannel();
      // On Android, requesting a granted permission still pauses the activity.
      if (!(await Notifications.getPermissionsAsync()).granted)
        await Notifications.requestPermissionsAsync();
      return getPermissionStatus();
    },
    getDeviceToken,
    showNotification: async ({ id, title, body, path }) => {
      // Creating the channel would turn `undetermined` into `denied`.
      if ((await getPermissionStatus()) === 'undetermined') return;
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
