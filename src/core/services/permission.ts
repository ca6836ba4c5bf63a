export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export type DeviceError = 'permission_denied' | 'unavailable';
