import { connect, createServer, type Socket } from 'node:net';

import { noop } from 'es-toolkit';
import { onTestFinished } from 'vitest';

import { listenOnLoopback } from '../../dev/listen.ts';

/** Forwards TCP to the host of `targetUrl`, until the test injects a fault. */
export async function startTcpProxy(targetUrl: string) {
  const target = new URL(targetUrl);
  const sockets = new Set<Socket>();
  let state: 'forwarding' | 'closed' | 'discarding' = 'forwarding';

  function forwardData(source: Socket, destination: Socket) {
    sockets.add(source);
    source.setNoDelay().on('error', noop);
    source.on(
      'data',
      (data) => state === 'discarding' || destination.write(data)
    );
    source.on('close', () => {
      sockets.delete(source);
      destination.end();
    });
  }

  function closeConnections() {
    state = 'closed';
    sockets.forEach((socket) => socket.destroy());
  }

  const server = createServer((client) => {
    if (state === 'closed') return client.destroy();
    // Only a database URL can lack a port.
    const upstream = connect(Number(target.port || 5432), target.hostname);
    forwardData(client, upstream);
    forwardData(upstream, client);
  });
  const url = new URL(targetUrl);
  url.host = await listenOnLoopback(server);
  onTestFinished(() => void server.close());
  onTestFinished(closeConnections);

  return {
    url: url.href,
    /** Closes every connection, and each new one at once. */
    closeConnections,
    /** Keeps connections open and discards their data. */
    discardData: () => void (state = 'discarding'),
    resumeForwarding: () => void (state = 'forwarding'),
  };
}
