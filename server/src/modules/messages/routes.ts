import { z } from 'zod';

import { defineRoute } from '../../http/define-route.ts';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { timestampInputSchema } from '../../http/schemas.ts';
import { requireParticipant } from './access.ts';
import { listMessages } from './queries.ts';
import {
  inboxThreadSchema,
  messageInputSchema,
  messageSchema,
  threadParamsSchema,
  threadSchema,
} from './schemas.ts';
import { sendMessage } from './send.ts';
import { getThread, listInboxThreads } from './threads.ts';
import { markMessagesRead } from './unread.ts';

export const messageRoutes = [
  defineRoute({
    operationId: 'listInboxThreads',
    summary: 'List support threads, the latest message first',
    method: 'get',
    path: '/moderation/threads',
    access: 'moderator',
    query: pageQuerySchema,
    response: createPageSchema(inboxThreadSchema),
    handler: ({ viewer, query }, { database }) =>
      listInboxThreads(database, viewer.id, query),
  }),

  defineRoute({
    operationId: 'getThread',
    summary: "Get a user's support thread, as that user or as a moderator",
    method: 'get',
    path: '/threads/{userId}',
    access: 'account',
    params: threadParamsSchema,
    response: threadSchema,
    handler: ({ viewer, params }, { database }) =>
      getThread(database, requireParticipant(viewer, params.userId)),
  }),

  defineRoute({
    operationId: 'listMessages',
    summary: "List a thread's messages, the newest first",
    method: 'get',
    path: '/threads/{userId}/messages',
    access: 'account',
    params: threadParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(messageSchema),
    handler: ({ viewer, params, query }, { database }) => {
      const { userId } = requireParticipant(viewer, params.userId);
      return listMessages(database, userId, query);
    },
  }),

  defineRoute({
    operationId: 'sendMessage',
    summary: "Send a message; in another user's thread, as the team",
    method: 'post',
    path: '/threads/{userId}/messages',
    access: 'account',
    params: threadParamsSchema,
    body: messageInputSchema,
    response: messageSchema,
    status: 201,
    rateLimit: { name: 'send-message', maxCount: 120, windowSeconds: 600 },
    handler: ({ viewer, params, body }, dependencies) =>
      sendMessage(
        dependencies,
        requireParticipant(viewer, params.userId),
        body
      ),
  }),

  defineRoute({
    operationId: 'markMessagesRead',
    summary: "Mark the other side's messages as read, up to a time",
    method: 'post',
    path: '/threads/{userId}/read',
    access: 'account',
    params: threadParamsSchema,
    body: z.object({ until: timestampInputSchema }),
    handler: ({ viewer, params, body }, dependencies) =>
      markMessagesRead(
        dependencies,
        requireParticipant(viewer, params.userId),
        body.until
      ),
  }),
];
