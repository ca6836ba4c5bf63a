import { create } from 'axios';
import { compact } from 'es-toolkit';

import { ApiError, toApiError } from './api-error';
import { ENDPOINTS } from './generated/endpoints';
import type { Input, OperationId, Output } from './types';

const REQUEST_TIMEOUT_MS = 20_000;
const PATH_TEMPLATES = new Set<string>(
  Object.values(ENDPOINTS).map(({ path }) => path)
);
const EMPTY_OR_DOT_SEGMENT_PATTERN = /\/\.{0,2}(\/|$)/;

interface CallOptions {
  readonly signal?: AbortSignal;
  readonly timeoutMs?: number;
}

export interface ApiClient {
  /** @throws ApiError */
  readonly call: <Id extends OperationId>(
    operationId: Id,
    input: Input<Id>,
    options?: CallOptions
  ) => Promise<Output<Id>>;
}

interface ApiClientOptions {
  readonly apiUrl: string;
  readonly token?: string;
  /** Not called for a request that its caller aborted. */
  readonly onError?: (error: ApiError) => void;
}

interface RequestParts {
  readonly path?: Readonly<Record<string, string | number>>;
  readonly query?: object;
  readonly body?: unknown;
}

/**
 * @throws ApiError if a parameter, which can come from a link, makes the path
 * address another endpoint, as the id `changes` does in `/sightings/{id}`.
 */
function fillPath(template: string, { path }: RequestParts): string {
  const url = template.replace(/\{(\w+)\}/g, (_placeholder, name: string) =>
    encodeURIComponent(path?.[name] ?? '')
  );
  const isOtherEndpoint =
    url !== template && PATH_TEMPLATES.has(url.toLowerCase());
  if (isOtherEndpoint || EMPTY_OR_DOT_SEGMENT_PATTERN.test(url))
    throw new ApiError('not_found', 404);
  return url;
}

export function getAuthorizationHeaders(
  token: string | undefined
): Record<string, string> | undefined {
  return token ? { Authorization: `Bearer ${token}` } : undefined;
}

/** A client is bound to one token, so a request never changes accounts. */
export function createApiClient({
  apiUrl,
  token,
  onError,
}: ApiClientOptions): ApiClient {
  const http = create({
    baseURL: apiUrl,
    headers: getAuthorizationHeaders(token),
    // Express reads `a=1&a=2` as a list, and ignores axios's default `a[]=1`.
    paramsSerializer: { indexes: null },
  });

  return {
    async call<Id extends OperationId>(
      operationId: Id,
      input: RequestParts,
      options?: CallOptions
    ) {
      const { method, path } = ENDPOINTS[operationId];
      const url = fillPath(path, input);
      // axios's own `timeout` ends as a network error on Android.
      const timeoutSignal = AbortSignal.timeout(
        options?.timeoutMs ?? REQUEST_TIMEOUT_MS
      );
      try {
        const response = await http.request<Output<Id>>({
          method,
          url,
          params: input.query,
          data: input.body,
          signal: AbortSignal.any(compact([timeoutSignal, options?.signal])),
        });
        return response.data;
      } catch (error) {
        const apiError = timeoutSignal.aborted
          ? new ApiError('timeout', null)
          : toApiError(error);
        if (!options?.signal?.aborted) onError?.(apiError);
        throw apiError;
      }
    },
  };
}
