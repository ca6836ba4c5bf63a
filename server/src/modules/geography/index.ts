import type { Module } from '../module.ts';
import { GEOGRAPHY_LIMITS } from './limits.ts';

export const geographyModule: Module = {
  name: 'geography',
  routes: [],
  limits: GEOGRAPHY_LIMITS,
};
