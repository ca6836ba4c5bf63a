import type { Module } from '../module.ts';

export const photosModule: Module = { name: 'photos', routes: [] };
