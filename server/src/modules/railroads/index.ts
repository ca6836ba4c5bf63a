import type { Module } from '../module.ts';
import { railroadRoutes } from './routes.ts';

export const railroadsModule: Module = {
  name: 'railroads',
  routes: railroadRoutes,
};
