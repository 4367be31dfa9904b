import { describe, expect, it } from 'vitest';

import { createDelete, createPut } from '../support/apiClient';
import { buildCasualSession } from '../support/apiClientPayloads';
import { createErrorResponse, dropRequest, dropResponse } from '../support/testDeviceNetwork';
import {
  editSession,
  findKeys,
  getIds,
  getLosingScores,
  logSession,
  savePartner,
  scoreMatch,
  seedServerSessions,
  setUpServer,
  startRoundRobin,
} from './harness';

const { createSignedInDevice } = setUpServer();

describe('pushing', () => {
  it('marks a session as pending until it is synced', async () => {
    const device = await createSignedInDevice();
    const { id } = await logSession(device);
    expect(device.getSnapshot().syncStates.get(id)).toEqual({ status: 'pending' });

    await device.sync();

    expect(device.getSnapshot().syncStates.size).toBe(0);
    expect(findKeys(device, '/writes/')).toEqual([]);
  });

  it('worked case 7: a retry after a lost response gives one session', async () => {
    const device = await createSignedInDevice();
    const { id } = await logSession(device);
    device.network.interceptOnce('/sync', dropResponse);

    expect(await device.account.sync.syncNow()).toBe(false);
    await device.sync();

    expect(getIds(device.getSnapshot().endedSessions)).toEqual([id]);
    expect(getIds((await device.api.pullHistory()).sessions)).toEqual([id]);
  });

  it('worked case 9: a session deleted offline stays deleted', async () => {
    const device = await createSignedInDevice();
    const { id } = await logSession(device);
    await device.sync();

    device.setOnline(false);
    await device.account.actions.deleteSession(id);
    device.setOnline(true);
    await device.sync();
    await device.launch();

    expect(device.getSnapshot().endedSessions).toEqual([]);
    expect((await device.api.pullHistory()).sessions).toEqual([]);
  });

  it.each([
    ['408', createErrorResponse(408)],
    ['413', createErrorResponse(413)],
    ['429', createErrorResponse(429)],
    ['503', createErrorResponse(503)],
    ['a captive portal’s page', { status: 200, body: '<html>Join our Wi-Fi</html>' }],
    ['a proxy’s 401 page', { status: 401, body: '<html>Unauthorized</html>' }],
    ['JSON of another shape', { status: 200, body: { captive: true } }],
  ])('keeps a write pending after a response of %s', async (_name, response) => {
    const device = await createSignedInDevice();
    const { id } = await logSession(device);
    device.network.intercept = () => response;

    expect(await device.account.sync.syncNow()).toBe(false);

    expect(device.getSnapshot().syncStates.get(id)).toEqual({ status: 'pending' });
  });

  it('retries a write whose own result is 429', async () => {
    const device = await createSignedInDevice();
    const session = await logSession(device);
    device.network.interceptOnce('/sync', ({ body: [{ id }] }) => ({
      status: 200,
      body: [{ id, ok: false, status: 429, error: 'rate_limited', message: 'Too many.' }],
    }));

    expect(await device.account.sync.syncNow()).toBe(false);
    await device.sync();

    expect(getIds((await device.api.pullHistory()).sessions)).toEqual([session.id]);
  });

  it('sends at most 200 writes in a request', async () => {
    const device = await createSignedInDevice();
    for (let count = 0; count < 201; count++) await logSession(device);

    await device.sync();

    expect(device.network.getPushedBatches().map((batch) => batch.length)).toEqual([200, 1]);
  });

  it('keeps a request of the largest sessions under 1 MB', async () => {
    const device = await createSignedInDevice();
    const partnerIds = [];
    while (partnerIds.length < 49) partnerIds.push((await savePartner(device)).id);
    await device.sync();
    for (let count = 0; count < 170; count++) await logSession(device, partnerIds);
    device.network.interceptOnce('/sync', dropRequest);

    await device.account.sync.syncNow();

    const batchJson = JSON.stringify(device.network.getPushedBatches().at(-1));
    expect(Buffer.byteLength(batchJson)).toBeLessThan(1_000_000);
  });

  it('sends only the last of several unsent scores', async () => {
    const device = await createSignedInDevice();
    const { id } = await startRoundRobin(device);
    for (const matchIndex of [0, 1, 2]) await scoreMatch(device, id, matchIndex);

    await device.sync();

    const pushedWrites = device.network.getPushedBatches().flat();
    const sessionWrites = pushedWrites.filter(({ table }) => table === 'sessions');
    expect(sessionWrites.map(({ payload }) => getLosingScores(payload))).toEqual([[7, 7, 7]]);
  });

  it('keeps an edit when an abandoned request arrives after it', async () => {
    const device = await createSignedInDevice();
    const { id } = await logSession(device, [], { durationMin: 30 });
    let deliverAbandonedRequest;
    device.network.interceptOnce('/sync', (_request, callBackend) => {
      deliverAbandonedRequest = callBackend;
      return null;
    });
    await device.account.sync.syncNow();

    await editSession(device, id, { durationMin: 90 });
    await device.sync();
    await deliverAbandonedRequest();

    expect((await device.api.pullHistory()).sessions).toMatchObject([{ durationMin: 90 }]);
  });

  it('lets the last write to arrive win between two devices', async () => {
    const phone = await createSignedInDevice();
    const { id } = await logSession(phone);
    await phone.sync();
    const tablet = await createSignedInDevice({ email: phone.email });

    await editSession(phone, id, { durationMin: 30 });
    await editSession(tablet, id, { durationMin: 90 });
    for (const device of [tablet, phone, tablet]) await device.sync();

    expect(tablet.account.store.getSession(id).durationMin).toBe(30);
  });
});

describe('pulling', () => {
  it('worked case 8: a new link brings old sessions to a player who has synced', async () => {
    const [creator, viewer] = [await createSignedInDevice(), await createSignedInDevice()];
    const guest = await savePartner(creator);
    const sessions = [await logSession(creator, [guest.id]), await logSession(creator, [guest.id])];
    await creator.sync();
    await savePartner(viewer);
    await viewer.sync();

    await savePartner(creator, { ...guest, email: viewer.email });
    await creator.sync();
    await viewer.sync();

    expect(getIds(viewer.getSnapshot().endedSessions)).toEqual(getIds(sessions));
  });

  it('never overwrites an edit made during the pull', async () => {
    const device = await createSignedInDevice();
    const session = await logSession(device);
    await device.sync();
    await device.api.saveWrites(createPut('sessions', { ...session, durationMin: 30 }));
    device.network.interceptOnce('/history', async (_request, callBackend) => {
      await editSession(device, session.id, { durationMin: 90 });
      return callBackend();
    });

    await device.sync();

    expect(device.account.store.getSession(session.id).durationMin).toBe(90);
  });

  it('keeps an acknowledged write until the pull that brings it is saved', async () => {
    const device = await createSignedInDevice();
    const { id } = await logSession(device);
    device.network.interceptOnce('/history', dropRequest);

    await device.account.sync.syncNow();
    await device.launch();

    expect(getIds(device.getSnapshot().endedSessions)).toEqual([id]);
  });

  it('keeps an acknowledged write until the last page', async () => {
    const device = await createSignedInDevice();
    await seedServerSessions(device, 500);
    const { id } = await logSession(device);
    let pageCount = 0;
    device.network.intercept = ({ path }, callBackend) =>
      path === '/history' && ++pageCount === 2 ? null : callBackend();

    expect(await device.account.sync.syncNow()).toBe(false);

    expect(device.account.store.getSession(id)).toBeDefined();
  });

  it('pulls while the server takes no writes', async () => {
    const device = await createSignedInDevice();
    const remoteSession = buildCasualSession(device.userId);
    await device.api.saveWrites(createPut('sessions', remoteSession));
    await logSession(device);
    device.network.interceptOnce('/sync', () => createErrorResponse(429));

    await device.account.sync.syncNow();

    expect(device.account.store.getSession(remoteSession.id)).toBeDefined();
  });

  it('pulls afresh when the server refuses the cursor', async () => {
    const device = await createSignedInDevice();
    const [keptSession, lostSession] = await seedServerSessions(device, 2);
    device.network.interceptOnce('/history', async (_request, callBackend) => {
      const { body } = await callBackend();
      return { status: 200, body: { ...body, cursor: 'from-before-a-restore' } };
    });
    await device.sync();
    await device.api.saveWrites(createDelete('sessions', lostSession.id));
    // A restored database has no tombstone for a record that it never held.
    device.network.intercept = async (_request, callBackend) => {
      const { status, body } = await callBackend();
      return { status, body: { ...body, removed: [] } };
    };

    await device.sync();

    expect(getIds(device.getSnapshot().endedSessions)).toEqual([keptSession.id]);
  });
});
