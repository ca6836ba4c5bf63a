import type { Module } from '../module.ts';
import { giveawayErrors } from './errors.ts';
import { GIVEAWAY_LIMITS } from './limits.ts';
import { giveawayModeratorRoutes } from './moderator-routes.ts';
import { giveawayRoutes } from './routes.ts';

export const giveawaysModule: Module = {
  name: 'giveaways',
  routes: [...giveawayRoutes, ...giveawayModeratorRoutes],
  errors: giveawayErrors,
  limits: GIVEAWAY_LIMITS,
};
