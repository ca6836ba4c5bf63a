import { createContext, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '../required-context';
import type { StoreDefinition } from './define-store';
import type { Store, StoreScope } from './persisted-store';

export const DeviceScopeContext = createContext<StoreScope | null>(null);
export const AccountScopeContext = createContext<StoreScope | null>(null);

export function useStoreApi<State>(
  definition: StoreDefinition<State>
): Store<State> {
  const scope = useRequiredContext(
    definition.scope === 'device' ? DeviceScopeContext : AccountScopeContext
  );
  return definition.getStore(scope);
}

export function useStoreState<State, Slice>(
  definition: StoreDefinition<State>,
  selector: (state: State) => Slice
): Slice {
  return useStore(useStoreApi(definition), selector);
}

export function useIsStoreHydrated<State>(
  definition: StoreDefinition<State>
): boolean {
  const store = useStoreApi(definition);
  const [hydratedStore, setHydratedStore] = useState<Store<State>>();
  useEffect(() => {
    void store.hydration.then(() => setHydratedStore(store));
  }, [store]);
  return hydratedStore === store;
}
