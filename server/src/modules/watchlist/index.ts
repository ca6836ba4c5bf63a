import type { Module } from '../module.ts';

export const watchlistModule: Module = { name: 'watchlist', routes: [] };
