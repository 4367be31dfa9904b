import { MAX_WRITES_PER_SYNC, recordScore } from '@dinkbook/core';
import { afterAll, beforeAll, expect, onTestFinished, vi } from 'vitest';

import { createApiClient, createEmail, createPut } from '../support/apiClient';
import { buildCasualSession, buildPartner, buildRoundRobin } from '../support/apiClientPayloads';
import { createTestDevice } from '../support/testDevice';
import { startDeviceNetwork } from '../support/testDeviceNetwork';
import { startTestServer } from '../support/testServer';

/** Starts the real server for the calling test file. */
export function setUpServer() {
  let server;
  beforeAll(async () => {
    server = await startTestServer();
  });
  afterAll(() => server.stop());

  async function createDevice(deviceOptions = {}) {
    const network = await startDeviceNetwork(server);
    const device = createTestDevice(network, deviceOptions);
    onTestFinished(async () => {
      device.kill();
      await network.close();
    });
    return Object.assign(device, { network });
  }

  /** `api` reaches the account on the server directly, as another device would. */
  async function createSignedInDevice({ email = createEmail(), ...deviceOptions } = {}) {
    const device = await createDevice(deviceOptions);
    await device.signIn(email);
    await device.sync();
    const api = createApiClient(server.url, device.tokenStore.token);
    return Object.assign(device, { email, api, userId: device.getSnapshot().user.id });
  }

  return { getServer: () => server, createDevice, createSignedInDevice };
}

export const getIds = (records) => records.map((record) => record.id).sort();

export const waitUntil = (condition: () => unknown) =>
  vi.waitUntil(condition, { interval: 1, timeout: 20_000 });

export async function savePartner(device, overrides = {}) {
  const partner = buildPartner(overrides);
  await device.account.actions.savePartner(partner);
  return partner;
}

export async function logSession(device, partnerIds = [], overrides = {}) {
  const session = buildCasualSession(device.userId, partnerIds, overrides);
  await device.account.actions.saveSession(session);
  return session;
}

/** Adds new partners to `partnerIds` until there are three. */
export async function startRoundRobin(device, partnerIds = []) {
  const allPartnerIds = [...partnerIds];
  while (allPartnerIds.length < 3) allPartnerIds.push((await savePartner(device)).id);
  const session = buildRoundRobin(device.userId, allPartnerIds);
  await device.account.actions.saveSession(session);
  return session;
}

export function scoreMatch(device, sessionId: string, matchIndex: number, losingScore = 7) {
  return device.account.actions.updateSession(sessionId, (session) => {
    const matchId = session.roundRobin.matches[matchIndex].id;
    const score = { scoreA: 11, scoreB: losingScore };
    return recordScore(session, matchId, score, device.clock.getNowMs());
  });
}

export const getLosingScores = (session) => session.roundRobin.matches.map(({ scoreB }) => scoreB);

export function editSession(device, sessionId: string, changes) {
  return device.account.actions.updateSession(sessionId, (session) => ({ ...session, ...changes }));
}

export async function seedServerSessions({ api, userId }, sessionCount: number) {
  const sessions = Array.from({ length: sessionCount }, () => buildCasualSession(userId));
  const writes = sessions.map((session) => createPut('sessions', session));
  while (writes.length > 0) await api.saveWrites(...writes.splice(0, MAX_WRITES_PER_SYNC));
  return sessions;
}

export const findKeys = ({ storage }, keyPart: string): string[] =>
  [...storage.items.keys()].filter((key) => key.includes(keyPart));

export async function findServerSession({ api }, sessionId: string) {
  return (await api.pullHistory()).sessions.find(({ id }) => id === sessionId);
}

export async function discardOnlyRefusedWrite(device) {
  const { refusedWrites } = device.getSnapshot();
  expect(refusedWrites).toHaveLength(1);
  await device.account.actions.discardRefusedWrite(refusedWrites[0].write.id);
}
