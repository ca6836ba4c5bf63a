import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useMemo,
  useState,
} from 'react';

import { connectivityStore } from '../connectivity/connectivity-store';
import { useRequiredContext } from '../required-context';
import { useServices } from '../services/services-context';
import { useSession } from '../session/session-context';
import { useStoreApi } from '../stores/use-store';
import { type ApiClient, createApiClient } from './api-client';

const ApiContext = createContext<ApiClient | null>(null);

export function useApi(): ApiClient {
  return useRequiredContext(ApiContext);
}

/** Supplies the session's client, and ends a session that the server rejects. */
export function ApiProvider({ children }: PropsWithChildren): ReactNode {
  const { apiUrl } = useServices();
  const { session, endSession } = useSession();
  const connectivity = useStoreApi(connectivityStore);
  const [rejectedToken, setRejectedToken] = useState<string>();
  const token = session?.token;

  const api = useMemo(
    () =>
      createApiClient({
        apiUrl,
        token,
        onError({ code }) {
          if (code === 'unauthenticated') setRejectedToken(token);
          if (code === 'network_error')
            connectivity.setState({ isServerReachable: false });
          if (code === 'timeout') connectivity.setState({ hasTimedOut: true });
        },
      }),
    [apiUrl, token, connectivity]
  );

  useEffect(() => {
    if (token && token === rejectedToken) void endSession();
  }, [token, rejectedToken, endSession]);

  return <ApiContext value={api}>{children}</ApiContext>;
}
