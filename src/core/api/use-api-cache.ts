import {
  type InfiniteData,
  type QueryClient,
  type QueryKey,
  useQueryClient,
} from '@tanstack/react-query';
import { isEqual, noop } from 'es-toolkit';
import { useMemo } from 'react';

import { useSession } from '../session/session-context';
import { createQueryKey } from './query-keys';
import type {
  OperationId,
  Output,
  Page,
  PagedOperationId,
  PageItem,
} from './types';

export interface ApiCache {
  /** Refetches the operations' mounted queries, and marks the rest stale. */
  readonly invalidate: (operationIds: readonly OperationId[]) => Promise<void>;
  /**
   * Rewrites every cached `useApiQuery` response of the operation, and each one
   * in flight when it arrives. So `updateData` must be idempotent.
   */
  readonly update: <Id extends OperationId>(
    operationId: Id,
    updateData: (data: Output<Id>) => Output<Id>
  ) => void;
  /** Like `update`, for every `useApiList` page of the operation. */
  readonly updateItems: <Id extends PagedOperationId>(
    operationId: Id,
    updatePage: (items: readonly PageItem<Id>[]) => readonly PageItem<Id>[]
  ) => void;
}

function updateQueries<Data>(
  queryClient: QueryClient,
  keyPrefix: QueryKey,
  updateData: (data: Data) => Data
): void {
  function updateQuery(queryKey: QueryKey): void {
    queryClient.setQueryData<Data>(queryKey, (data) => {
      const nextData = data && updateData(data);
      // A write marks a query as fresh, so an unchanged one must not be written.
      return isEqual(data, nextData) ? undefined : nextData;
    });
  }

  const queries = queryClient.getQueryCache().findAll({ queryKey: keyPrefix });
  for (const { queryKey, state, promise } of queries) {
    updateQuery(queryKey);
    // The response can predate the update, and replaces the cached data.
    if (state.fetchStatus === 'fetching')
      void promise?.then(() => updateQuery(queryKey), noop);
  }
}

export function useApiCache(): ApiCache {
  const queryClient = useQueryClient();
  const { accountId } = useSession();

  return useMemo(
    (): ApiCache => ({
      async invalidate(operationIds) {
        await Promise.all(
          operationIds.map((id) =>
            queryClient.invalidateQueries({ queryKey: [id] })
          )
        );
      },
      update(operationId, updateData) {
        updateQueries(
          queryClient,
          createQueryKey(operationId, accountId, 'single'),
          updateData
        );
      },
      updateItems(operationId, updatePage) {
        updateQueries<InfiniteData<Page<PageItem<typeof operationId>>>>(
          queryClient,
          createQueryKey(operationId, accountId, 'pages'),
          (data) => ({
            ...data,
            pages: data.pages.map((page) => ({
              ...page,
              items: updatePage(page.items),
            })),
          })
        );
      },
    }),
    [queryClient, accountId]
  );
}
