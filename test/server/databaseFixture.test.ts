import { readFileSync } from 'node:fs';

import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { createReplica, getIds, logSession, putRecord } from '../contract/scenarios';
import { createApiClient, signUp } from '../support/apiClient';
import { startTestServer } from '../support/testServer';

// Each release adds a fixture, and no fixture is ever regenerated.
describe.each(['1.0.0'])('a database from release %s', (release) => {
  const readFixture = (fileName) =>
    readFileSync(new URL(`../fixtures/database-${release}/${fileName}`, import.meta.url), 'utf8');
  const { token, history, appliedWrite } = JSON.parse(readFixture('client.json'));
  let server, dana, restoredRecords;

  beforeAll(async () => {
    server = await startTestServer({ dumpSql: readFixture('dump.sql') });
    dana = { ...createApiClient(server.url, token), id: history.user.id };
    restoredRecords = await createReplica().pullChanges(dana);
  });
  afterAll(() => server.stop());

  it('sends a saved token the records that it received then', () => {
    const records = [...history.partners, ...history.sessions, ...history.personAliases];
    expect(getIds([...restoredRecords.values()])).toEqual(getIds(records));
    for (const record of records) expect(restoredRecords.get(record.id)).toMatchObject(record);
  });

  it('continues from a saved cursor', async () => {
    const session = await logSession(dana);
    const page = await dana.pullHistory(history.cursor);
    expect(getIds(page.sessions)).toContain(session.id);
    expect(page).toMatchObject({ user: history.user, partners: [] });
  });

  it('recognises a write that it had applied', async () => {
    expect(await dana.pushWrites([appliedWrite])).toMatchObject([{ ok: true }]);
  });

  it('keeps a deleted session deleted', async () => {
    expect(await putRecord(dana, 'sessions', appliedWrite.payload)).toMatchObject({ status: 410 });
  });

  it('links a stored partner who signs up now', async () => {
    const sam = await signUp(server, { email: 'sam@example.com' });
    expect((await sam.pullHistory()).sessions).toMatchObject([{ kind: 'round_robin' }]);
  });

  it('finds a stored court', async () => {
    const alex = await signUp(server, { email: 'alex@example.com' });
    expect((await alex.requestBody('GET', '/courts?q=elm')).courts).toMatchObject([
      { name: 'Elm Park' },
    ]);
  });
});
