import type { Module } from '../module.ts';
import { MAP_LIMITS } from './limits.ts';
import { mapRoutes } from './routes.ts';

export const mapModule: Module = {
  name: 'map',
  routes: mapRoutes,
  limits: MAP_LIMITS,
};
