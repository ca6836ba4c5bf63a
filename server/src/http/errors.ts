export type FieldErrors = Readonly<Record<string, string>>;

/** A refusal, sent as `{ code, message, fields }` with `status`. */
export class HttpError extends Error {
  readonly status: number;
  readonly code: string;
  readonly fields: FieldErrors | undefined;

  constructor(
    refusal: Pick<HttpError, 'status' | 'code' | 'message' | 'fields'>
  ) {
    super(refusal.message);
    this.status = refusal.status;
    this.code = refusal.code;
    this.fields = refusal.fields;
  }
}

/** A 429, sent with a `Retry-After` header. */
export class RateLimitError extends HttpError {
  readonly retryAfterSeconds: number;

  constructor(message: string, retryAfterSeconds: number) {
    super(commonErrors.create('rate_limited', message));
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export interface ErrorCatalog<Code extends string> {
  readonly codes: readonly string[];
  readonly create: (
    code: Code,
    message: string,
    fields?: FieldErrors
  ) => HttpError;
}

/** Declares a module's refusals. The OpenAPI file lists their codes. */
export function defineErrors<Code extends string>(
  statuses: Readonly<Record<Code, number>>
): ErrorCatalog<Code> {
  return {
    codes: Object.keys(statuses),
    create: (code, message, fields) =>
      new HttpError({ status: statuses[code], code, message, fields }),
  };
}

export const commonErrors = defineErrors({
  invalid_input: 400,
  unauthenticated: 401,
  forbidden: 403,
  handle_required: 403,
  account_suspended: 403,
  deletion_pending: 403,
  not_found: 404,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
});

export function createNotFoundError(
  resourceName: string,
  id: string | number
): HttpError {
  return commonErrors.create('not_found', `No ${resourceName} has id ${id}`);
}
