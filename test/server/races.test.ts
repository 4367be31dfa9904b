import { createWriteApplier } from '@dinkbook/server/src/sync/applyWrites';
import { parseWrites } from '@dinkbook/server/src/sync/parseWrites';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import {
  addPartner,
  createReplica,
  createSharedSession,
  logSession,
  putRecord,
  saveRecord,
} from '../contract/scenarios';
import { createEmail, createPut, signUp } from '../support/apiClient';
import { buildCasualSession, buildPartner } from '../support/apiClientPayloads';
import { startTestServer } from '../support/testServer';
import { overlapActions } from './support/blockCommits';

describe('concurrent transactions', () => {
  let server;
  beforeAll(async () => {
    server = await startTestServer();
  });
  afterAll(() => server.stop());

  describe.each([
    ['the write first', (actions) => overlapActions(server.databaseUrl, actions)],
    [
      'the write last',
      async (actions) => (await overlapActions(server.databaseUrl, actions.toReversed())).reverse(),
    ],
  ])('with %s', (_order, runActions) => {
    it('credit a session that is logged while its partner signs up', async () => {
      const alex = await signUp(server);
      const partner = await addPartner(alex, { email: createEmail() });
      const [, dana] = await runActions([
        () => logSession(alex, [partner]),
        () => signUp(server, { email: partner.email }),
      ]);
      expect((await dana.pullHistory()).sessions).toHaveLength(1);
    });

    it('link a partner who is added while they sign up', async () => {
      const alex = await signUp(server);
      const { email } = await addPartner(await signUp(server), { email: createEmail() });
      const [, dana] = await runActions([
        () => addPartner(alex, { email }),
        () => signUp(server, { email }),
      ]);
      expect((await alex.pullHistory()).partners).toMatchObject([{ linkedUserId: dana.id }]);
    });

    it.each([
      ['session', ({ alex, partner }) => logSession(alex, [partner])],
      ['partner', ({ alex, dana }) => addPartner(alex, { email: dana.email })],
    ])(
      'leave no trace of an account that is deleted during another’s new %s',
      async (_name, write) => {
        const scenario = await createSharedSession(server);
        const { alex, dana } = scenario;
        await runActions([() => write(scenario), () => dana.requestBody('DELETE', '/me')]);
        expect(JSON.stringify(await alex.pullHistory())).not.toContain(dana.id);
      },
    );

    it('keep both an edit and the hiding of one session', async () => {
      const { alex, dana, session } = await createSharedSession(server);
      const replica = createReplica();
      await replica.pullChanges(dana);
      await runActions([
        () => saveRecord(alex, 'sessions', { ...session, durationMin: 90 }),
        () => saveRecord(dana, 'session_players', { sessionId: session.id, hidden: true }),
      ]);
      expect((await replica.pullChanges(dana)).get(session.id)).toMatchObject({
        durationMin: 90,
        hidden: true,
      });
    });
  });

  it('answer 401 to a write that waited for the deletion of its account', async () => {
    const { dana } = await createSharedSession(server);
    const write = createPut('sessions', buildCasualSession(dana.id));
    const responses = await overlapActions(server.databaseUrl, [
      () => dana.sendRequest('DELETE', '/me'),
      () => dana.sendRequest('POST', '/sync', [write]),
    ]);
    expect(responses).toMatchObject([{ status: 204 }, { status: 401 }]);
  });

  it.each([
    ['sessions', (client, id) => buildCasualSession(client.id, [], { id })],
    ['partners', (_client, id) => buildPartner({ id })],
  ])('give a new id in %s to the first of two accounts', async (table, buildPayload) => {
    const id = crypto.randomUUID();
    const clients = [await signUp(server), await signUp(server)];
    const results = await overlapActions(
      server.databaseUrl,
      clients.map((client) => () => putRecord(client, table, buildPayload(client, id))),
    );
    expect(results).toMatchObject([{ ok: true }, { status: 403 }]);
  });

  it('keep accounts apart when their calls share a transaction', async () => {
    const { alex, dana, partner, session } = await createSharedSession(server);
    const applyWrites = createWriteApplier(server);
    const applyPut = (client, payload) =>
      applyWrites(parseWrites([createPut('sessions', payload)], client.id, Date.now()));
    // The first call starts at once, and the others wait to form one batch.
    const results = await Promise.all([
      applyPut(alex, session),
      applyPut(alex, buildCasualSession(alex.id, [partner.id])),
      applyPut(dana, buildCasualSession(dana.id, [partner.id])),
      applyPut(dana, session),
      applyPut(dana, buildCasualSession(dana.id)),
    ]);
    expect(results.map(([result]) => result.status ?? 200)).toEqual([200, 200, 424, 403, 200]);
  });
});
