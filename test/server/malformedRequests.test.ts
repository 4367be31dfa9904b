import { randomUUID } from 'node:crypto';

import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { addPartner, buildAlias, logSession } from '../contract/scenarios';
import { createDelete, createEmail, createPut, signUp } from '../support/apiClient';
import {
  buildCasualSession,
  buildPartner,
  buildRoundRobin,
  createPhone,
  finishRoundRobin,
} from '../support/apiClientPayloads';
import { createSeededRandom } from '../support/seededRandom';
import { startTestServer } from '../support/testServer';
import { createTestApple } from './support/testApple';

const PLACEHOLDER = 'MALFORMED';
const NESTING_DEPTH = 4000;

const MALFORMED_TEXTS = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  'a@example.com\r\nBcc: b@example.com',
  "%_\\'$1",
  'x'.repeat(2001),
  'ﷺ'.repeat(40),
  '1000-01-01T00:00:00Z',
  '2999-12-31T24:00:00-23:59',
  '2025-13-45T00:00:00Z',
  'NaN',
  '1e999',
  '1e-320',
];

const MALFORMED_JSON_VALUES = [
  ...[...MALFORMED_TEXTS, randomUUID(), null, true, -1, 0.5, 2 ** 31, [], [null], {}].map((value) =>
    JSON.stringify(value),
  ),
  '1e999',
  '-0',
  '{"toString":1,"valueOf":1,"length":1e9}',
  '{"__proto__":{"id":1},"constructor":null}',
  '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH),
];

function listPaths(value, path = []) {
  const entries = typeof value === 'object' && value !== null ? Object.entries(value) : [];
  return [path, ...entries.flatMap(([key, child]) => listPaths(child, [...path, key]))];
}

/** Returns, as JSON texts, a fresh valid value for each pairing of a path with a malformed value. */
function createMutations(createValue) {
  return listPaths({ root: createValue() })
    .slice(1)
    .flatMap((path) =>
      MALFORMED_JSON_VALUES.map((json) => {
        const wrapper = { root: createValue() };
        path.slice(0, -1).reduce((parent, key) => parent[key], wrapper)[path.at(-1)] = PLACEHOLDER;
        return JSON.stringify(wrapper.root).replace(`"${PLACEHOLDER}"`, () => json);
      }),
    );
}

function expectHandled({ status, body }, input) {
  expect(status, input.slice(0, 300)).toBeLessThan(500);
  if (status >= 400)
    expect(body).toMatchObject({ error: expect.any(String), message: expect.any(String) });
}

describe('malformed requests', () => {
  const random = createSeededRandom(Number(process.env.MALFORMED_SEED ?? 1));
  const sampleCount = Number(process.env.MALFORMED_SAMPLE_COUNT ?? 40);
  const pickSamples = (items) => random.shuffleItems(items).slice(0, sampleCount);
  let server, alex, partners, session, credential;

  beforeAll(async () => {
    const apple = await createTestApple();
    credential = await apple.createCredential();
    server = await startTestServer({ apple });
    alex = await signUp(server);
    partners = [await addPartner(alex), await addPartner(alex), await addPartner(alex)];
    session = await logSession(alex);
  });
  afterAll(() => server.stop());

  it.each([
    [
      'users',
      () =>
        createPut('users', {
          displayName: 'Alex',
          phone: createPhone(),
          healthSync: true,
          hiddenCreatorIds: [randomUUID()],
        }),
    ],
    ['partners', () => createPut('partners', buildPartner({ playedWithUserId: null }))],
    ['casual sessions', () => createPut('sessions', buildCasualSession(alex.id))],
    [
      'round robins',
      () =>
        createPut(
          'sessions',
          finishRoundRobin(buildRoundRobin(alex.id, [partners[0].id, partners[1].id])),
        ),
    ],
    [
      'session_players',
      () =>
        createPut('session_players', { sessionId: session.id, hidden: true, healthWorkoutId: 'A' }),
    ],
    ['person_aliases', () => createPut('person_aliases', buildAlias(partners[2], partners[0]))],
    ['deletes', () => createDelete('sessions', randomUUID())],
  ])('POST /sync answers each malformed write of %s on its own', async (_name, createWrite) => {
    const mutations = createMutations(createWrite);
    while (mutations.length > 0) {
      const writes = mutations.splice(0, 200);
      const results = await alex.requestBody('POST', '/sync', Buffer.from(`[${writes}]`));
      expect(results).toHaveLength(writes.length);
      expect(results.filter(({ ok, status }) => !ok && !(status >= 400 && status < 500))).toEqual(
        [],
      );
    }
  });

  it.each([
    ['/auth/code', () => ({ email: createEmail() })],
    ['/auth/code', () => ({ phone: createPhone() })],
    ['/auth/verify', () => ({ email: createEmail(), code: '123456' })],
    ['/auth/apple', () => ({ ...credential })],
    ['/me/contacts', () => ({ phone: createPhone(), code: '123456' })],
    ['/sync', () => []],
    [
      '/courts',
      () => ({ name: 'Elm Park', address: '1 Elm St', bookingUrl: null, indoor: 'both' }),
    ],
  ])('POST %s gives no 5xx for malformed fields, case %$', async (path, createBody) => {
    for (const json of pickSamples(createMutations(createBody))) {
      expectHandled(await alex.sendRequest('POST', path, Buffer.from(json)), json);
    }
  });

  it.each([
    '/history?since=',
    '/history?since=0&since=',
    '/courts?q=',
    '/courts?q=a&q=',
    '/courts?lng=0&lat=',
    '/courts?lat=0&lng=0&radius=',
    '/',
  ])('GET %s gives no 5xx for malformed text', async (prefix) => {
    const texts = MALFORMED_TEXTS.map((text) => encodeURIComponent(text.toWellFormed()));
    for (const text of [...texts, '%', '%ED%A0%80']) {
      expectHandled(await alex.sendRequest('GET', prefix + text), text);
    }
  });

  it.each([
    ['POST', '/auth/code'],
    ['POST', '/auth/verify'],
    ['POST', '/auth/apple'],
    ['POST', '/auth/sign-out'],
    ['POST', '/me/contacts'],
    ['POST', '/sync'],
    ['POST', '/courts'],
    ['DELETE', '/me'],
    ['PUT', '/healthz'],
  ])('%s %s gives no 5xx for a body that is not JSON', async (method, path) => {
    const client = await signUp(server);
    for (const [text, headers] of [
      ['{"email":', {}],
      ['\0', {}],
      ['{}', { 'Content-Encoding': 'gzip' }],
      ['{}', { 'Content-Type': 'application/json; charset=latin1' }],
      ['email=a', { 'Content-Type': 'text/plain' }],
      ['', {}],
    ]) {
      expectHandled(await client.sendRequest(method, path, Buffer.from(text), headers), text);
    }
  });
});
