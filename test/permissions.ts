import { type PermissionResponse, PermissionStatus } from 'expo';

/** What an Expo module reports of a permission. */
export const PERMISSIONS = {
  granted: {
    status: PermissionStatus.GRANTED,
    granted: true,
    canAskAgain: true,
    expires: 'never',
  },
  undetermined: {
    status: PermissionStatus.UNDETERMINED,
    granted: false,
    canAskAgain: true,
    expires: 'never',
  },
  denied: {
    status: PermissionStatus.DENIED,
    granted: false,
    canAskAgain: false,
    expires: 'never',
  },
} as const satisfies Record<string, PermissionResponse>;
