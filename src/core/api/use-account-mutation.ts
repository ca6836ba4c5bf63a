import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';

import { useSession } from '../session/session-context';

/**
 * A pending mutation takes the options of each new render, unless its key
 * changes. With the account in the key, a response that arrives after a
 * sign-out never reaches the cache and stores of the next account.
 */
export function useAccountMutation<Data, Failure = Error, Variables = void>({
  mutationKey = [],
  ...options
}: UseMutationOptions<Data, Failure, Variables>): UseMutationResult<
  Data,
  Failure,
  Variables
> {
  const { accountId } = useSession();
  return useMutation({ ...options, mutationKey: [...mutationKey, accountId] });
}
