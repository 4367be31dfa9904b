import { SettingsError } from '@dinkbook/server/src/settings';

import { formatBanner } from './banner';
import { startBundler } from './bundler';
import { createDevSite } from './devApi';
import { openDevDatabase } from './devDatabase';
import { createInbox } from './inbox';
import { LOOPBACK_HOST, listenOnFreePort } from './listen';
import { seedSamples } from './samples/seedSamples';
import { StartupError } from './StartupError';

const PREFERRED_APP_PORT = 8081;
const PREFERRED_API_PORT = 8181;
const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];
const PARENT_POLL_INTERVAL_MS = 500;

/** In the order in which they run, which is the reverse of the start order. */
const cleanups: (() => Promise<void>)[] = [];

async function findFreePort(host: string, preferredPort: number): Promise<number> {
  const { port, close } = await listenOnFreePort(host, preferredPort);
  await close();
  return port;
}

async function runDevServer(isOpenToLan: boolean): Promise<never> {
  const database = await openDevDatabase();
  cleanups.unshift(() => database.sequelize.close());

  const host = isOpenToLan ? '0.0.0.0' : LOOPBACK_HOST;
  const appPort = await findFreePort(host, PREFERRED_APP_PORT);
  const inbox = createInbox(({ to, code }) => console.log(`Code for ${to}: ${code}`));
  const site = createDevSite(database, inbox, appPort);
  const { port: apiPort, close } = await listenOnFreePort(host, PREFERRED_API_PORT, site);
  cleanups.unshift(close);

  console.log('Building the app. The first build takes about a minute.');
  const bundler = startBundler({ appPort, apiPort, isOpenToLan });
  cleanups.unshift(() => bundler.stop());
  await Promise.all([seedSamples(database), bundler.waitUntilReady()]);
  console.log(formatBanner(appPort, apiPort, isOpenToLan));

  await bundler.waitForExit();
  throw new StartupError('The bundler exited.');
}

function waitForStopRequest(): Promise<void> {
  return new Promise((resolve) => {
    // The listeners stay, so that a signal repeated by npm cannot interrupt the cleanup.
    for (const signal of STOP_SIGNALS) process.on(signal, resolve);
    // A signal sent to npm alone ends the shell that started this process, and goes no further.
    const parentId = process.ppid;
    setInterval(() => {
      if (process.ppid !== parentId) resolve();
    }, PARENT_POLL_INTERVAL_MS);
  });
}

async function main(): Promise<void> {
  try {
    await Promise.race([waitForStopRequest(), runDevServer(process.argv.includes('--lan'))]);
  } catch (error) {
    const isExpected = error instanceof StartupError || error instanceof SettingsError;
    console.error(isExpected ? error.message : error);
    process.exitCode = 1;
  }
  for (const cleanUp of cleanups) await cleanUp();
  process.exit();
}

void main();
