import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { text as readText } from 'node:stream/consumers';

import { spawnExpoCli } from '@dinkbook/dev/server/expoCli';

export interface WebExport {
  directory: string;
  /** Removes the export, unless WEB_EXPORT_DIRECTORY names it. */
  dispose: () => Promise<void>;
}

const DEV_CACHE_DIRECTORY = path.join(import.meta.dirname, '../../../dev/.cache');

async function exportWebApp(outputDirectory: string): Promise<void> {
  const cli = spawnExpoCli([
    'export',
    '--platform',
    'web',
    '--output-dir',
    outputDirectory,
    '--max-workers',
    String(availableParallelism()),
  ]);
  const [[exitCode], stdout, stderr] = await Promise.all([
    once(cli, 'exit'),
    readText(cli.stdout),
    readText(cli.stderr),
  ]);
  if (exitCode !== 0) throw new Error(`expo export exited with ${exitCode}\n${stdout}${stderr}`);
}

/**
 * Makes a production web export of the dev entry. With WEB_EXPORT_DIRECTORY set, the export is
 * written there once and reused until that directory is removed.
 */
export async function prepareWebExport(): Promise<WebExport> {
  if (process.env.WEB_EXPORT_DIRECTORY) {
    const directory = path.resolve(process.env.WEB_EXPORT_DIRECTORY);
    if (!existsSync(path.join(directory, 'index.html'))) await exportWebApp(directory);
    return { directory, dispose: () => Promise.resolve() };
  }
  const directory = path.join(DEV_CACHE_DIRECTORY, `web-export-${process.pid}`);
  await exportWebApp(directory);
  return { directory, dispose: () => rm(directory, { recursive: true }) };
}
