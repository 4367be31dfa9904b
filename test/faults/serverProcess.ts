import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

import { createEmptyDatabase } from '../support/database';
import { startSmtpListener } from '../support/smtpListener';

const SERVER_DIRECTORY = join(import.meta.dirname, '../../server');

/** The production bundle, an empty database and an SMTP listener, on which to start processes. */
export async function createDeployment() {
  // Inside the workspace, so that the bundle resolves its dependencies as dist/main.js does.
  const cacheDirectory = join(SERVER_DIRECTORY, '.cache');
  await mkdir(cacheDirectory, { recursive: true });
  const outputDirectory = await mkdtemp(join(cacheDirectory, 'build-'));
  const bundlePath = join(outputDirectory, 'main.js');
  await promisify(execFile)(process.execPath, [join(SERVER_DIRECTORY, 'build.js'), bundlePath]);

  const database = await createEmptyDatabase();
  const mail = await startSmtpListener();
  const stopFunctions = [];

  /** Resolves once the process listens, and rejects with its error output if it exits first. */
  async function startServer(environment = {}) {
    const child = spawn(process.execPath, [bundlePath], {
      env: {
        DATABASE_URL: database.url,
        SMTP_URL: mail.url,
        MAIL_FROM: 'Dinkbook <codes@example.com>',
        PORT: '0',
        ...environment,
      },
    });
    const exitCode = once(child, 'close').then(([code]) => code);
    function stop(signal = 'SIGKILL') {
      child.kill(signal);
      return exitCode;
    }
    stopFunctions.push(stop);

    const logEntries = [];
    const errorLines = [];
    createInterface(child.stderr).on('line', (line) => errorLines.push(line));
    const output = createInterface(child.stdout).on('line', (line) =>
      logEntries.push(JSON.parse(line)),
    );
    await Promise.race([once(output, 'line'), exitCode]);
    if (logEntries.length === 0)
      throw new Error(`Exit code ${await exitCode}: ${errorLines.join('\n')}`);
    return {
      url: `http://127.0.0.1:${logEntries[0].address.port}`,
      mail,
      logEntries,
      errorLines,
      stop,
    };
  }

  async function dispose() {
    await Promise.all(stopFunctions.map((stop) => stop()));
    await Promise.all([mail.stop(), database.drop(), rm(outputDirectory, { recursive: true })]);
  }

  return { database, mail, startServer, dispose };
}
