import type { Server } from 'node:http';

const IDLE_CHECK_INTERVAL_MS = 100;
const DRAIN_TIMEOUT_MS = 15_000;

/**
 * Ends each connection after its current request. `server.close()` alone waits
 * for as long as a client keeps reusing a keep-alive connection.
 */
export function drainConnections(server: Server): void {
  server.prependListener('request', (_request, response) =>
    response.setHeader('Connection', 'close')
  );
  const idleTimer = setInterval(
    () => server.closeIdleConnections(),
    IDLE_CHECK_INTERVAL_MS
  );
  const deadlineTimer = setTimeout(
    () => server.closeAllConnections(),
    DRAIN_TIMEOUT_MS
  );
  server.once('close', () => {
    clearInterval(idleTimer);
    clearTimeout(deadlineTimer);
  });
}
