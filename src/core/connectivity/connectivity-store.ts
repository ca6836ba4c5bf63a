import { defineStore } from '../stores/define-store';
import { useStoreState } from '../stores/use-store';

interface Connectivity {
  readonly hasNetwork: boolean;
  /** False after a `network_error` or a failed health check, even with `hasNetwork`. */
  readonly isServerReachable: boolean;
  /** A request timed out. A health check determines whether the network caused it. */
  readonly hasTimedOut: boolean;
}

export const REACHABLE_STATE = { isServerReachable: true, hasTimedOut: false };

export const connectivityStore = defineStore<Connectivity>({
  scope: 'device',
  initialState: { hasNetwork: true, ...REACHABLE_STATE },
});

export function useIsOnline(): boolean {
  return useStoreState(
    connectivityStore,
    (state) => state.hasNetwork && state.isServerReachable
  );
}
