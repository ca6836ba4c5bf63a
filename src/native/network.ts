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
    let lastState: boolean | undefined;
    // Android also emits an event when only the signal strength changes.
    function reportChange(state: boolean): void {
      if (state !== lastState) listener(state);
      lastState = state;
    }
    const subscription = addNetworkStateListener((state) => {
      isInitialStateStale = true;
      reportChange(isConnected(state));
    });
    void getNetworkStateAsync()
      .then(isConnected, () => true)
      .then((initialState) => {
        if (!isInitialStateStale) reportChange(initialState);
      });
    return () => {
      isInitialStateStale = true;
      subscription.remove();
    };
  },
};
