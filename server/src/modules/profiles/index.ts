import type { Module } from '../module.ts';

export const profilesModule: Module = { name: 'profiles', routes: [] };
