import type { Module } from '../module.ts';
import { profileRoutes } from './routes.ts';
import { PROFILE_LIMITS } from './schemas.ts';

export const profilesModule: Module = {
  name: 'profiles',
  routes: profileRoutes,
  limits: PROFILE_LIMITS,
};
