import type { NetworkService } from '@/core/services/app-services';

export interface FakeNetwork extends NetworkService {
  readonly setConnected: (isConnected: boolean) => void;
}

export function createFakeNetwork({
  isInitiallyConnected = true,
} = {}): FakeNetwork {
  const listeners = new Set<(isConnected: boolean) => void>();
  let currentState = isInitiallyConnected;
  return {
    subscribe: (listener) => {
      listeners.add(listener);
      listener(currentState);
      return () => void listeners.delete(listener);
    },
    setConnected: (isConnected) => {
      currentState = isConnected;
      listeners.forEach((listener) => listener(isConnected));
    },
  };
}
