import type { Module } from '../module.ts';
import { accountErrors } from './errors.ts';
import { ACCOUNT_LIMITS } from './limits.ts';
import { accountRoutes } from './routes.ts';

export const accountsModule: Module = {
  name: 'accounts',
  routes: accountRoutes,
  errors: accountErrors,
  limits: ACCOUNT_LIMITS,
};
