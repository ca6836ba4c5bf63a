import { onlineManager } from '@tanstack/react-query';
import { delay, noop } from 'es-toolkit';
import { useEffect } from 'react';

import type { ApiClient } from '../api/api-client';
import { useApi } from '../api/api-provider';
import { useServices } from '../services/services-context';
import { useStoreApi, useStoreState } from '../stores/use-store';
import {
  connectivityStore,
  REACHABLE_STATE,
  useIsOnline,
} from './connectivity-store';

const PROBE_INTERVAL_MS = 4000;
const PROBE_TIMEOUT_MS = 8000;

/** Runs health checks, one at a time. Rejects when `signal` aborts. */
async function probeServer(
  api: ApiClient,
  signal: AbortSignal,
  onResult: (isHealthy: boolean) => void
): Promise<never> {
  for (;;) {
    await delay(PROBE_INTERVAL_MS, { signal });
    const isHealthy = await api
      .call('getHealth', {}, { signal, timeoutMs: PROBE_TIMEOUT_MS })
      .then(
        () => true,
        () => false
      );
    if (!signal.aborted) onResult(isHealthy);
  }
}

/** Keeps the connectivity store and react-query's online state current. */
export function ConnectivityMonitor(): null {
  const { network } = useServices();
  const api = useApi();
  const store = useStoreApi(connectivityStore);
  const isOnline = useIsOnline();
  const shouldProbe = useStoreState(
    connectivityStore,
    (state) =>
      state.hasNetwork && (!state.isServerReachable || state.hasTimedOut)
  );

  useEffect(
    () =>
      network.subscribe((hasNetwork) =>
        store.setState({ hasNetwork, ...REACHABLE_STATE })
      ),
    [network, store]
  );

  useEffect(() => onlineManager.setOnline(isOnline), [isOnline]);

  useEffect(() => {
    if (!shouldProbe) return;
    const controller = new AbortController();
    probeServer(api, controller.signal, (isHealthy) =>
      store.setState(isHealthy ? REACHABLE_STATE : { isServerReachable: false })
    ).catch(noop);
    return () => controller.abort();
  }, [shouldProbe, api, store]);

  return null;
}
