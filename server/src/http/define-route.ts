import type { RequestHandler } from 'express';
import type { z } from 'zod';

import type { Dependencies } from '../dependencies.ts';
import { type Access, ACCESS_CHECKS, type ViewerByAccess } from './access.ts';
import { createJsonReader, createUploadReader } from './body.ts';
import { getAddressKey } from './client-address.ts';
import { commonErrors } from './errors.ts';
import type { RateLimit } from './rate-limiter.ts';
import { authenticateViewer } from './sessions.ts';

interface RouteContract {
  readonly operationId: string;
  readonly summary: string;
  readonly method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In OpenAPI form: `/sightings/{id}`. */
  readonly path: string;
  readonly access: Access;
  readonly params?: z.ZodObject;
  readonly query?: z.ZodObject;
  readonly body?: z.ZodType;
  /** Makes the body multipart, with the one field `file`. */
  readonly maxUploadBytes?: number;
  /** Without it, the route answers 204. */
  readonly response?: z.ZodType;
  readonly status?: 201;
  /** Sends the handler's Buffer or string as this type instead of JSON. */
  readonly contentType?: string;
  /** Defaults to `no-store`, because most responses depend on the viewer. */
  readonly cacheControl?: string;
  /** Counted per user, or per client address for a guest. */
  readonly rateLimit?: RateLimit;
}

export interface Route extends RouteContract {
  readonly createHandler: (dependencies: Dependencies) => RequestHandler;
}

interface RouteDefinition<
  Level extends Access,
  Params,
  Query,
  Body,
  Result,
> extends RouteContract {
  readonly access: Level;
  readonly params?: z.ZodObject & z.ZodType<Params>;
  readonly query?: z.ZodObject & z.ZodType<Query>;
  readonly body?: z.ZodType<Body>;
  readonly response?: z.ZodType<unknown, Result>;
  readonly handler: (
    input: {
      readonly viewer: ViewerByAccess[Level];
      readonly params: Params;
      readonly query: Query;
      readonly body: Body;
    },
    dependencies: Dependencies
  ) => Promise<NoInfer<Result>>;
}

/** A route without a schema for an input receives undefined for it. */
function parseInput<Output>(
  schema: z.ZodType<Output> | undefined,
  input: unknown
): Output;
function parseInput(schema: z.ZodType | undefined, input: unknown): unknown {
  const result = schema?.safeParse(input);
  if (!result?.error) return result?.data;
  const problems = result.error.issues.map(
    (issue) => [issue.path.join('.') || 'body', issue.message] as const
  );
  throw commonErrors.create(
    'invalid_input',
    problems.map((problem) => problem.join(': ')).join('; '),
    Object.fromEntries(problems)
  );
}

/**
 * Declares a route once. Its schemas validate the request, type the handler,
 * strip undeclared fields from the response and describe it in OpenAPI.
 */
export function defineRoute<
  Level extends Access,
  Params = undefined,
  Query = undefined,
  Body = undefined,
  Result = void,
>(route: RouteDefinition<Level, Params, Query, Body, Result>): Route {
  const readBody = route.maxUploadBytes
    ? createUploadReader(route.maxUploadBytes)
    : createJsonReader();

  const createHandler: Route['createHandler'] =
    (dependencies) => async (request, response) => {
      const { database, rateLimiter } = dependencies;
      const account = await authenticateViewer(
        database,
        request.headers.authorization
      );
      const viewer = ACCESS_CHECKS[route.access](account);
      if (route.rateLimit) {
        const subject = account?.id ?? getAddressKey(request.ip);
        await rateLimiter.consume(route.rateLimit, subject);
      }

      const rawBody = route.body && (await readBody(request, response));
      const input = {
        viewer,
        params: parseInput<Params>(route.params, request.params),
        query: parseInput<Query>(route.query, request.query),
        body: parseInput(route.body, rawBody),
      };
      const result = await route.handler(input, dependencies);

      const output = route.response?.parse(result);
      response.set('Cache-Control', route.cacheControl ?? 'no-store');
      if (!route.response) response.status(204).end();
      else if (route.contentType) response.type(route.contentType).send(output);
      else response.status(route.status ?? 200).json(output);
    };

  return { ...route, createHandler };
}
