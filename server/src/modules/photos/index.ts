import type { Module } from '../module.ts';
import { photoErrors } from './errors.ts';
import { purgePhotosJob } from './jobs.ts';
import { PHOTO_LIMITS } from './limits.ts';
import { photoRoutes } from './routes.ts';

export const photosModule: Module = {
  name: 'photos',
  routes: photoRoutes,
  jobs: [purgePhotosJob],
  errors: photoErrors,
  limits: PHOTO_LIMITS,
};
