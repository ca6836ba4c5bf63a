import type { Module } from '../module.ts';

export const galleryModule: Module = { name: 'gallery', routes: [] };
