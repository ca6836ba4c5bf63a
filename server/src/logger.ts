import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import { type DestinationStream, type Logger, pino } from 'pino';

const DATA_EXCEPTION_SQLSTATE_CLASS = '22';

/**
 * Keeps only an error's identity. A Drizzle error's message holds the query
 * parameters, a driver error's properties hold column values, and the message
 * of a data exception quotes the refused value.
 */
function serializeError(error: unknown): object {
  if (error instanceof DrizzleQueryError) {
    return { ...serializeError(error.cause), query: error.query };
  }
  if (error instanceof pg.DatabaseError) {
    const { code, routine, message } = error;
    const quotesValue = code?.startsWith(DATA_EXCEPTION_SQLSTATE_CLASS);
    return { code, routine, message: quotesValue ? undefined : message };
  }
  if (error instanceof Error) {
    return {
      type: error.name,
      code: 'code' in error ? error.code : undefined,
      message: error.message,
      stack: error.stack,
      cause: error.cause ? serializeError(error.cause) : undefined,
    };
  }
  // pg-boss reports a worker's error as a plain object.
  const hasMessage = error instanceof Object && 'message' in error;
  return {
    type: typeof error,
    message: hasMessage ? error.message : undefined,
  };
}

export function createLogger(
  level: string,
  destination?: DestinationStream
): Logger {
  const options = {
    level,
    serializers: { err: serializeError },
    // pino uses the raw message of the error at this key as the default message.
    errorKey: 'unused',
  };
  return pino(options, destination);
}
