import { defineRoute } from '../../http/define-route.ts';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { uuidParamsSchema } from '../../http/schemas.ts';
import { sightingSchema } from '../sightings/schemas.ts';
import { listHiddenSightings, setSightingStatus } from './hidden-sightings.ts';
import { moderatedUserSchema } from './schemas.ts';
import { listSuspendedUsers, setUserSuspension } from './suspensions.ts';

export const sanctionRoutes = [
  defineRoute({
    operationId: 'listHiddenSightings',
    summary: 'List the hidden sightings, the last hidden first',
    method: 'get',
    path: '/moderation/hidden-sightings',
    access: 'moderator',
    query: pageQuerySchema,
    response: createPageSchema(sightingSchema),
    handler: ({ query }, { database }) => listHiddenSightings(database, query),
  }),

  defineRoute({
    operationId: 'hideSighting',
    summary: 'Hide a sighting and resolve its reports',
    method: 'post',
    path: '/moderation/sightings/{id}/hide',
    access: 'moderator',
    params: uuidParamsSchema,
    handler: ({ viewer, params: { id } }, dependencies) =>
      setSightingStatus(dependencies, viewer.id, { id, status: 'hidden' }),
  }),

  defineRoute({
    operationId: 'restoreSighting',
    summary: 'Publish a hidden sighting again',
    method: 'post',
    path: '/moderation/sightings/{id}/restore',
    access: 'moderator',
    params: uuidParamsSchema,
    handler: ({ viewer, params: { id } }, dependencies) =>
      setSightingStatus(dependencies, viewer.id, { id, status: 'published' }),
  }),

  defineRoute({
    operationId: 'listSuspendedUsers',
    summary: 'List the suspended users, the last suspended first',
    method: 'get',
    path: '/moderation/suspended-users',
    access: 'moderator',
    query: pageQuerySchema,
    response: createPageSchema(moderatedUserSchema),
    handler: ({ query }, { database }) => listSuspendedUsers(database, query),
  }),

  defineRoute({
    operationId: 'suspendUser',
    summary: 'Suspend a user, which hides their profile and content',
    method: 'post',
    path: '/moderation/users/{id}/suspend',
    access: 'moderator',
    params: uuidParamsSchema,
    handler: ({ viewer, params: { id } }, dependencies) =>
      setUserSuspension(dependencies, viewer.id, { id, isSuspended: true }),
  }),

  defineRoute({
    operationId: 'reinstateUser',
    summary: "End a user's suspension",
    method: 'post',
    path: '/moderation/users/{id}/reinstate',
    access: 'moderator',
    params: uuidParamsSchema,
    handler: ({ viewer, params: { id } }, dependencies) =>
      setUserSuspension(dependencies, viewer.id, { id, isSuspended: false }),
  }),
];
