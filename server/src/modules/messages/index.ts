import type { Module } from '../module.ts';
import { messageErrors } from './errors.ts';
import { messageNewEvent, messageReadEvent } from './events.ts';
import { MESSAGE_LIMITS } from './limits.ts';
import { messageRoutes } from './routes.ts';

export const messagesModule: Module = {
  name: 'messages',
  routes: messageRoutes,
  events: [messageNewEvent, messageReadEvent],
  errors: messageErrors,
  limits: MESSAGE_LIMITS,
};
