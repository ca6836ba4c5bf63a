import type { Module } from '../module.ts';
import { watchlistErrors } from './errors.ts';
import { WATCHLIST_LIMITS } from './limits.ts';
import { watchlistRoutes } from './routes.ts';

export const watchlistModule: Module = {
  name: 'watchlist',
  routes: watchlistRoutes,
  errors: watchlistErrors,
  limits: WATCHLIST_LIMITS,
};
