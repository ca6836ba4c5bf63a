export * from './accounts';
export * from './api';
export * from './capture';
export {
  type DeviceOptions,
  pickPhotos,
  setOffline,
  setPosition,
} from './device';
export * from './fixtures';
export * from './log-form';
export * from './long-text';
export * from './menu';
export * from './messages';
export * from './photos';
export * from './positions';
export * from './query-states';
export * from './realtime';
export * from './responses';
export * from './roster';
export { setScreenSize } from './screen-sizes';
export * from './sightings';
export * from './sign-in';
export { getPositionNorthOf } from '@/test/positions';
export { expect } from '@playwright/test';
