import { once } from 'node:events';
import { createServer as createHttpServer } from 'node:http';

import { SECOND_MS } from '@dinkbook/core';
import { ConnectionError } from 'sequelize';

import { createAppleGateway } from './accounts/appleGateway';
import { startCleanup } from './cleanup';
import { systemClock } from './clock';
import { createServer } from './createServer';
import { openDatabase } from './db/database';
import { migrateDatabase } from './db/migrate';
import type { ServerDependencies } from './dependencies';
import { closeServer } from './http/closeServer';
import { createLogger, redirectConsoleWarnings } from './logger';
import { createSmtpMailSender } from './messaging/mail';
import { createGatewaySmsSender } from './messaging/sms';
import { readSettings, SettingsError, type Settings } from './settings';

// Longer than a proxy's usual 60 s, so that the proxy never reuses a connection being closed.
const KEEP_ALIVE_TIMEOUT_MS = 65 * SECOND_MS;

function createDependencies(settings: Settings): ServerDependencies {
  const { smsGatewayDomain } = settings;
  const mail = createSmtpMailSender(settings.smtpUrl, settings.mailFrom);
  return {
    database: openDatabase(settings.databaseUrl),
    mail,
    sms: smsGatewayDomain ? createGatewaySmsSender(mail, smsGatewayDomain) : null,
    apple: settings.apple && createAppleGateway(settings.apple),
    clock: systemClock,
    logger: createLogger('info'),
    settings,
  };
}

async function runServer(settings: Settings): Promise<void> {
  const dependencies = createDependencies(settings);
  const { database, logger } = dependencies;
  redirectConsoleWarnings(logger);
  const migrations = await migrateDatabase(database).catch((error: unknown) => {
    if (!(error instanceof ConnectionError)) throw error;
    throw new SettingsError(`Cannot connect to DATABASE_URL: ${error.message}`);
  });
  const stopCleanup = await startCleanup(dependencies);

  const shutdownSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  const server = createHttpServer(createServer(dependencies));
  server.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  await once(server.listen(settings.port, settings.host), 'listening').catch((error: Error) => {
    throw new SettingsError(`Cannot listen on HOST and PORT: ${error.message}`);
  });
  logger.info({ address: server.address(), migrations }, 'listening');

  await shutdownSignal;
  logger.info('shutting down');
  stopCleanup();
  await closeServer(server);
  await database.sequelize.close();
}

try {
  await runServer(readSettings(process.env));
} catch (error) {
  console.error(error instanceof SettingsError ? error.message : error);
  process.exit(1);
}
