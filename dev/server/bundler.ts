import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import { spawnExpoCli } from './expoCli';
import { LOOPBACK_HOST } from './listen';
import { StartupError } from './StartupError';

interface BundlerOptions {
  appPort: number;
  apiPort: number;
  isOpenToLan: boolean;
}

const POLL_INTERVAL_MS = 200;

/** Starts Metro, which serves the dev entry to a browser and reloads it on each edit. */
export function startBundler({ appPort, apiPort, isOpenToLan }: BundlerOptions) {
  const appUrl = `http://${LOOPBACK_HOST}:${appPort}`;
  const cli = spawnExpoCli(
    ['start', isOpenToLan ? '--lan' : '--localhost', '--port', String(appPort)],
    { EXPO_PUBLIC_DEV_API_PORT: String(apiPort) },
  );
  const exit = once(cli, 'exit');
  // Its standard output announces an address before the app can load.
  cli.stdout.resume();
  cli.stderr.pipe(process.stderr);

  async function fetchPage(): Promise<string> {
    while (cli.exitCode === null && cli.signalCode === null) {
      try {
        return await (await fetch(appUrl)).text();
      } catch {
        await sleep(POLL_INTERVAL_MS);
      }
    }
    throw new StartupError('The bundler exited before it served the app.');
  }

  return {
    /** Resolves once the first bundle is built, so that a browser loads it at once. */
    async waitUntilReady() {
      const bundlePath = /<script src="([^"]+)"/.exec(await fetchPage())?.[1];
      if (!bundlePath) throw new StartupError(`${appUrl} did not serve the app's page.`);
      const response = await fetch(appUrl + bundlePath);
      const body = await response.text();
      if (!response.ok) throw new StartupError(`The app failed to bundle: ${body}`);
    },
    waitForExit: () => exit,
    async stop() {
      cli.kill();
      await exit;
    },
  };
}
