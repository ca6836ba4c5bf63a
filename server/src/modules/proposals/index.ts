import type { Module } from '../module.ts';

export const proposalsModule: Module = { name: 'proposals', routes: [] };
