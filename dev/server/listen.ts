import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import { getErrorCode } from '@dinkbook/server/src/logger';

export interface Listener {
  port: number;
  close: () => Promise<void>;
}

export const LOOPBACK_HOST = '127.0.0.1';

/** Listens on `port`, or on the next free port above it. Port 0 picks any free port. */
export async function listenOnFreePort(
  host: string,
  port: number,
  handleRequest?: RequestListener,
): Promise<Listener> {
  const server = createServer(handleRequest).listen(port, host);
  try {
    await once(server, 'listening');
  } catch (error) {
    if (getErrorCode(error) !== 'EADDRINUSE') throw error;
    return listenOnFreePort(host, port + 1, handleRequest);
  }
  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
