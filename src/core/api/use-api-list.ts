import {
  type InfiniteData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { useSession } from '../session/session-context';
import type { ApiClient } from './api-client';
import type { ApiError } from './api-error';
import { useApi } from './api-provider';
import { createQueryKey } from './query-keys';
import type { Input, Page, PagedOperationId, PageItem } from './types';

export type ApiList<Item> = UseInfiniteQueryResult<readonly Item[]>;

type ListQueryOptions<Item> = UseInfiniteQueryOptions<
  Page<Item>,
  ApiError,
  readonly Item[],
  QueryKey,
  string | null
>;

type ApiListOptions<Item> = Pick<
  ListQueryOptions<Item>,
  'enabled' | 'meta' | 'placeholderData' | 'staleTime' | 'refetchOnMount'
>;

interface PageRequest<Id extends PagedOperationId> {
  readonly operationId: Id;
  readonly input: Input<Id>;
  readonly cursor: string | null;
  readonly signal: AbortSignal;
}

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

/** The overload states what `PagedOperationId` ensures and tsc cannot infer. */
function fetchPage<Id extends PagedOperationId>(
  api: ApiClient,
  request: PageRequest<Id>
): Promise<Page<PageItem<Id>>>;
function fetchPage<Id extends PagedOperationId>(
  api: ApiClient,
  { operationId, input, cursor, signal }: PageRequest<Id>
): Promise<unknown> {
  const query = { ...input.query, cursor: cursor ?? undefined };
  return api.call<Id>(operationId, { ...input, query }, { signal });
}

/** Pages through a list. `data` holds the items of every loaded page. */
export function useApiList<Id extends PagedOperationId>(
  operationId: Id,
  input: Input<Id>,
  options?: ApiListOptions<PageItem<Id>>
): ApiList<PageItem<Id>> {
  const api = useApi();
  const { accountId } = useSession();
  const queryOptions: ListQueryOptions<PageItem<Id>> = {
    ...options,
    queryKey: createQueryKey(operationId, accountId, 'pages', input),
    queryFn: ({ pageParam: cursor, signal }) =>
      fetchPage(api, { operationId, input, cursor, signal }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
  };
  return useInfiniteQuery(queryOptions);
}
