import { createStore } from 'zustand';

import {
  createPersistedStore,
  type Persistence,
  type Store,
  type StoreScope,
} from './persisted-store';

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
    saveState: async (update) => store.setState(update),
  };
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
