import type { Module } from '../module.ts';
import { moderationErrors } from './errors.ts';
import { MODERATION_LIMITS } from './limits.ts';
import { overviewRoutes } from './overview-routes.ts';
import { reportRoutes } from './report-routes.ts';
import { sanctionRoutes } from './sanction-routes.ts';

export const moderationModule: Module = {
  name: 'moderation',
  routes: [...reportRoutes, ...sanctionRoutes, ...overviewRoutes],
  errors: moderationErrors,
  limits: MODERATION_LIMITS,
};
