import { groupBy, mapValues } from 'es-toolkit';
import { z } from 'zod';
import { createDocument, type ZodOpenApiOperationObject } from 'zod-openapi';

import type { Module } from '../modules/module.ts';
import type { Route } from './define-route.ts';
import { commonErrors } from './errors.ts';

function describeSuccess(route: Route): ZodOpenApiOperationObject['responses'] {
  if (!route.response) return { 204: { description: 'Success' } };
  const content = route.contentType
    ? { [route.contentType]: { schema: z.string().meta({ format: 'binary' }) } }
    : { 'application/json': { schema: route.response } };
  return { [route.status ?? 200]: { description: 'Success', content } };
}

function describeOperation(
  route: Route,
  errorSchema: z.ZodType
): ZodOpenApiOperationObject {
  const bodyType = route.maxUploadBytes
    ? 'multipart/form-data'
    : 'application/json';
  return {
    operationId: route.operationId,
    summary: route.summary,
    'x-access': route.access,
    security:
      route.access === 'guest' ? [{}, { bearer: [] }] : [{ bearer: [] }],
    requestParams: {
      ...(route.params && { path: route.params }),
      ...(route.query && { query: route.query }),
    },
    requestBody: route.body && {
      required: true,
      content: { [bodyType]: { schema: route.body } },
    },
    responses: {
      ...describeSuccess(route),
      default: {
        description: 'Refusal or failure',
        content: { 'application/json': { schema: errorSchema } },
      },
    },
  };
}

function createErrorSchema(modules: readonly Module[]): z.ZodType {
  const moduleCodes = modules.flatMap((module) => module.errors?.codes ?? []);
  return z
    .object({
      code: z.enum([...commonErrors.codes, ...moduleCodes]),
      message: z.string(),
      fields: z.record(z.string(), z.string()).optional(),
    })
    .meta({ id: 'ErrorResponse' });
}

/**
 * Besides the routes, the document holds the socket events as the
 * `ServerEvents` schema and each module's input limits as `x-limits`.
 */
export function createOpenApiDocument(modules: readonly Module[]): object {
  const errorSchema = createErrorSchema(modules);
  const routes = modules.flatMap((module) => module.routes);
  const events = modules.flatMap((module) => module.events ?? []);
  const eventsSchema = z.object(
    Object.fromEntries(events.map((event) => [event.name, event.schema]))
  );

  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Rollby API', version: '0.3.1' },
    'x-limits': Object.fromEntries(
      modules.flatMap(({ name, limits }) => (limits ? [[name, limits]] : []))
    ),
    components: {
      schemas: { ServerEvents: eventsSchema },
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
    },
    paths: mapValues(
      groupBy(routes, (route) => route.path),
      (pathRoutes) =>
        Object.fromEntries(
          pathRoutes.map((route) => [
            route.method,
            describeOperation(route, errorSchema),
          ])
        )
    ),
  });
}
