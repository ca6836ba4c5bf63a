import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useMemo,
} from 'react';
import { io, type Socket } from 'socket.io-client';

import { connectivityStore } from '../connectivity/connectivity-store';
import { useServices } from '../services/services-context';
import { useSession } from '../session/session-context';
import { useStoreState } from '../stores/use-store';

const REFUSED_RETRY_INTERVAL_MS = 10_000;

export const SocketContext = createContext<Socket | null>(null);

/** Holds one socket per session, connected while the phone has a network. */
export function RealtimeProvider({ children }: PropsWithChildren): ReactNode {
  const { apiUrl } = useServices();
  const token = useSession().session?.token;
  const hasNetwork = useStoreState(
    connectivityStore,
    (state) => state.hasNetwork
  );

  const socket = useMemo(
    () =>
      io(apiUrl, {
        auth: { token },
        transports: ['websocket'],
        autoConnect: false,
        forceNew: true,
      }),
    [apiUrl, token]
  );

  useEffect(() => {
    if (!hasNetwork) return;
    socket.connect();
    // socket.io reconnects with backoff, except after the server refuses it.
    const timer = setInterval(() => {
      if (!socket.active) socket.connect();
    }, REFUSED_RETRY_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      socket.disconnect();
    };
  }, [socket, hasNetwork]);

  return <SocketContext value={socket}>{children}</SocketContext>;
}
