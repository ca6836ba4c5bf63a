import type { Module } from '../module.ts';
import { accountErrors } from './errors.ts';
import { purgeAccountJob, queueAccountPurgesJob } from './jobs.ts';
import { ACCOUNT_LIMITS } from './limits.ts';
import { accountRoutes } from './routes.ts';

export const accountsModule: Module = {
  name: 'accounts',
  routes: accountRoutes,
  jobs: [queueAccountPurgesJob, purgeAccountJob],
  errors: accountErrors,
  limits: ACCOUNT_LIMITS,
};
