import {
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useSession } from '../session/session-context';
import type { ApiError } from './api-error';
import { useApi } from './api-provider';
import { createQueryKey } from './query-keys';
import type { Input, OperationId, Output } from './types';

export type ApiQueryOptions<Id extends OperationId, Data> = Omit<
  UseQueryOptions<Output<Id>, ApiError, Data>,
  'queryKey' | 'queryFn'
>;

export function useApiQuery<Id extends OperationId, Data = Output<Id>>(
  operationId: Id,
  input: Input<Id>,
  options?: ApiQueryOptions<Id, Data>
): UseQueryResult<Data> {
  const api = useApi();
  const { accountId } = useSession();
  return useQuery({
    ...options,
    queryKey: createQueryKey(operationId, accountId, 'single', input),
    queryFn: ({ signal }) => api.call(operationId, input, { signal }),
  });
}
