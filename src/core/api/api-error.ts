import { isAxiosError } from 'axios';

import type { Schemas } from './types';

export type ErrorCode =
  Schemas['ErrorResponse']['code'] | 'network_error' | 'timeout';

/** The one error that an API call rejects with. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    /** Null when no response arrived. */
    readonly status: number | null
  ) {
    super(`API request failed with code ${code} and status ${status}`);
  }

  /** True when the same request may succeed later. */
  get isTransient(): boolean {
    return this.status === null || this.status === 429 || this.status >= 500;
  }
}

export function toApiError(error: unknown): ApiError {
  if (!isAxiosError<Partial<Schemas['ErrorResponse']> | null>(error))
    throw error;
  const { response } = error;
  if (!response) return new ApiError('network_error', null);
  // A proxy's error page has no `code`.
  const code = response.data?.code ?? 'internal_error';
  return new ApiError(code, response.status);
}
