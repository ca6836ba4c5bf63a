export * from './accounts';
export * from './api';
export * from './capture';
export { pickPhotos, setOffline, setPosition } from './device';
export * from './fixtures';
export * from './query-states';
export * from './responses';
export * from './sightings';
export { expect } from '@playwright/test';
