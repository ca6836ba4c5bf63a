import AsyncStorage from '@react-native-async-storage/async-storage';

import { createCachePersister } from './query-cache-persistence';

function createQuery(
  name,
  { dataUpdatedAt = 0, length = 700_000, ...values } = {}
) {
  return {
    queryKey: [name],
    state: { data: 'x'.repeat(length), dataUpdatedAt },
    ...values,
  };
}

async function roundTripQueries(queries) {
  const persister = createCachePersister();
  await persister.persistClient({ clientState: { queries, mutations: [] } });
  return (await persister.restoreClient()).clientState.queries;
}

async function getRestoredNames(queries) {
  return (await roundTripQueries(queries)).map((query) => query.queryKey[0]);
}

test('an oversized cache keeps its newest queries', async () => {
  const queries = [1, 2, 3, 4, 5].map((time) =>
    createQuery(`query ${time}`, { dataUpdatedAt: time })
  );

  expect(await getRestoredNames(queries)).toEqual(['query 5', 'query 4']);
});

test('an essential query has priority over newer ones', async () => {
  const queries = [
    createQuery('railroads', { meta: { isEssential: true } }),
    createQuery('newer', { dataUpdatedAt: 1 }),
    createQuery('newest', { dataUpdatedAt: 2 }),
  ];

  expect(await getRestoredNames(queries)).toEqual(['railroads', 'newest']);
});

test('the cache is one value in AsyncStorage', async () => {
  await roundTripQueries([createQuery('pins'), createQuery('gallery')]);

  expect(await AsyncStorage.getAllKeys()).toEqual(['query-cache']);
});

test('a query whose UTF-8 exceeds 2 MB is not stored', async () => {
  const query = { queryKey: ['notes'], state: { data: '…'.repeat(700_000) } };

  expect(await roundTripQueries([query])).toEqual([]);
});

test('a query whose refetch failed is restored as loaded', async () => {
  const failedQuery = {
    queryKey: ['pins'],
    state: { data: [], status: 'error', error: {} },
  };

  expect(await roundTripQueries([failedQuery])).toMatchObject([
    { state: { status: 'success', error: null } },
  ]);
});
