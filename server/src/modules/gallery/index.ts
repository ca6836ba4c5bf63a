import type { Module } from '../module.ts';
import { galleryRoutes } from './routes.ts';

export const galleryModule: Module = { name: 'gallery', routes: galleryRoutes };
