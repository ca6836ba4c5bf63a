import {
  type Query,
  useIsRestoring,
  useQueryClient,
} from '@tanstack/react-query';
import type { Persister } from '@tanstack/react-query-persist-client';
import { Image } from 'expo-image';
import { useEffect, useRef } from 'react';

import { useServices } from '../services/services-context';
import { useSession } from '../session/session-context';
import { isAccountQuery } from './query-keys';

interface AccountCachePurgeProps {
  readonly persister: Persister;
}

/** Removes the responses and photos that were cached for another account. */
export function AccountCachePurge({ persister }: AccountCachePurgeProps): null {
  const { reportError } = useServices();
  const { session, accountId } = useSession();
  const queryClient = useQueryClient();
  const isRestoring = useIsRestoring();
  const previousUserIdRef = useRef(session?.userId);

  // The stored cache is another account's if the app ended right after sign-out.
  useEffect(() => {
    if (isRestoring) return;
    const filters = {
      predicate: (query: Query) => !isAccountQuery(query, accountId),
    };
    if (queryClient.getQueryCache().findAll(filters).length === 0) return;
    Promise.resolve(persister.removeClient()).catch(reportError);
    queryClient.removeQueries(filters);
  }, [queryClient, persister, accountId, isRestoring, reportError]);

  useEffect(() => {
    const previousUserId = previousUserIdRef.current;
    previousUserIdRef.current = session?.userId;
    if (previousUserId === undefined || previousUserId === accountId) return;
    queryClient.getMutationCache().clear();
    Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]).catch(
      reportError
    );
  }, [queryClient, session, accountId, reportError]);

  return null;
}
