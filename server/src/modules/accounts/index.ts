import type { Module } from '../module.ts';

export const accountsModule: Module = { name: 'accounts', routes: [] };
