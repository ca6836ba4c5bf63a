import { type InfiniteData, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useSession } from '../session/session-context';
import { createQueryKey } from './query-keys';
import type {
  Input,
  OperationId,
  Output,
  Page,
  PagedOperationId,
  PageItem,
} from './types';

export interface ApiCache {
  /** Refetches the operations' mounted queries, and marks the rest stale. */
  readonly invalidate: (operationIds: readonly OperationId[]) => Promise<void>;
  readonly set: <Id extends OperationId>(
    operationId: Id,
    input: Input<Id>,
    data: Output<Id>
  ) => void;
  /** Rewrites every cached `useApiQuery` response of the operation. */
  readonly update: <Id extends OperationId>(
    operationId: Id,
    updateData: (data: Output<Id>) => Output<Id>
  ) => void;
  /** Rewrites every cached `useApiList` page of the operation. */
  readonly updateItems: <Id extends PagedOperationId>(
    operationId: Id,
    updatePage: (
      items: readonly PageItem<Id>[],
      pageIndex: number
    ) => readonly PageItem<Id>[]
  ) => void;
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
      set(operationId, input, data) {
        queryClient.setQueryData(
          createQueryKey(operationId, accountId, 'single', input),
          data
        );
      },
      update(operationId, updateData) {
        queryClient.setQueriesData<Output<typeof operationId>>(
          { queryKey: createQueryKey(operationId, accountId, 'single') },
          (data) => data && updateData(data)
        );
      },
      updateItems(operationId, updatePage) {
        queryClient.setQueriesData<
          InfiniteData<Page<PageItem<typeof operationId>>>
        >(
          { queryKey: createQueryKey(operationId, accountId, 'pages') },
          (data) =>
            data && {
              ...data,
              pages: data.pages.map((page, index) => ({
                ...page,
                items: updatePage(page.items, index),
              })),
            }
        );
      },
    }),
    [queryClient, accountId]
  );
}
