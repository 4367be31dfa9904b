import { spawn, type ChildProcessByStdio } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import type { Readable } from 'node:stream';

const resolveModule = createRequire(import.meta.url).resolve;

// Keeps the CLI from calling Expo's services, opening a browser or prompting.
const LOCAL_ONLY_ENVIRONMENT = {
  BROWSER: 'none',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Starts the Expo CLI in the dev workspace. */
export function spawnExpoCli(
  cliArguments: readonly string[],
  environment: Record<string, string> = {},
): ChildProcessByStdio<null, Readable, Readable> {
  return spawn(process.execPath, [resolveModule('expo/bin/cli'), ...cliArguments], {
    cwd: path.dirname(resolveModule('@dinkbook/dev/package.json')),
    env: { ...process.env, ...LOCAL_ONLY_ENVIRONMENT, ...environment },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
}
