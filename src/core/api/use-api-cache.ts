import { type InfiniteData, useQueryClient } from '@tanstack/react-query';
import { isEqual } from 'es-toolkit';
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
    updatePage: (items: readonly PageItem<Id>[]) => readonly PageItem<Id>[]
  ) => void;
}

/** A write marks a query as fresh, so an unchanged one must not be written. */
function discardIfUnchanged<Data>(
  data: Data,
  nextData: Data
): Data | undefined {
  return isEqual(data, nextData) ? undefined : nextData;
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
          (data) => data && discardIfUnchanged(data, updateData(data))
        );
      },
      updateItems(operationId, updatePage) {
        queryClient.setQueriesData<
          InfiniteData<Page<PageItem<typeof operationId>>>
        >(
          { queryKey: createQueryKey(operationId, accountId, 'pages') },
          (data) =>
            data &&
            discardIfUnchanged(data, {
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
