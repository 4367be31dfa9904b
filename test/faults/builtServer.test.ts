import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';

import { addPartner, getIds, logSession, saveRecord } from '../contract/scenarios';
import { blockCommits } from '../server/support/blockCommits';
import { createApiClient, createEmail, createPut, signUp } from '../support/apiClient';
import {
  buildCasualSession,
  buildRoundRobin,
  finishRoundRobin,
} from '../support/apiClientPayloads';
import { runAdminQuery, runQuery } from '../support/database';
import { createDeployment } from './serverProcess';

const WAIT_TIMEOUT_MS = 20_000;

let deployment, server;
beforeAll(async () => {
  deployment = await createDeployment();
  server = await deployment.startServer({ SMS_GATEWAY_DOMAIN: 'sms.example.com' });
});
afterAll(() => deployment.dispose());

/** Saves one session through `target`, and holds a second inside its transaction. */
async function startBlockedWrite(target) {
  const alex = await signUp(server);
  const client = createApiClient(target.url, alex.token);
  const savedSession = await saveRecord(client, 'sessions', buildCasualSession(alex.id));
  const write = createPut('sessions', buildCasualSession(alex.id));
  const block = await blockCommits(deployment.database.url);
  const response = client.sendRequest('POST', '/sync', [write]).catch(() => 'connection lost');
  await block.waitForBlocked(1);
  return { alex, write, block, response, sessionIds: getIds([savedSession, write.payload]) };
}

function terminateConnections() {
  return runAdminQuery(
    `SELECT pg_terminate_backend(pid, ${WAIT_TIMEOUT_MS}) FROM pg_stat_activity
     WHERE datname = $1 AND backend_type = 'client backend' AND application_name <> 'blocker'`,
    [deployment.database.name],
  );
}

function expectRetryable(response) {
  expect(response.status).toBe(503);
  expect(Number(response.headers.get('Retry-After'))).toBeGreaterThan(0);
}

describe('the built server', () => {
  it('credits a partner who signs up by mail with a round robin and a session', async () => {
    const alex = await signUp(server, { displayName: 'Alex' });
    const partners = [await addPartner(alex, { email: createEmail() }), await addPartner(alex)];
    const roundRobin = finishRoundRobin(buildRoundRobin(alex.id, getIds(partners)));
    const sessions = [
      await saveRecord(alex, 'sessions', roundRobin),
      await logSession(alex, partners),
    ];
    const dana = await signUp(server, { email: partners[0].email });
    expect(getIds((await dana.pullHistory()).sessions)).toEqual(getIds(sessions));
  });

  it('sends a text as mail to the SMS gateway', async () => {
    const alex = await signUp(server);
    const phone = '+12025550143';
    await alex.requestBody('POST', '/auth/code', { phone });
    const code = server.mail.getLatestCode('12025550143@sms.example.com');
    expect(
      (await alex.requestBody('POST', '/me/contacts', { phone, code })).user.phoneVerified,
    ).toBe(true);
  });

  it('stores no code or token in the clear', async () => {
    const { token, email, requestBody } = await signUp(server);
    await requestBody('POST', '/auth/code', { email });
    const rows = await runQuery(
      deployment.database.url,
      'SELECT * FROM auth_tokens, one_time_codes',
    );
    expect(JSON.stringify(rows)).toContain('code_hash');
    expect(JSON.stringify(rows)).not.toMatch(
      new RegExp(`${token}|\\b${server.mail.getLatestCode(email)}\\b`),
    );
  });

  it.each([
    [{ MAIL_FROM: '' }, 'MAIL_FROM is not set'],
    [{ PORT: '-1' }, 'PORT must be an integer'],
  ])('does not start with %j', async (environment, message) => {
    await expect(deployment.startServer(environment)).rejects.toThrow(`Exit code 1: ${message}`);
  });

  it('does not start on a database that does not exist', async () => {
    const url = new URL(deployment.database.url);
    url.pathname += '_missing';
    await expect(deployment.startServer({ DATABASE_URL: url.href })).rejects.toThrow(
      'Cannot connect to DATABASE_URL',
    );
  });

  it('answers the request in flight before it exits on SIGTERM', async () => {
    const stoppingServer = await deployment.startServer();
    const { block, response } = await startBlockedWrite(stoppingServer);
    const exitCode = stoppingServer.stop('SIGTERM');
    await vi.waitUntil(
      () => stoppingServer.logEntries.some(({ msg }) => msg === 'shutting down'),
      WAIT_TIMEOUT_MS,
    );
    await block.release();
    expect((await response).body).toMatchObject([{ ok: true }]);
    expect(await exitCode).toBe(0);
  });

  it('loses no acknowledged write when it is killed, and the interrupted one can be retried', async () => {
    const killedServer = await deployment.startServer();
    const { alex, write, block, response, sessionIds } = await startBlockedWrite(killedServer);
    await killedServer.stop('SIGKILL');
    await block.release();
    expect(await response).toBe('connection lost');
    expect((await alex.pullHistory()).sessions).toHaveLength(1);

    await alex.saveWrites(write);
    expect(getIds((await alex.pullHistory()).sessions)).toEqual(sessionIds);
  });

  it('answers 503 when its database connections are cut mid-write, and takes the retry', async () => {
    const { alex, write, block, response, sessionIds } = await startBlockedWrite(server);
    await terminateConnections();
    await block.release();
    expectRetryable(await response);

    await alex.saveWrites(write);
    expect(getIds((await alex.pullHistory()).sessions)).toEqual(sessionIds);
  });

  it('logs a failed rollback as JSON', async () => {
    const loggingServer = await deployment.startServer();
    const { block, response } = await startBlockedWrite(loggingServer);
    await terminateConnections();
    await block.release();
    await response;
    await loggingServer.stop('SIGTERM');

    expect(loggingServer.errorLines).toEqual([]);
    expect(JSON.stringify(loggingServer.logEntries)).toContain('Rolling back transaction');
  });

  it('answers 503, and never 401, until the database accepts connections again', async () => {
    const alex = await signUp(server);
    const allowConnections = (isAllowed) =>
      runAdminQuery(`ALTER DATABASE ${deployment.database.name} ALLOW_CONNECTIONS ${isAllowed}`);
    await allowConnections(false);
    await terminateConnections();
    const responses = [
      await alex.sendRequest('GET', '/healthz'),
      await alex.sendRequest('GET', '/history'),
    ];
    await allowConnections(true);

    responses.forEach(expectRetryable);
    expect((await alex.sendRequest('GET', '/history')).status).toBe(200);
  });

  it('answers 503 while the mail server is down, and those requests use no quota', async () => {
    const email = createEmail();
    await deployment.mail.stop();
    const responses = [];
    while (responses.length < 6)
      responses.push(
        await createApiClient(server.url).sendRequest('POST', '/auth/code', { email }),
      );
    await deployment.mail.start();

    responses.forEach(expectRetryable);
    expect((await signUp(server, { email })).email).toBe(email);
  });

  it('logs no code, token or contact, through requests and failures alike', async () => {
    const alex = await signUp(server);
    await deployment.mail.stop();
    await alex.sendRequest('POST', '/auth/code', { phone: '+12025550143' });
    await deployment.mail.start();
    await alex.sendRequest('GET', `/${alex.email}?token=${alex.token}`);
    await vi.waitUntil(() => server.logEntries.at(-1).status === 404, WAIT_TIMEOUT_MS);

    const output = JSON.stringify([server.logEntries, server.errorLines]);
    expect(output).toContain('code delivery failed');
    for (const secret of [
      alex.token,
      server.mail.getLatestCode(alex.email),
      'example.com',
      '2025550143',
    ]) {
      expect(output).not.toContain(secret);
    }
  });
});
