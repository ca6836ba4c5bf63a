import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';

import { isTransientDatabaseError } from '../db/transient-error.ts';
import { PhotoStorageError } from '../gateways/photo-storage/photo-storage.ts';
import { createTooLargeError, MAX_JSON_BYTES } from './body.ts';
import { commonErrors, HttpError, RateLimitError } from './errors.ts';

/** Express, its router and its body parser mark a client error by `status`. */
function getClientErrorStatus(error: unknown): number | null {
  const status = error instanceof Error && 'status' in error && error.status;
  return typeof status === 'number' && status < 500 ? status : null;
}

function toHttpError(error: unknown, logger: Logger): HttpError {
  if (error instanceof HttpError) return error;
  const status = getClientErrorStatus(error);
  if (status === 413) return createTooLargeError(MAX_JSON_BYTES);
  if (status !== null) {
    return commonErrors.create('invalid_input', 'The request is malformed');
  }
  logger.error({ err: error }, 'Request failed');
  if (error instanceof PhotoStorageError) {
    return commonErrors.create('service_unavailable', error.message);
  }
  if (isTransientDatabaseError(error)) {
    return commonErrors.create(
      'service_unavailable',
      'The database is unavailable'
    );
  }
  return commonErrors.create('internal_error', 'The request failed');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.headersSent) return next(error);
    const { status, code, message, fields } = toHttpError(error, logger);
    if (error instanceof RateLimitError) {
      response.set('Retry-After', String(error.retryAfterSeconds));
    }
    response.set('Cache-Control', 'no-store');
    response.status(status).json({ code, message, fields });
  };
}
