import type { Module } from '../module.ts';
import { photoErrors } from './errors.ts';
import { PHOTO_LIMITS } from './limits.ts';
import { purgePhotosJob } from './purge.ts';
import { photoRoutes } from './routes.ts';

export const photosModule: Module = {
  name: 'photos',
  routes: photoRoutes,
  jobs: [purgePhotosJob],
  errors: photoErrors,
  limits: PHOTO_LIMITS,
};
