import { availableParallelism } from 'node:os';

import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    root: import.meta.dirname,
    include: ['**/*.test.ts'],
    // Jest runs test/native under the iOS and Android presets.
    exclude: ['native/**', '**/node_modules/**'],
    // Importing the server again for each file would take longer than the tests.
    isolate: false,
    // Each worker holds a pool of PostgreSQL connections.
    maxWorkers: Math.min(availableParallelism(), 4),
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});
