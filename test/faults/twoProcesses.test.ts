import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { createReplica, logSession, putRecord, saveRecord } from '../contract/scenarios';
import { createApiClient, createDelete, createPut, signUp } from '../support/apiClient';
import { buildPartner } from '../support/apiClientPayloads';
import { createSeededRandom } from '../support/seededRandom';
import { createDeployment } from './serverProcess';

const ACCOUNT_COUNT = 12;
const WRITES_PER_ACCOUNT = Number(process.env.FAULT_WRITE_COUNT ?? 10);

describe('two server processes on one database', () => {
  let deployment, servers;
  beforeAll(async () => {
    deployment = await createDeployment();
    servers = await Promise.all([deployment.startServer(), deployment.startServer()]);
  });
  afterAll(() => deployment.dispose());

  function pickClient({ id, token }, random) {
    return { ...createApiClient(random.pickItem(servers).url, token), id };
  }

  /** Writes to random groups of `accounts`, and returns the account's surviving sessions. */
  async function writeRandomly(account, accounts, replica, random) {
    const otherEmails = accounts.filter((other) => other !== account).map(({ email }) => email);
    const partners = otherEmails.map((email) => buildPartner({ email }));
    await account.saveWrites(...partners.map((partner) => createPut('partners', partner)));
    const sessions = [];

    async function addSession(client) {
      sessions.push(await logSession(client, random.shuffleItems(partners).slice(0, 5)));
    }
    const changeActions = [
      (client) =>
        saveRecord(
          client,
          'sessions',
          Object.assign(random.pickItem(sessions), { durationMin: random.nextInteger(5, 600) }),
        ),
      (client) => client.saveWrites(createDelete('sessions', sessions.pop().id)),
      (client) => saveRecord(client, 'users', { displayName: random.nextUuid() }),
      (client) =>
        saveRecord(client, 'partners', {
          ...random.pickItem(partners),
          email: random.pickItem(otherEmails),
        }),
      (client) =>
        putRecord(client, 'session_players', {
          sessionId: [...replica.records.keys()].at(-1),
          hidden: true,
        }),
    ];
    for (let index = 0; index < WRITES_PER_ACCOUNT; index++) {
      const action =
        sessions.length === 0 || random.nextBoolean() ? addSession : random.pickItem(changeActions);
      await action(pickClient(account, random));
    }
    return sessions;
  }

  it('apply each migration once when they start together', () => {
    const migrationCounts = servers.map(({ logEntries }) => logEntries[0].migrations.length);
    expect(migrationCounts.filter((count) => count > 0)).toHaveLength(1);
  });

  it('fail no request and miss no change while overlapping groups write and pull', async () => {
    const accounts = await Promise.all(
      Array.from({ length: ACCOUNT_COUNT }, (_, index) => signUp(servers[index % 2])),
    );
    const replicas = accounts.map(createReplica);
    let isWriting = true;

    const writing = Promise.all(
      accounts.map((account, index) =>
        writeRandomly(account, accounts, replicas[index], createSeededRandom(index)),
      ),
    ).finally(() => (isWriting = false));
    const pulling = accounts.map(async (account, index) => {
      const random = createSeededRandom(ACCOUNT_COUNT + index);
      while (isWriting) await replicas[index].pullChanges(pickClient(account, random));
    });
    const [savedSessions] = await Promise.all([writing, ...pulling]);

    for (const [index, account] of accounts.entries()) {
      const records = await replicas[index].pullChanges(account);
      expect(records).toEqual(await createReplica().pullChanges(account));
    }
    for (const [index, sessions] of savedSessions.entries()) {
      for (const { id, durationMin } of sessions) {
        const playerIds = replicas[index].records.get(id).players.map((player) => player.userId);
        expect(replicas.map(({ records }) => records.get(id)?.durationMin)).toEqual(
          accounts.map((account) => (playerIds.includes(account.id) ? durationMin : undefined)),
        );
      }
    }
  }, 180_000);
});
