import { focusManager, type Query, QueryClient } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import {
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useState,
} from 'react';
import { AppState } from 'react-native';

import { useServices } from '../services/services-context';
import { AccountCachePurge } from './account-cache-purge';
import type { ApiError } from './api-error';
import { createCachePersister } from './query-cache-persistence';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
    queryMeta: {
      /** The log form needs it offline, so a full stored cache drops it last. */
      readonly isEssential?: boolean;
      /** Never stored, such as the result of each keystroke. */
      readonly isMemoryOnly?: boolean;
    };
  }
}

/** Up to version 0.2.0, this file held the cache, with its account's private data. */
const LEGACY_CACHE_FILE_NAME = 'query-cache.json';
const STALE_TIME_MS = 30_000;
const GARBAGE_COLLECTION_TIME_MS = 24 * 60 * 60 * 1000;

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        gcTime: GARBAGE_COLLECTION_TIME_MS,
        retry: (failureCount, error) => error.isTransient && failureCount < 1,
      },
      // While offline, a mutation fails at once instead of pausing.
      mutations: { networkMode: 'always' },
    },
  });
}

function shouldStoreQuery(query: Query): boolean {
  const isRefused = query.state.error?.isTransient === false;
  return (
    query.state.data !== undefined && !isRefused && !query.meta?.isMemoryOnly
  );
}

export function QueryProvider({ children }: PropsWithChildren): ReactNode {
  const { files, reportError } = useServices();
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => ({
    persister: createCachePersister(),
    maxAge: Infinity,
    // Another app version may expect other response shapes.
    buster: Constants.expoConfig?.version,
    dehydrateOptions: { shouldDehydrateQuery: shouldStoreQuery },
  }));

  useEffect(() => {
    files.remove(LEGACY_CACHE_FILE_NAME).catch(reportError);
  }, [files, reportError]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active')
    );
    return () => {
      subscription.remove();
      // Android can destroy the activity but keep `focusManager`. The next
      // root mounts after the `active` event, and would remain unfocused.
      focusManager.setFocused(undefined);
    };
  }, []);

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}
      // The stored cache can lack the last writes before the app was closed.
      onSuccess={() => queryClient.invalidateQueries({ refetchType: 'none' })}
    >
      {children}
      <AccountCachePurge persister={persistOptions.persister} />
    </PersistQueryClientProvider>
  );
}
