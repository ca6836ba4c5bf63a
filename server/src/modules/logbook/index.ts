import type { Module } from '../module.ts';

export const logbookModule: Module = { name: 'logbook', routes: [] };
