import AsyncStorage from '@react-native-async-storage/async-storage';

import { defineStore } from './define-store';
import { removeStoredState } from './persisted-store';

const listStore = defineStore({
  scope: 'account',
  initialState: { items: [] as string[] },
  persistence: { name: 'list', version: 1 },
});

function openStore() {
  return listStore.getStore({ keyPrefix: 'account' });
}

function addItem(store, item) {
  return store.saveState(({ items }) => ({ items: [...items, item] }));
}

async function readStoredItems() {
  const store = openStore();
  await store.hydration;
  return store.getState().items;
}

function failNextRead() {
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('I/O'));
}

beforeEach(() => addItem(openStore(), 'stored'));

test('a save before hydration keeps the stored items', async () => {
  await addItem(openStore(), 'new');

  expect(await readStoredItems()).toEqual(['stored', 'new']);
});

test('concurrent saves after a failed read keep the stored items', async () => {
  failNextRead();
  const store = openStore();

  await Promise.all([addItem(store, 'first'), addItem(store, 'second')]);

  expect(await readStoredItems()).toEqual(['stored', 'first', 'second']);
});

describe('a save while reads fail', () => {
  beforeEach(() => {
    failNextRead();
    failNextRead();
  });

  test('rejects', async () => {
    await expect(addItem(openStore(), 'new')).rejects.toThrow('I/O');
  });

  test('keeps the stored items', async () => {
    await Promise.allSettled([addItem(openStore(), 'new')]);

    expect(await readStoredItems()).toEqual(['stored']);
  });
});

test('malformed JSON does not block saves', async () => {
  await AsyncStorage.setItem('account.list', '{"state":');

  await addItem(openStore(), 'new');

  expect(await readStoredItems()).toEqual(['new']);
});

test('setState before hydration keeps the stored items', async () => {
  openStore().setState({ items: ['early'] });

  expect(await readStoredItems()).toEqual(['stored']);
});

test('setState after a failed read keeps the stored items', async () => {
  failNextRead();
  const store = openStore();
  await store.hydration;

  store.setState({ items: ['new'] });

  expect(await readStoredItems()).toEqual(['stored']);
});

test.each([
  ['malformed JSON', '{"state":'],
  ['a later version', '{"state":{"items":[1]},"version":2}'],
])('a save keeps a copy of %s', async (_name, json) => {
  await AsyncStorage.setItem('account.list', json);

  await addItem(openStore(), 'new');

  expect(await AsyncStorage.getItem('account.list.unreadable')).toBe(json);
});

function openVersion2Store(migrate) {
  return defineStore({
    scope: 'account',
    initialState: { names: [] },
    persistence: { name: 'list', version: 2, migrate },
  }).getStore({ keyPrefix: 'account' });
}

test('a later version migrates the stored state', async () => {
  const store = openVersion2Store(({ items }) => ({ names: items }));

  await store.hydration;

  expect(store.getState()).toEqual({ names: ['stored'] });
});

test('a save keeps a copy of a value whose migration throws', async () => {
  const store = openVersion2Store(() => {
    throw new Error('Unexpected shape');
  });

  await store.saveState(() => ({ names: ['new'] }));

  expect(await AsyncStorage.getItem('account.list.unreadable')).toBe(
    '{"state":{"items":["stored"]},"version":1}'
  );
});

test('a change after its scope is erased is not stored', async () => {
  const scope = { keyPrefix: 'account' };
  const store = listStore.getStore(scope);
  await addItem(store, 'first');
  await removeStoredState(scope);

  await addItem(store, 'late');

  expect(await readStoredItems()).toEqual([]);
});
