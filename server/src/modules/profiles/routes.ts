import { defineRoute } from '../../http/define-route.ts';
import { uuidParamsSchema } from '../../http/schemas.ts';
import { listedUserPageSchema } from '../follows/schemas.ts';
import { getProfile } from './profile.ts';
import { profileSchema, userSearchQuerySchema } from './schemas.ts';
import { listRecentAuthors, searchUsersByHandle } from './search.ts';

export const profileRoutes = [
  defineRoute({
    operationId: 'searchUsers',
    summary: 'Find users by handle on one page; without q, recent authors',
    method: 'get',
    path: '/users',
    access: 'guest',
    query: userSearchQuerySchema,
    response: listedUserPageSchema,
    handler: async ({ viewer, query }, { database }) => {
      const viewerId = viewer?.id ?? null;
      const searchText = query.q?.replace(/^@\s*/, '');
      const items = searchText
        ? await searchUsersByHandle(database, searchText, viewerId)
        : await listRecentAuthors(database, viewerId);
      return { items, nextCursor: null };
    },
  }),

  defineRoute({
    operationId: 'getProfile',
    summary: "Get a user's profile, with the counts that the viewer may see",
    method: 'get',
    path: '/users/{id}',
    access: 'guest',
    params: uuidParamsSchema,
    response: profileSchema,
    handler: ({ viewer, params }, { database }) =>
      getProfile(database, params.id, viewer?.id ?? null),
  }),
];
