import type { Module } from '../module.ts';

export const rosterModule: Module = { name: 'roster', routes: [] };
