import type { Module } from '../module.ts';
import { badgeEarnedEvent } from './events.ts';
import { badgeRoutes } from './routes.ts';

export const badgesModule: Module = {
  name: 'badges',
  routes: badgeRoutes,
  events: [badgeEarnedEvent],
};
