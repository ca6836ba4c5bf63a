import {
  type InfiniteData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { useSession } from '../session/session-context';
import type { ApiError } from './api-error';
import { useApi } from './api-provider';
import { createQueryKey } from './query-keys';
import type { Input, Page, PagedOperationId, PageItem } from './types';

export type ApiList<Item> = UseInfiniteQueryResult<readonly Item[]>;

type ApiListOptions<Item> = Pick<
  UseInfiniteQueryOptions<
    Page<Item>,
    ApiError,
    readonly Item[],
    QueryKey,
    string | null
  >,
  | 'enabled'
  | 'meta'
  | 'placeholderData'
  | 'staleTime'
  | 'gcTime'
  | 'refetchOnMount'
>;

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

/** Pages through a list. `data` holds the items of every loaded page. */
export function useApiList<Id extends PagedOperationId>(
  operationId: Id,
  input: Input<Id>,
  options?: ApiListOptions<PageItem<Id>>
): ApiList<PageItem<Id>>;
export function useApiList(
  operationId: PagedOperationId,
  input: Input<PagedOperationId>,
  options?: object
): ApiList<unknown> {
  const api = useApi();
  const { accountId } = useSession();
  return useInfiniteQuery({
    ...options,
    queryKey: createQueryKey(operationId, accountId, 'pages', input),
    queryFn: ({ pageParam, signal }): Promise<Page<unknown>> => {
      const query = { ...input.query, cursor: pageParam ?? undefined };
      return api.call(operationId, { ...input, query }, { signal });
    },
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
  });
}
