import { z } from 'zod';

import {
  createTextSchema,
  timestampSchema,
  uuidSchema,
} from '../../http/schemas.ts';
import { photoSchema, storageKeySchema } from '../photos/schemas.ts';
import { userSummarySchema } from '../profiles/user-summary.ts';
import { MESSAGE_LIMITS } from './limits.ts';

/** It omits `senderId`, so that a reply does not identify its moderator. */
export const messageSchema = z
  .object({
    id: z.uuid(),
    /** The user whose thread holds the message. */
    userId: z.uuid(),
    isFromTeam: z.boolean(),
    text: z.string(),
    photo: photoSchema.nullable(),
    readAt: timestampSchema.nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Message' });

export type Message = z.infer<typeof messageSchema>;

export const messageInputSchema = z
  .object({
    id: uuidSchema,
    text: createTextSchema(MESSAGE_LIMITS.maxTextLength),
    photoKey: storageKeySchema.optional(),
  })
  .refine(({ text, photoKey }) => text !== '' || photoKey !== undefined, {
    path: ['text'],
    error: 'text must not be empty without photoKey',
  });

export type MessageInput = z.infer<typeof messageInputSchema>;

export const threadParamsSchema = z.object({ userId: uuidSchema });

export const threadSchema = z
  .object({
    user: userSummarySchema,
    isSuspended: z.boolean(),
    /** The other side's messages that the viewer's side has not read. */
    unreadCount: z.int(),
  })
  .meta({ id: 'Thread' });

export type Thread = z.infer<typeof threadSchema>;

export const inboxThreadSchema = threadSchema
  .extend({
    lastMessage: messageSchema.pick({
      text: true,
      isFromTeam: true,
      createdAt: true,
    }),
  })
  .meta({ id: 'InboxThread' });

export type InboxThread = z.infer<typeof inboxThreadSchema>;
