import { DAY_MS, HOUR_MS } from '@dinkbook/core';
import { startCleanup } from '@dinkbook/server/src/cleanup';
import { createLogger } from '@dinkbook/server/src/logger';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';

import { addPartner, putRecord } from '../contract/scenarios';
import { createApiClient, createEmail, createPut, signUp } from '../support/apiClient';
import { buildPartner, buildRoundRobin, createPhone } from '../support/apiClientPayloads';
import { startTestServer } from '../support/testServer';

let server;
const runSql = (sql, bind?) => server.database.sequelize.query(sql, { bind, type: 'SELECT' });

beforeAll(async () => {
  server = await startTestServer({ limitsCodes: true, sms: null, settings: { trustProxy: 1 } });
});
afterAll(() => server.stop());
beforeEach(() => runSql('DELETE FROM rate_limits'));
afterEach(() => vi.useRealTimers());

function requestCode(email, forwardedFor = '192.0.2.1') {
  return createApiClient(server.url).sendRequest(
    'POST',
    '/auth/code',
    { email },
    { 'X-Forwarded-For': forwardedFor },
  );
}

async function countAccepted(length, sendRequest) {
  const responses = await Promise.all(Array.from({ length }, (_, index) => sendRequest(index)));
  return responses.filter(({ status }) => status !== 429).length;
}

describe('limits on codes', () => {
  it('sends one address five codes an hour, then says when to retry', async () => {
    const email = createEmail();
    expect(await countAccepted(7, () => requestCode(email))).toBe(5);
    const retryAfterSeconds = Number(
      (await requestCode(email.toUpperCase())).headers.get('Retry-After'),
    );
    expect(retryAfterSeconds).toBeGreaterThan(3500);
    expect(retryAfterSeconds).toBeLessThanOrEqual(3600);
  });

  it('sends one address fifteen codes a day', async () => {
    const email = createEmail();
    const hourlyCounts = [];
    for (let hour = 0; hour < 4; hour++) {
      hourlyCounts.push(await countAccepted(6, () => requestCode(email)));
      vi.setSystemTime(Date.now() + HOUR_MS);
    }
    expect(hourlyCounts).toEqual([5, 5, 5, 0]);
  });

  it.each([
    [
      'one IPv4 address, whatever it claims to forward',
      (index) => `198.51.100.${index}, 192.0.2.1`,
      '192.0.2.2',
    ],
    ['one IPv4 address on an IPv6 socket', () => '::ffff:192.0.2.1', '::ffff:192.0.2.2'],
    ['one IPv6 network', (index) => `2001:db8::${index}:1`, '2001:db8:0:1::1'],
  ])('sends sixty codes an hour for %s', async (_name, getAddress, otherAddress) => {
    expect(await countAccepted(61, (index) => requestCode(createEmail(), getAddress(index)))).toBe(
      60,
    );
    expect((await requestCode(createEmail(), otherAddress)).status).toBe(204);
  });

  it('promises and sends no text without an SMS gateway', async () => {
    const alex = await signUp(server);
    expect((await alex.pullHistory()).user.canVerifyPhone).toBe(false);
    expect((await alex.sendRequest('POST', '/auth/code', { phone: createPhone() })).status).toBe(
      503,
    );
  });
});

describe('limits on writes', () => {
  it('takes 50,000 writes a day', async () => {
    const alex = await signUp(server, { displayName: 'Alex' });
    await runSql("UPDATE rate_limits SET points = 49999 WHERE key LIKE 'writes:%'");
    const pushWrites = (length) =>
      alex.sendRequest(
        'POST',
        '/sync',
        Array.from({ length }, () => createPut('users', {})),
      );
    expect(
      [await pushWrites(2), await pushWrites(1), await pushWrites(1)].map(({ status }) => status),
    ).toEqual([429, 200, 429]);
  });

  it('takes 500 new partner contacts a day, and still takes edits', async () => {
    const alex = await signUp(server);
    const partners = Array.from({ length: 500 }, () => buildPartner({ email: createEmail() }));
    const writes = partners.map((partner) => createPut('partners', partner));
    while (writes.length > 0) await alex.saveWrites(...writes.splice(0, 200));

    const extraWrite = createPut('partners', buildPartner({ phone: createPhone() }));
    expect((await alex.sendRequest('POST', '/sync', [extraWrite])).status).toBe(429);
    expect(await putRecord(alex, 'partners', { ...partners[0], name: 'Sam' })).toMatchObject({
      ok: true,
    });
  });

  it('keeps 2,000 partners for an account', async () => {
    const alex = await signUp(server);
    await runSql(
      `INSERT INTO partners (id, owner_id, name, name_key, created_at)
       SELECT gen_random_uuid(), $1, number, number, now() FROM generate_series(1, 1999) AS number`,
      [alex.id],
    );
    const writes = [createPut('partners', buildPartner()), createPut('partners', buildPartner())];
    expect(await alex.pushWrites(writes)).toMatchObject([{ ok: true }, { error: 'partner_limit' }]);
  });

  it.each([
    ['/auth/code', 16 * 1024],
    ['/sync', 4 * 1024 * 1024],
  ])('reads a body for %s of up to %i bytes', async (path, byteCount) => {
    const alex = await signUp(server);
    const postBody = (length) => alex.sendRequest('POST', path, Buffer.from('{}'.padEnd(length)));
    expect([(await postBody(byteCount)).status, (await postBody(byteCount + 1)).status]).toEqual([
      422, 413,
    ]);
  });

  it('stores a backlog of 200 round robins with as many queries as a single one', async () => {
    const alex = await signUp(server);
    const partnerIds = [(await addPartner(alex)).id, (await addPartner(alex)).id];
    async function countQueries(length) {
      const query = vi.spyOn(server.database.sequelize, 'query');
      await alex.saveWrites(
        ...Array.from({ length }, () =>
          createPut('sessions', buildRoundRobin(alex.id, partnerIds)),
        ),
      );
      const queryCount = query.mock.calls.length;
      query.mockRestore();
      return queryCount;
    }
    expect(await countQueries(200)).toBe(await countQueries(1));
  });
});

describe('cleanup', () => {
  it.each([
    ['keeps current codes and counters', 0, { codeCount: 1, counterCount: 3 }],
    ['deletes expired codes and counters', 2 * DAY_MS, { codeCount: 0, counterCount: 0 }],
  ])('%s', async (_name, elapsedMs, expectedCounts) => {
    await runSql('DELETE FROM one_time_codes');
    await requestCode(createEmail());
    const clock = { getNowMs: () => Date.now() + elapsedMs };
    const stopCleanup = await startCleanup({
      database: server.database,
      clock,
      logger: createLogger('error'),
    });
    stopCleanup();
    expect({
      codeCount: await server.database.OneTimeCode.count(),
      counterCount: (await runSql('SELECT key FROM rate_limits')).length,
    }).toEqual(expectedCounts);
  });
});
