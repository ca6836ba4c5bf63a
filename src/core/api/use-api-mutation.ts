import type {
  UseMutationOptions,
  UseMutationResult,
} from '@tanstack/react-query';

import type { ApiError } from './api-error';
import { useApi } from './api-provider';
import type { Input, OperationId, Output } from './types';
import { useAccountMutation } from './use-account-mutation';
import { useApiCache } from './use-api-cache';

interface ApiMutationOptions<Id extends OperationId> extends Omit<
  UseMutationOptions<Output<Id>, ApiError, Input<Id>>,
  'mutationFn' | 'onSettled'
> {
  /** Refetched after success or failure. */
  readonly invalidates?: readonly OperationId[];
}

export function useApiMutation<Id extends OperationId>(
  operationId: Id,
  { invalidates = [], ...options }: ApiMutationOptions<Id> = {}
): UseMutationResult<Output<Id>, ApiError, Input<Id>> {
  const api = useApi();
  const cache = useApiCache();
  return useAccountMutation({
    ...options,
    mutationFn: (input) => api.call(operationId, input),
    onSettled: () => void cache.invalidate(invalidates),
  });
}
