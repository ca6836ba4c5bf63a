import * as Notifications from 'expo-notifications';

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
      getNotificationChannelAsync: jest.fn(),
      getPermissionsAsync: jest.fn(),
      setNotificationHandler: jest.fn(),
    }) satisfies Partial<typeof Notifications>
);
const sdk = jest.mocked(Notifications);
const { NONE, HIGH } = Notifications.AndroidImportance;

test.each([
  ['granted', PERMISSIONS.granted, HIGH, 'granted'],
  [
    'refused once',
    { ...PERMISSIONS.denied, canAskAgain: true },
    HIGH,
    'denied',
  ],
  ['granted, but off for the channel', PERMISSIONS.granted, NONE, 'denied'],
])(
  'after a prompt, reads a permission that is %s',
  async (_name, permission, importance, expectedStatus) => {
    sdk.getPermissionsAsync.mockResolvedValue(permission);
    sdk.getNotificationChannelAsync.mockResolvedValue({
      importance,
    } as Notifications.NotificationChannel);

    expect(await createPushService().getPermissionStatus()).toBe(
      expectedStatus
    );
  }
);
