import { z } from 'zod';

import { defineRoute } from '../../http/define-route.ts';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { timestampInputSchema } from '../../http/schemas.ts';
import { listAlerts } from './list.ts';
import { alertSchema, deviceTokenSchema } from './schemas.ts';
import { countUnreadAlerts, markAlertsRead } from './unread.ts';

export const alertRoutes = [
  defineRoute({
    operationId: 'listAlerts',
    summary: "List the user's alerts, the newest first",
    method: 'get',
    path: '/alerts',
    access: 'member',
    query: pageQuerySchema,
    response: createPageSchema(alertSchema),
    handler: ({ viewer, query }, { database }) =>
      listAlerts(database, viewer.id, query),
  }),

  defineRoute({
    operationId: 'countUnreadAlerts',
    summary: "Count the user's unread alerts",
    method: 'get',
    path: '/alerts/unread-count',
    access: 'member',
    response: z.object({ unreadCount: z.int() }),
    handler: async ({ viewer }, { database }) => ({
      unreadCount: await countUnreadAlerts(database, viewer.id),
    }),
  }),

  defineRoute({
    operationId: 'markAlertsRead',
    summary: 'Mark the alerts created up to a time as read',
    method: 'post',
    path: '/alerts/read',
    access: 'member',
    body: z.object({ createdUntil: timestampInputSchema }),
    handler: ({ viewer, body }, { database, clock }) =>
      markAlertsRead(database, viewer.id, { ...body, now: clock.now() }),
  }),

  defineRoute({
    operationId: 'registerDeviceToken',
    summary: "Register the phone's push token until the session ends",
    method: 'post',
    path: '/device-tokens',
    access: 'member',
    rateLimit: { name: 'device-token', maxCount: 120, windowSeconds: 3600 },
    body: deviceTokenSchema,
    handler: ({ viewer, body }, { pushGateway }) =>
      pushGateway.register(body.token, body.platform, viewer),
  }),
];
