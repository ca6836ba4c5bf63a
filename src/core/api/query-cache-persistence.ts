import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type {
  PersistedClient,
  Persister,
} from '@tanstack/react-query-persist-client';
import { orderBy } from 'es-toolkit';

import type { FileStorage } from '../services/storage';

const CACHE_FILE_NAME = 'query-cache.json';
const SAVE_INTERVAL_MS = 2000;
const MAX_CACHE_LENGTH = 4_000_000;

/** Keeps the essential queries, then the newest, within `MAX_CACHE_LENGTH` characters. */
function serializeCache(client: PersistedClient): string {
  const rankedQueries = orderBy(
    client.clientState.queries,
    [
      (query) => Boolean(query.meta?.isEssential),
      (query) => query.state.dataUpdatedAt,
    ],
    ['desc', 'desc']
  );
  const queries = [];
  let remainingLength = MAX_CACHE_LENGTH;
  for (const query of rankedQueries) {
    // A query whose last refetch failed is restored with its data, not its error.
    const state = { ...query.state, status: 'success', error: null };
    const { length } = JSON.stringify(state);
    if (length > remainingLength) continue;
    remainingLength -= length;
    queries.push({ ...query, state });
  }
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

/** The cache has its own file, so it cannot use up the outbox's AsyncStorage. */
export function createCachePersister(files: FileStorage): Persister {
  return createAsyncStoragePersister({
    key: CACHE_FILE_NAME,
    throttleTime: SAVE_INTERVAL_MS,
    serialize: serializeCache,
    storage: {
      getItem: files.readText,
      setItem: files.writeText,
      removeItem: files.remove,
    },
  });
}
