import type { Module } from '../module.ts';

export const mapModule: Module = { name: 'map', routes: [] };
