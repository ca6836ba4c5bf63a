import type { Module } from '../module.ts';
import { ROSTER_LIMITS } from './limits.ts';
import { rosterRoutes } from './routes.ts';

export const rosterModule: Module = {
  name: 'roster',
  routes: rosterRoutes,
  limits: ROSTER_LIMITS,
};
