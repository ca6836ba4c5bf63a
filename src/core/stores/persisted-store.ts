import AsyncStorage from '@react-native-async-storage/async-storage';
import { attempt } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand';
import { persist, type StorageValue } from 'zustand/middleware';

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
  readonly saveState: (
    update: (state: State) => Partial<State>
  ) => Promise<void>;
}

export interface Persistence<State> {
  readonly name: string;
  /** Increase it, and add `migrate`, whenever the shape of the state changes. */
  readonly version: number;
  readonly migrate?: (storedState: unknown, storedVersion: number) => State;
}

const erasedScopes = new WeakSet<StoreScope>();

function getStorageKey(keyPrefix: string, name: string): string {
  return `${keyPrefix}.${name}`;
}

/** @returns null for a version that `persistence` has no migration for. */
function parseValue<State>(
  json: string,
  { version, migrate }: Persistence<State>
): StorageValue<State> | null {
  const value: StorageValue<State> = JSON.parse(json);
  const storedVersion = value.version ?? Infinity;
  if (storedVersion === version) return value;
  return migrate && storedVersion < version
    ? { state: migrate(value.state, storedVersion), version }
    : null;
}

/**
 * A value that is malformed, or that cannot be migrated, is copied to
 * `<key>.unreadable` and counts as absent.
 */
async function readValue<State>(
  key: string,
  persistence: Persistence<State>
): Promise<StorageValue<State> | null> {
  const json = await AsyncStorage.getItem(key);
  if (json === null) return null;
  const [, value] = attempt(() => parseValue(json, persistence));
  if (!value) await AsyncStorage.setItem(`${key}.unreadable`, json);
  return value;
}

/** A store in AsyncStorage, which writes nothing until a read has succeeded. */
export function createPersistedStore<State>(
  initialState: State,
  persistence: Persistence<State>,
  scope: StoreScope
): Store<State> {
  let isRead = false;
  let readError: unknown;
  const store = createStore<State>()(
    persist(() => initialState, {
      version: persistence.version,
      name: getStorageKey(scope.keyPrefix, persistence.name),
      storage: {
        getItem: (key) => readValue(key, persistence),
        setItem: (key, value) =>
          isRead &&
          !erasedScopes.has(scope) &&
          AsyncStorage.setItem(key, JSON.stringify(value)),
        removeItem: AsyncStorage.removeItem,
      },
      skipHydration: true,
      onRehydrateStorage: () => (state, error) => {
        isRead = state !== undefined;
        readError = error;
      },
    })
  );
  const hydration = Promise.resolve(store.persist.rehydrate());
  let lastRead = hydration;

  async function saveState(
    update: (state: State) => Partial<State>
  ): Promise<void> {
    lastRead = lastRead.then(() =>
      isRead ? undefined : store.persist.rehydrate()
    );
    await lastRead;
    if (!isRead) throw readError;
    await store.setState(update);
  }

  return { ...store, hydration, saveState };
}

/** Removes what the stores of `scope` have persisted, and stops their later writes. */
export async function removeStoredState(scope: StoreScope): Promise<void> {
  erasedScopes.add(scope);
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(
    keys.filter((key) => key.startsWith(getStorageKey(scope.keyPrefix, '')))
  );
}
