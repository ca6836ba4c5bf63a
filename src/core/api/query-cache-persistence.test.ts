import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFakeFileStorage } from '@/test/fake-services/storage';

import { createCachePersister } from './query-cache-persistence';

function createQuery(
  name,
  { dataUpdatedAt = 0, length = 1_500_000, ...values } = {}
) {
  return {
    queryKey: [name],
    state: { data: 'x'.repeat(length), dataUpdatedAt },
    ...values,
  };
}

async function storeAndRestore(queries) {
  const persister = createCachePersister(createFakeFileStorage());
  await persister.persistClient({ clientState: { queries, mutations: [] } });
  return (await persister.restoreClient()).clientState.queries;
}

async function getRestoredNames(queries) {
  return (await storeAndRestore(queries)).map((query) => query.queryKey[0]);
}

test('an oversized cache keeps its newest queries', async () => {
  const queries = [1, 2, 3, 4, 5].map((time) =>
    createQuery(`query ${time}`, { dataUpdatedAt: time })
  );

  expect(await getRestoredNames(queries)).toEqual(['query 5', 'query 4']);
});

test('an essential query outlasts newer ones', async () => {
  const queries = [
    createQuery('railroads', { meta: { isEssential: true } }),
    createQuery('newer', { dataUpdatedAt: 1 }),
    createQuery('newest', { dataUpdatedAt: 2 }),
  ];

  expect(await getRestoredNames(queries)).toEqual(['railroads', 'newest']);
});

test('the cache uses none of the AsyncStorage that holds the outbox', async () => {
  await storeAndRestore([createQuery('large', { length: 3_000_000 })]);

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('a query whose refetch failed is restored as loaded', async () => {
  const failedQuery = {
    queryKey: ['pins'],
    state: { data: [], status: 'error', error: {} },
  };

  expect(await storeAndRestore([failedQuery])).toMatchObject([
    { state: { status: 'success', error: null } },
  ]);
});
