import { defineRoute } from '../../http/define-route.ts';
import { toCurrentUser } from './current-user.ts';
import { cancelDeletion, requestDeletion } from './deletion.ts';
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
    handler: async ({ viewer, body }, { database }) =>
      toCurrentUser(await updateUser(database, viewer.id, body)),
  }),

  defineRoute({
    operationId: 'requestAccountDeletion',
    summary: 'Hide the account, end its sessions and schedule its purge',
    method: 'post',
    path: '/account/deletion',
    access: 'account',
    rateLimit: { name: 'request-deletion', maxCount: 10, windowSeconds: 3600 },
    handler: ({ viewer }, dependencies) =>
      requestDeletion(dependencies, viewer.id),
  }),

  defineRoute({
    operationId: 'cancelAccountDeletion',
    summary: 'Cancel a pending deletion and show the account again',
    method: 'delete',
    path: '/account/deletion',
    access: 'account',
    response: currentUserSchema,
    handler: async ({ viewer }, dependencies) =>
      toCurrentUser(await cancelDeletion(dependencies, viewer)),
  }),
];
