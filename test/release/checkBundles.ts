// Run after `npm run build` and `npm run bundle`. Fails if a bundle holds a file of dev/ or test/.
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { assertProductionSources, readBundleSources } from './bundleSources';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '../..');

function findPhoneSourceMap(platform: string): string {
  const directory = path.join(ROOT_DIRECTORY, 'mobile/dist/_expo/static/js', platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith('.map'));
  if (!fileName) throw new Error(`${directory} has no source map`);
  return path.join(directory, fileName);
}

const bundles = [
  ['server', 'server/src/main.ts', path.join(ROOT_DIRECTORY, 'server/dist/main.js.map')],
  ['iOS', 'mobile/index.ts', findPhoneSourceMap('ios')],
  ['Android', 'mobile/index.ts', findPhoneSourceMap('android')],
];

for (const [name, entryPath, sourceMapPath] of bundles) {
  const sources = readBundleSources(ROOT_DIRECTORY, sourceMapPath);
  assertProductionSources(sources, entryPath);
  console.log(`${name}: ${sources.length} source files, none from dev/ or test/`);
}
