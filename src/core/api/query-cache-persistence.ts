import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type {
  PersistedClient,
  Persister,
} from '@tanstack/react-query-persist-client';
import { orderBy } from 'es-toolkit';

const CACHE_KEY = 'query-cache';
const SAVE_INTERVAL_MS = 2000;
/**
 * Android reads no AsyncStorage value above 2 MB, and holds 6 MB in all. The
 * rest is for the outbox and the other stores.
 */
const MAX_CACHE_BYTES = 1_900_000;

/** Keeps the essential queries, then the newest, within `MAX_CACHE_BYTES`. */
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
  const encoder = new TextEncoder();
  let remainingBytes = MAX_CACHE_BYTES;
  for (const query of rankedQueries) {
    // A query whose last refetch failed is restored with its data, not its error.
    const state = { ...query.state, status: 'success', error: null };
    const storedQuery = { ...query, state };
    const { byteLength } = encoder.encode(JSON.stringify(storedQuery));
    if (byteLength > remainingBytes) continue;
    remainingBytes -= byteLength;
    queries.push(storedQuery);
  }
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

export function createCachePersister(): Persister {
  return createAsyncStoragePersister({
    key: CACHE_KEY,
    throttleTime: SAVE_INTERVAL_MS,
    serialize: serializeCache,
    storage: AsyncStorage,
  });
}
