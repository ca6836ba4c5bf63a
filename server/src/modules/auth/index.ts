import type { Module } from '../module.ts';

export const authModule: Module = { name: 'auth', routes: [] };
