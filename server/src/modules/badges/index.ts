import type { Module } from '../module.ts';

export const badgesModule: Module = { name: 'badges', routes: [] };
