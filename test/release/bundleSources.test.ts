import { expect, test } from 'vitest';

import { assertProductionSources } from './bundleSources';

const ENTRY_PATH = 'mobile/index.ts';

test.each(['dev/app/index.ts', 'test/support/mail.ts', 'node_modules/@dinkbook/dev/app/index.ts'])(
  'refuses a bundle that contains %s',
  (source) => {
    expect(() => assertProductionSources([ENTRY_PATH, source], ENTRY_PATH)).toThrow(source);
  },
);

test('accepts a library with a dev directory of its own', () => {
  const sources = [ENTRY_PATH, 'node_modules/library/dev/index.js'];

  expect(() => assertProductionSources(sources, ENTRY_PATH)).not.toThrow();
});

test('refuses a source list without the entry point', () => {
  expect(() => assertProductionSources(['index.ts'], ENTRY_PATH)).toThrow('does not list');
});
