import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { PERMISSIONS } from '@/test/permissions';

import { createPushService } from './push';

jest.mock(
  'expo-notifications',
  () =>
    ({
      AndroidImportance: {
        NONE: 2,
        HIGH: 6,
      } as typeof Notifications.AndroidImportance,
      addNotificationResponseReceivedListener: jest.fn(),
      clearLastNotificationResponse: jest.fn(),
      getDevicePushTokenAsync: jest.fn(),
      getLastNotificationResponse: jest.fn(),
      getNotificationChannelAsync: jest.fn(),
      getPermissionsAsync: jest.fn(),
      requestPermissionsAsync: jest.fn(),
      scheduleNotificationAsync: jest.fn(),
      setNotificationChannelAsync: jest.fn(),
      setNotificationHandler: jest.fn(),
    }) satisfies Partial<typeof Notifications>
);
const sdk = jest.mocked(Notifications);
const { NONE, HIGH } = Notifications.AndroidImportance;

const PROMPTABLE_ON_ANDROID = { ...PERMISSIONS.denied, canAskAgain: true };
const NOTIFICATION = {
  id: 'alert-1',
  title: 'NS 8099',
  body: 'Fostoria, OH',
  path: '/sighting/1',
};

function createResponse(
  data: Record<string, unknown>
): Notifications.NotificationResponse {
  const content = { data } as Notifications.NotificationContent;
  return {
    actionIdentifier: 'default',
    notification: {
      date: 0,
      request: { identifier: 'alert-1', content, trigger: null },
    },
  };
}

beforeEach(() => {
  sdk.getPermissionsAsync.mockResolvedValue(PERMISSIONS.granted);
  sdk.getNotificationChannelAsync.mockResolvedValue(null);
  sdk.getLastNotificationResponse.mockReturnValue(null);
  sdk.addNotificationResponseReceivedListener.mockReturnValue({
    remove: jest.fn(),
  });
});

afterEach(() => jest.restoreAllMocks());

test('shows a banner while the app is open', async () => {
  createPushService();

  const handler = sdk.setNotificationHandler.mock.lastCall?.[0];
  const { notification } = createResponse({});
  expect(await handler?.handleNotification(notification)).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});

test.each([
  ['granted', PERMISSIONS.granted, 'granted'],
  ['never requested on iOS', PERMISSIONS.undetermined, 'undetermined'],
  ['never requested on Android', PROMPTABLE_ON_ANDROID, 'undetermined'],
  ['blocked', PERMISSIONS.denied, 'denied'],
])(
  'reads a permission that is %s',
  async (_name, permission, expectedStatus) => {
    sdk.getPermissionsAsync.mockResolvedValue(permission);

    expect(await createPushService().getPermissionStatus()).toBe(
      expectedStatus
    );
  }
);

test.each([
  ['granted', PERMISSIONS.granted, HIGH, 'granted'],
  ['refused once', PROMPTABLE_ON_ANDROID, HIGH, 'denied'],
  ['granted, but off for the channel', PERMISSIONS.granted, NONE, 'denied'],
])(
  'after a prompt on Android, reads a permission that is %s',
  async (_name, permission, importance, expectedStatus) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    sdk.getPermissionsAsync.mockResolvedValue(permission);
    sdk.getNotificationChannelAsync.mockResolvedValue({
      importance,
    } as Notifications.NotificationChannel);

    expect(await createPushService().getPermissionStatus()).toBe(
      expectedStatus
    );
  }
);

test('creates no channel for a notification before the first prompt', async () => {
  sdk.getPermissionsAsync.mockResolvedValue(PROMPTABLE_ON_ANDROID);

  await createPushService().showNotification(NOTIFICATION);

  expect(sdk.setNotificationChannelAsync).not.toHaveBeenCalled();
});

test.each([
  ['undetermined', 1],
  ['granted', 0],
] as const)(
  'requests a permission that is %s %i times',
  async (status, expectedCount) => {
    sdk.getPermissionsAsync.mockResolvedValue(PERMISSIONS[status]);

    await createPushService().requestPermission();

    expect(sdk.requestPermissionsAsync).toHaveBeenCalledTimes(expectedCount);
  }
);

test('creates a channel for the prompt on Android only', async () => {
  sdk.getPermissionsAsync.mockResolvedValue(PROMPTABLE_ON_ANDROID);

  await createPushService().requestPermission();

  expect(sdk.setNotificationChannelAsync).toHaveBeenCalledTimes(
    Platform.select({ ios: 0, android: 1 })
  );
});

test('returns the device token with its platform', async () => {
  sdk.getDevicePushTokenAsync.mockResolvedValue({
    type: 'ios',
    data: 'abc',
  });

  expect(await createPushService().getDeviceToken()).toEqual({
    platform: 'ios',
    token: 'abc',
  });
});

test('has no device token in a build without push credentials', async () => {
  sdk.getDevicePushTokenAsync.mockRejectedValue(new Error('No Firebase app'));

  expect(await createPushService().getDeviceToken()).toBeNull();
});

test('shows a notification at once, with its path', async () => {
  await createPushService().showNotification(NOTIFICATION);

  expect(sdk.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'alert-1',
    content: {
      title: 'NS 8099',
      body: 'Fostoria, OH',
      data: { path: '/sighting/1' },
      sound: true,
    },
    trigger: Platform.select({ ios: null, android: { channelId: 'alerts' } }),
  });
});

test.each([
  [{ path: '/sighting/1' }, [['/sighting/1']]],
  [{}, []],
])('reports a tap with the data %j as %j', (data, expectedCalls) => {
  const listener = jest.fn();
  createPushService().subscribeToTaps(listener);

  sdk.addNotificationResponseReceivedListener.mock.lastCall?.[0](
    createResponse(data)
  );

  expect(listener.mock.calls).toEqual(expectedCalls);
});

test('reports the tap that launched the app once', () => {
  sdk.getLastNotificationResponse.mockReturnValue(
    createResponse({ path: '/sighting/1' })
  );
  sdk.clearLastNotificationResponse.mockImplementationOnce(() =>
    sdk.getLastNotificationResponse.mockReturnValue(null)
  );
  const push = createPushService();
  const listener = jest.fn();

  push.subscribeToTaps(listener)();
  push.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([['/sighting/1']]);
});
