import type { PushService } from '@/core/services/push';

export type FakePush = jest.Mocked<Omit<PushService, 'subscribeToTaps'>> &
  Pick<PushService, 'subscribeToTaps'> & {
    readonly emitTap: (path: string) => void;
  };

export function createFakePush(): FakePush {
  const listeners = new Set<(path: string) => void>();
  return {
    getPermissionStatus: jest.fn().mockResolvedValue('granted'),
    requestPermission: jest.fn().mockResolvedValue('granted'),
    getDeviceToken: jest.fn().mockResolvedValue(null),
    showNotification: jest.fn().mockResolvedValue(undefined),
    dismissNotifications: jest.fn().mockResolvedValue(undefined),
    subscribeToTaps: (listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emitTap: (path) => listeners.forEach((listener) => listener(path)),
  };
}
