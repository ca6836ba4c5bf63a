import type { PermissionStatus } from './permission';

export interface DeviceToken {
  readonly token: string;
  readonly platform: 'ios' | 'android';
}

interface LocalNotification {
  readonly id: string;
  readonly title: string;
  readonly body: string;
  /** The route that a tap opens. */
  readonly path: string;
}

export interface PushService {
  readonly getPermissionStatus: () => Promise<PermissionStatus>;
  readonly requestPermission: () => Promise<PermissionStatus>;
  /** Resolves to null where the build has no push credentials. */
  readonly getDeviceToken: () => Promise<DeviceToken | null>;
  readonly showNotification: (notification: LocalNotification) => Promise<void>;
  /** Removes the app's delivered notifications from the system's list. */
  readonly dismissNotifications: () => Promise<void>;
  /**
   * Also reports, once, the tap that launched the app.
   *
   * @returns A function that unsubscribes.
   */
  readonly subscribeToTaps: (listener: (path: string) => void) => () => void;
}
