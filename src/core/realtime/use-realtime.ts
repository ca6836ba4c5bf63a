import {
  useCallback,
  useEffect,
  useEffectEvent,
  useSyncExternalStore,
} from 'react';

import type { Schemas } from '../api/types';
import { useRequiredContext } from '../required-context';
import { SocketContext } from './realtime-provider';

/** `connect` fires on the first connection and on each reconnection. */
type ServerEvents = Schemas['ServerEvents'] & { connect: undefined };

export function useServerEvent<Name extends keyof ServerEvents>(
  name: Name,
  listener: (payload: ServerEvents[Name]) => void
): void {
  const socket = useRequiredContext(SocketContext);
  const handleEvent = useEffectEvent(listener);
  useEffect(() => {
    const forwardEvent = (payload: ServerEvents[Name]): void =>
      handleEvent(payload);
    socket.on<string>(name, forwardEvent);
    return () => void socket.off<string>(name, forwardEvent);
  }, [socket, name]);
}

export function useIsRealtimeConnected(): boolean {
  const socket = useRequiredContext(SocketContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      socket.on('connect', onChange).on('disconnect', onChange);
      return () =>
        void socket.off('connect', onChange).off('disconnect', onChange);
    },
    [socket]
  );
  return useSyncExternalStore(subscribe, () => socket.connected);
}
