import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';

import type { Dependencies } from './dependencies.ts';
import { createErrorHandler } from './http/error-handler.ts';
import { commonErrors } from './http/errors.ts';
import { createRequestLimit } from './http/request-limit.ts';
import { createRequestLog } from './http/request-log.ts';
import { ROUTES } from './modules/index.ts';

function toExpressPath(openApiPath: string): string {
  return openApiPath.replace(/\{(\w+)\}/g, ':$1');
}

export function createApp(dependencies: Dependencies): Express {
  const app = express();
  app.set('trust proxy', dependencies.trustedProxyCount);
  // Each response is either `no-store` or has a `max-age`.
  app.set('etag', false);
  app.use(createRequestLog(dependencies.logger));
  app.use(helmet());
  app.use(createRequestLimit(dependencies.requestLimiter));
  // At the default level, gzip costs as much as the rest of a map request.
  app.use(compression({ level: 1 }));

  for (const route of ROUTES) {
    app[route.method](
      toExpressPath(route.path),
      route.createHandler(dependencies)
    );
  }

  app.use(() => {
    throw commonErrors.create('not_found', 'No route matches the request');
  });
  app.use(createErrorHandler(dependencies.logger));
  return app;
}
