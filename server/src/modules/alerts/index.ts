import { alertNewEvent } from '../../gateways/push/socket.ts';
import type { Module } from '../module.ts';
import {
  deferredAlertsJob,
  purgeAlertsJob,
  pushAlertsJob,
  sightingAlertsJob,
  watchlistAlertsJob,
} from './jobs.ts';
import { ALERT_LIMITS } from './limits.ts';
import { alertRoutes } from './routes.ts';

export const alertsModule: Module = {
  name: 'alerts',
  routes: alertRoutes,
  jobs: [
    sightingAlertsJob,
    watchlistAlertsJob,
    pushAlertsJob,
    deferredAlertsJob,
    purgeAlertsJob,
  ],
  events: [alertNewEvent],
  limits: ALERT_LIMITS,
};
