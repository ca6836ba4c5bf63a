import type { Module } from '../module.ts';
import { PROFILE_LIMITS } from './limits.ts';
import { profileRoutes } from './routes.ts';

export const profilesModule: Module = {
  name: 'profiles',
  routes: profileRoutes,
  limits: PROFILE_LIMITS,
};
