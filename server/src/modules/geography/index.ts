import type { Module } from '../module.ts';
import { GEOGRAPHY_LIMITS } from './limits.ts';
import { geographyRoutes } from './routes.ts';

export const geographyModule: Module = {
  name: 'geography',
  routes: geographyRoutes,
  limits: GEOGRAPHY_LIMITS,
};
