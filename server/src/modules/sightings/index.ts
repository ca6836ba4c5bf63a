import type { Module } from '../module.ts';

export const sightingsModule: Module = { name: 'sightings', routes: [] };
