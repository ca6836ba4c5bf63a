import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** The owner of a set of store instances: the device, or one account. */
export interface StoreScope {
  readonly keyPrefix: string;
}

export interface Store<State> extends StoreApi<State> {
  /** Resolves when the first read of the stored state has ended, even in failure. */
  readonly hydration: Promise<void>;
  /**
   * Like `setState`, but after hydration. Resolves when the change is stored.
   * It repeats a failed read, and rejects rather than overwrite unread state.
   */
  readonly save: (update: (state: State) => Partial<State>) => Promise<void>;
}

interface Persistence<State> {
  readonly name: string;
  /** Increase it, and add `migrate`, whenever the shape of the state changes. */
  readonly version: number;
  readonly migrate?: (storedState: unknown, storedVersion: number) => State;
}

interface StoreOptions<State> {
  readonly scope: 'device' | 'account';
  readonly initialState: State;
  readonly persistence?: Persistence<State>;
}

export interface StoreDefinition<State> {
  readonly scope: 'device' | 'account';
  readonly getStore: (scope: StoreScope) => Store<State>;
}

function createMemoryStore<State>(initialState: State): Store<State> {
  const store = createStore<State>()(() => initialState);
  return {
    ...store,
    hydration: Promise.resolve(),
    save: async (update) => store.setState(update),
  };
}

function createPersistedStore<State>(
  initialState: State,
  persistence: Persistence<State>,
  scope: StoreScope
): Store<State> {
  let readError: unknown;
  const store = createStore<State>()(
    persist(() => initialState, {
      ...persistence,
      name: `${scope.keyPrefix}.${persistence.name}`,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
      onRehydrateStorage: () => (_state, error) => {
        // No later read can parse malformed JSON, so it may be overwritten.
        readError = error instanceof SyntaxError ? undefined : error;
      },
    })
  );
  const hydration = Promise.resolve(store.persist.rehydrate());
  let lastRead = hydration;

  async function save(update: (state: State) => Partial<State>): Promise<void> {
    lastRead = lastRead.then(() =>
      readError ? store.persist.rehydrate() : undefined
    );
    await lastRead;
    if (readError) throw readError;
    await store.setState(update);
  }

  return { ...store, hydration, save };
}

/** Declares a zustand store, of which each scope gets its own instance. */
export function defineStore<State>({
  initialState,
  persistence,
  ...options
}: StoreOptions<State>): StoreDefinition<State> {
  const stores = new WeakMap<StoreScope, Store<State>>();
  return {
    scope: options.scope,
    getStore(scope) {
      const store =
        stores.get(scope) ??
        (persistence
          ? createPersistedStore(initialState, persistence, scope)
          : createMemoryStore(initialState));
      stores.set(scope, store);
      return store;
    },
  };
}

/** Removes what every store of the scope with this `keyPrefix` has persisted. */
export async function removeStoredState(keyPrefix: string): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(
    keys.filter((key) => key.startsWith(`${keyPrefix}.`))
  );
}
