import type { Module } from '../module.ts';
import { visibilityChangedEvent } from './events.ts';

export const followsModule: Module = {
  name: 'follows',
  routes: [],
  events: [visibilityChangedEvent],
};
