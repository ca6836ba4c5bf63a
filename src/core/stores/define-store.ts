import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** The owner of a set of store instances: the device, or one account. */
export interface StoreScope {
  readonly keyPrefix: string;
}

export interface Store<State> extends StoreApi<State> {
  /** Resolves when the stored state has replaced the initial state. */
  readonly hydration: Promise<void>;
  /** Like `setState`, but after hydration. Resolves when the change is stored. */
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

function createScopedStore<State>(
  { initialState, persistence }: StoreOptions<State>,
  scope: StoreScope
): Store<State> {
  const persistedStore =
    persistence &&
    createStore<State>()(
      persist(() => initialState, {
        ...persistence,
        name: `${scope.keyPrefix}.${persistence.name}`,
        storage: createJSONStorage(() => AsyncStorage),
        skipHydration: true,
      })
    );
  const store = persistedStore ?? createStore<State>()(() => initialState);
  const hydration = Promise.resolve(persistedStore?.persist.rehydrate());

  async function save(update: (state: State) => Partial<State>): Promise<void> {
    await hydration;
    await store.setState(update);
  }

  return { ...store, hydration, save };
}

/** Declares a zustand store, of which each scope gets its own instance. */
export function defineStore<State>(
  options: StoreOptions<State>
): StoreDefinition<State> {
  const stores = new WeakMap<StoreScope, Store<State>>();
  return {
    scope: options.scope,
    getStore(scope) {
      const store = stores.get(scope) ?? createScopedStore(options, scope);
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
