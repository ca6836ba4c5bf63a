import type { Module } from '../module.ts';
import { authErrors } from './errors.ts';
import { deleteExpiredCodesJob, revokeIdentityJob } from './jobs.ts';
import { AUTH_LIMITS } from './limits.ts';
import { authRoutes } from './routes.ts';

export const authModule: Module = {
  name: 'auth',
  routes: authRoutes,
  jobs: [deleteExpiredCodesJob, revokeIdentityJob],
  errors: authErrors,
  limits: AUTH_LIMITS,
};
