import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
} from 'expo-network';

import type { NetworkService } from '@/core/services/app-services';

/** An unknown state counts as connected: a failed request corrects it. */
function isConnected(state: NetworkState): boolean {
  return state.isConnected !== false;
}

export const network: NetworkService = {
  subscribe: (listener) => {
    let isInitialStateStale = false;
    const subscription = addNetworkStateListener((state) => {
      isInitialStateStale = true;
      listener(isConnected(state));
    });
    void getNetworkStateAsync()
      .then(isConnected, () => true)
      .then((initialState) => {
        if (!isInitialStateStale) listener(initialState);
      });
    return () => {
      isInitialStateStale = true;
      subscription.remove();
    };
  },
};
