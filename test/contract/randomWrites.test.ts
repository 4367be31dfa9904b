import { createRoundRobin } from '@dinkbook/core';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { startMemoryBackend } from '../memoryBackend';
import { createDelete, createPut, signUp } from '../support/apiClient';
import { buildCasualSession, finishRoundRobin } from '../support/apiClientPayloads';
import { createSeededRandom } from '../support/seededRandom';
import { startTestServer } from '../support/testServer';
import { createReplica } from './scenarios';

const SEEDS = Array.from(
  { length: Number(process.env.CONTRACT_SEED_COUNT ?? 2) },
  (_, seed) => seed,
);
const ACCOUNT_INDEXES = [0, 1, 2];
const STEP_COUNT = 20;

/** Draws from a few ids for each account, so that writes collide, depend on and undo each other. */
function createWriteGenerator(random, emails) {
  const createIdPools = (length) =>
    ACCOUNT_INDEXES.map(() => Array.from({ length }, random.nextUuid));
  const idPools = {
    partners: createIdPools(5),
    sessions: createIdPools(6),
    person_aliases: createIdPools(3),
  };

  return function generateWrite(accountIndex, clients) {
    const creatorId = clients[accountIndex].id;
    const pickId = (table, foreignProbability = 0.03) =>
      random.pickItem(
        random.nextBoolean(foreignProbability)
          ? idPools[table].flat()
          : idPools[table][accountIndex],
      );
    const pickPartnerIds = (count) =>
      random.shuffleItems(idPools.partners[accountIndex]).slice(0, count);

    const putPartner = () =>
      createPut('partners', {
        id: pickId('partners'),
        name: `Name ${random.nextInteger(0, 12)}`,
        email: random.pickItem([null, null, ...emails]),
        playedWithUserId: random.nextBoolean(0.15) ? random.pickItem(clients)?.id : undefined,
      });
    const putCasualSession = () =>
      createPut(
        'sessions',
        buildCasualSession(creatorId, pickPartnerIds(random.nextInteger(0, 3)), {
          id: pickId('sessions'),
        }),
      );
    function putRoundRobin() {
      const start = { epochMs: 0, utcOffsetMin: 0 };
      // Two seeds for each account, so that nested ids recur in other sessions.
      const idSeed = parseInt(random.pickItem(idPools.sessions[accountIndex].slice(0, 2)), 16);
      const setup = { creatorId, partnerIds: pickPartnerIds(2), start };
      const session = {
        ...createRoundRobin(setup, createSeededRandom(idSeed).nextUuid),
        id: pickId('sessions'),
      };
      return createPut('sessions', random.nextBoolean() ? finishRoundRobin(session) : session);
    }
    const putViewerState = () =>
      createPut('session_players', {
        sessionId: pickId('sessions', 1),
        hidden: random.nextBoolean(0.8),
      });
    const putAlias = () =>
      createPut('person_aliases', {
        id: pickId('person_aliases'),
        fromPartnerId: pickId('partners', 0.7),
        toPartnerId: pickId('partners'),
      });
    const putUser = () => createPut('users', { displayName: `User ${random.nextInteger(0, 9)}` });

    if (random.nextBoolean(0.04)) {
      const table = random.pickItem(Object.keys(idPools));
      return createDelete(table, pickId(table));
    }
    return random.pickItem([
      putPartner,
      putPartner,
      putPartner,
      putCasualSession,
      putCasualSession,
      putRoundRobin,
      putViewerState,
      putAlias,
      putUser,
    ])();
  };
}

/** Returns every result and every account's records after each step, with account ids replaced. */
async function recordTrace(backend, seed) {
  const random = createSeededRandom(seed);
  const emails = ACCOUNT_INDEXES.map(() => `${random.nextUuid()}@example.com`);
  const generateWrite = createWriteGenerator(random, emails);
  const clients = ACCOUNT_INDEXES.map(() => null);
  const userIds = [];
  const trace = [];

  for (let step = 0; step < STEP_COUNT; step++) {
    const index = random.pickItem(ACCOUNT_INDEXES);
    if (!clients[index]) {
      clients[index] = {
        ...(await signUp(backend, { email: emails[index] })),
        replica: createReplica(),
      };
      userIds.push(clients[index].id);
    } else if (random.nextBoolean(0.04)) {
      await clients[index].requestBody('DELETE', '/me');
      clients[index] = null;
    } else {
      const writes = Array.from({ length: random.nextInteger(1, 30) }, () =>
        generateWrite(index, clients),
      );
      trace.push((await clients[index].pushWrites(writes)).map(({ error }) => error ?? 'ok'));
    }
    for (const client of clients.filter(Boolean)) {
      trace.push(Object.fromEntries(await client.replica.pullChanges(client)));
    }
  }

  return JSON.parse(JSON.stringify(trace), (key, value) => {
    if (key === 'players') return value.map(({ id: _, ...player }) => player);
    return userIds.includes(value) ? userIds.indexOf(value) : value;
  });
}

describe('random writes', () => {
  let server, memoryBackend;
  beforeAll(async () => {
    server = await startTestServer();
    memoryBackend = await startMemoryBackend({ clock: server.clock });
  });
  afterAll(() => Promise.all([server.stop(), memoryBackend.stop()]));

  it.each(SEEDS)(
    'give the same results and pulls in batches as one at a time, seed %i',
    async (seed) => {
      expect(await recordTrace(server, seed)).toEqual(await recordTrace(memoryBackend, seed));
    },
  );
});
