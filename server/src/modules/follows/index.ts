import type { Module } from '../module.ts';
import { blockRoutes } from './block-routes.ts';
import { followErrors } from './errors.ts';
import { visibilityChangedEvent } from './events.ts';
import { followRoutes } from './follow-routes.ts';

export const followsModule: Module = {
  name: 'follows',
  routes: [...followRoutes, ...blockRoutes],
  events: [visibilityChangedEvent],
  errors: followErrors,
};
