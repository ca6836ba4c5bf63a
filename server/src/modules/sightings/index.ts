import type { Module } from '../module.ts';
import { sightingErrors } from './errors.ts';
import { sightingNewEvent, sightingUpdateEvent } from './events.ts';
import { SIGHTING_LIMITS } from './limits.ts';
import { sightingReadRoutes } from './read-routes.ts';
import { sightingWriteRoutes } from './write-routes.ts';

export const sightingsModule: Module = {
  name: 'sightings',
  routes: [...sightingReadRoutes, ...sightingWriteRoutes],
  events: [sightingNewEvent, sightingUpdateEvent],
  errors: sightingErrors,
  limits: SIGHTING_LIMITS,
};
