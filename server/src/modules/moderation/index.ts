import type { Module } from '../module.ts';

export const moderationModule: Module = { name: 'moderation', routes: [] };
