import type { Module } from '../module.ts';

export const geographyModule: Module = { name: 'geography', routes: [] };
