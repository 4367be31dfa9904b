import { once } from 'node:events';
import type { Server } from 'node:http';

import { SECOND_MS } from '@dinkbook/core';

const DRAIN_TIMEOUT_MS = 20 * SECOND_MS;
const IDLE_CHECK_INTERVAL_MS = 100;

/** Stops accepting connections, and resolves once the requests in flight are answered. */
export async function closeServer(server: Server): Promise<void> {
  // `close` ends only the connections that are idle at that moment.
  const idleInterval = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const drainTimeout = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearInterval(idleInterval);
  clearTimeout(drainTimeout);
}
