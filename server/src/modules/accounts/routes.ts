import { defineRoute } from '../../http/define-route.ts';
import { toCurrentUser } from './current-user.ts';
import { currentUserSchema, userChangesSchema } from './schemas.ts';
import { updateUser } from './update-user.ts';

export const accountRoutes = [
  defineRoute({
    operationId: 'getCurrentUser',
    summary: "Get the signed-in user's profile and settings",
    method: 'get',
    path: '/me',
    access: 'account',
    response: currentUserSchema,
    handler: async ({ viewer }) => toCurrentUser(viewer),
  }),

  defineRoute({
    operationId: 'updateCurrentUser',
    summary: "Change the signed-in user's profile or settings",
    method: 'patch',
    path: '/me',
    access: 'account',
    body: userChangesSchema,
    response: currentUserSchema,
    rateLimit: { name: 'update-user', maxCount: 120, windowSeconds: 60 },
    handler: async ({ viewer, body }, dependencies) =>
      toCurrentUser(await updateUser(dependencies, viewer, body)),
  }),
];
