import { afterAll, beforeAll, describe } from 'vitest';

import { startMemoryBackend } from '../memoryBackend';
import { startTestServer } from '../support/testServer';
import { defineAccountDeletionTests } from './accountDeletion';
import { defineAccountTests } from './accounts';
import { defineAliasTests } from './aliases';
import { defineHistoryTests } from './history';
import { defineIsolationTests } from './isolation';
import { defineLinkingTests } from './linking';
import { definePartnerTests } from './partners';
import { defineSessionTests } from './sessions';
import { defineSyncTests } from './sync';

describe.each([
  ['the server', startTestServer],
  ['the in-memory backend', startMemoryBackend],
])('%s', (_name, startBackend) => {
  const backend = {};
  beforeAll(async () => {
    Object.assign(backend, await startBackend());
  });
  afterAll(() => backend.stop());

  describe('accounts', () => defineAccountTests(backend));
  describe('POST /sync', () => defineSyncTests(backend));
  describe('GET /history', () => defineHistoryTests(backend));
  describe('sessions', () => defineSessionTests(backend));
  describe('partners', () => definePartnerTests(backend));
  describe('linking', () => defineLinkingTests(backend));
  describe('aliases', () => defineAliasTests(backend));
  describe('account deletion', () => defineAccountDeletionTests(backend));
  describe('isolation', () => defineIsolationTests(backend));
});
