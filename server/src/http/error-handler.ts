import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';

import { commonErrors, HttpError } from './errors.ts';

/** Express, its router and its body parser mark a client error by `status`. */
function getClientErrorStatus(error: unknown): number | null {
  const status = error instanceof Error && 'status' in error && error.status;
  return typeof status === 'number' && status < 500 ? status : null;
}

function toHttpError(error: unknown, logger: Logger): HttpError {
  if (error instanceof HttpError) return error;
  const status = getClientErrorStatus(error);
  if (status === 413) {
    return commonErrors.create('payload_too_large', 'The body is too large');
  }
  if (status !== null) {
    return commonErrors.create('invalid_input', 'The request is malformed');
  }
  logger.error({ err: error }, 'Request failed');
  return commonErrors.create('internal_error', 'The request failed');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.headersSent) return next(error);
    const { status, code, message, fields } = toHttpError(error, logger);
    response.status(status).json({ code, message, fields });
  };
}
