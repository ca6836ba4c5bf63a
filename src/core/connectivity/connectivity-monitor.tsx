import { onlineManager } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { useEffect } from 'react';

import { useApi } from '../api/api-provider';
import { useServices } from '../services/services-context';
import { useStoreApi, useStoreState } from '../stores/use-store';
import { connectivityStore, useIsOnline } from './connectivity-store';

const PROBE_INTERVAL_MS = 4000;

/** Keeps the connectivity store and react-query's online state current. */
export function ConnectivityMonitor(): null {
  const { network } = useServices();
  const api = useApi();
  const store = useStoreApi(connectivityStore);
  const isOnline = useIsOnline();
  const shouldProbe = useStoreState(
    connectivityStore,
    (state) => state.hasNetwork && !state.isServerReachable
  );

  useEffect(
    () =>
      network.subscribe((hasNetwork) =>
        store.setState({ hasNetwork, isServerReachable: true })
      ),
    [network, store]
  );

  useEffect(() => onlineManager.setOnline(isOnline), [isOnline]);

  useEffect(() => {
    if (!shouldProbe) return;
    const timer = setInterval(() => {
      api
        .call('getHealth', {})
        .then(() => store.setState({ isServerReachable: true }), noop);
    }, PROBE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [shouldProbe, api, store]);

  return null;
}
