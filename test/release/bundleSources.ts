import { readFileSync } from 'node:fs';
import path from 'node:path';

const DEVELOPMENT_SOURCE_PATTERN = /^(node_modules\/@dinkbook\/)?(dev|test)\//;

/** Returns the source map's files, relative to `rootDirectory`. */
export function readBundleSources(rootDirectory: string, sourceMapPath: string): string[] {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return sources.map((source: string) => {
    // Metro starts a path at the repository's root, and esbuild at the source map.
    const baseDirectory = source.startsWith('/') ? rootDirectory : path.dirname(sourceMapPath);
    return path.relative(rootDirectory, path.join(baseDirectory, source));
  });
}

/** Requiring `entryPath` keeps the check from passing on paths in a form it does not expect. */
export function assertProductionSources(sources: string[], entryPath: string): void {
  if (!sources.includes(entryPath)) throw new Error(`The bundle does not list ${entryPath}`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The bundle of ${entryPath} contains ${developmentSources.join(', ')}`);
  }
}
