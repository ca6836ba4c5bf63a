import type { QueryKey } from '@tanstack/react-query';

import type { OperationId } from './types';

/**
 * A key holds `accountId`, so accounts share no cache entry. A `placeholderData`
 * function still receives the previous account's data: see `usePreviousData`.
 *
 * @param shape - `single` for one response, `pages` for a paged list.
 * @param input - Omit it for a prefix that matches every input.
 */
export function createQueryKey(
  operationId: OperationId,
  accountId: string,
  shape: 'single' | 'pages',
  input: object = {}
): QueryKey {
  return [operationId, accountId, shape, input];
}

export function isAccountQuery(
  query: { readonly queryKey: QueryKey },
  accountId: string
): boolean {
  return query.queryKey[1] === accountId;
}
