import { once } from 'node:events';
import { createServer as createHttpServer, type RequestListener } from 'node:http';

import { createServer } from '@dinkbook/server/src/createServer';
import { createLogger } from '@dinkbook/server/src/logger';
import { DEFAULT_SERVER_SETTINGS } from '@dinkbook/server/src/settings';

import { createTestDatabase } from './database';
import { createTestMail } from './mail';
import { createManualClock } from './manualClock';
import { createTestSms } from './sms';

/** Serves `listener` on an ephemeral loopback port. */
export async function listenOnLoopback(listener: RequestListener) {
  // With no idle timeout, the server never closes a socket that a client is about to reuse.
  const httpServer = createHttpServer({ keepAliveTimeout: 0 }, listener).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  return {
    url: `http://127.0.0.1:${httpServer.address().port}`,
    async close() {
      httpServer.close().closeAllConnections();
      await once(httpServer, 'close');
    },
  };
}

/**
 * Starts the real server on a throwaway database. Every test client has the same address, so the
 * limits on codes are reset before each request for one unless `limitsCodes` is set.
 */
export async function startTestServer({
  clock = createManualClock(),
  mail = createTestMail(),
  sms = createTestSms(),
  apple = null,
  logger = createLogger('error'),
  settings = {},
  limitsCodes = false,
  dumpSql = undefined,
} = {}) {
  const { database, url: databaseUrl, drop } = await createTestDatabase(dumpSql);
  const app = createServer({
    database,
    mail,
    sms,
    apple,
    clock,
    logger,
    settings: { ...DEFAULT_SERVER_SETTINGS, ...settings },
  });
  const { url, close } = await listenOnLoopback(async (request, response) => {
    if (!limitsCodes && request.url === '/auth/code') {
      await database.sequelize.query("DELETE FROM rate_limits WHERE key LIKE 'codes-%'");
    }
    app(request, response);
  });
  return {
    app,
    url,
    database,
    databaseUrl,
    mail,
    sms,
    clock,
    async stop() {
      await close();
      await drop();
    },
  };
}
