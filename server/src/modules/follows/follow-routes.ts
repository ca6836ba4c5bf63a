import { defineRoute, type Route } from '../../http/define-route.ts';
import { pageQuerySchema } from '../../http/pagination.ts';
import { uuidParamsSchema } from '../../http/schemas.ts';
import {
  createFollow,
  deleteFollow,
  type FollowListName,
  listFollows,
} from './follows.ts';
import { RELATIONSHIP_RATE_LIMIT } from './limits.ts';
import { followeeSchema, listedUserPageSchema } from './schemas.ts';

function defineFollowListRoute(
  listName: FollowListName,
  description: Pick<Route, 'operationId' | 'summary'>
): Route {
  return defineRoute({
    ...description,
    method: 'get',
    path: `/users/{id}/${listName}`,
    access: 'guest',
    params: uuidParamsSchema,
    query: pageQuerySchema,
    response: listedUserPageSchema,
    handler: ({ viewer, params, query }, { database }) =>
      listFollows(database, viewer?.id ?? null, {
        ...query,
        listName,
        userId: params.id,
      }),
  });
}

export const followRoutes = [
  defineRoute({
    operationId: 'followUser',
    summary: 'Follow a user',
    method: 'post',
    path: '/follows',
    access: 'member',
    rateLimit: RELATIONSHIP_RATE_LIMIT,
    body: followeeSchema,
    handler: ({ viewer, body }, dependencies) =>
      createFollow(dependencies, { ...body, followerId: viewer.id }),
  }),

  defineRoute({
    operationId: 'unfollowUser',
    summary: 'Stop following a user',
    method: 'delete',
    path: '/follows',
    access: 'member',
    query: followeeSchema,
    handler: ({ viewer, query }, dependencies) =>
      deleteFollow(dependencies, { ...query, followerId: viewer.id }),
  }),

  defineRoute({
    operationId: 'removeFollower',
    summary: "End a user's follow of the viewer",
    method: 'delete',
    path: '/followers/{id}',
    access: 'member',
    params: uuidParamsSchema,
    handler: ({ viewer, params }, dependencies) =>
      deleteFollow(dependencies, {
        followerId: params.id,
        followeeId: viewer.id,
      }),
  }),

  defineFollowListRoute('followers', {
    operationId: 'listFollowers',
    summary: "List a user's followers, the newest first",
  }),

  defineFollowListRoute('following', {
    operationId: 'listFollowing',
    summary: 'List the users whom a user follows, the newest first',
  }),
];
