import type { Module } from '../module.ts';

export const giveawaysModule: Module = { name: 'giveaways', routes: [] };
