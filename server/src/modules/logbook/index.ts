import type { Module } from '../module.ts';
import { logbookRoutes } from './routes.ts';

export const logbookModule: Module = { name: 'logbook', routes: logbookRoutes };
