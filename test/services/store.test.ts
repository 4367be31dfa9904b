import { randomUUID } from 'node:crypto';

import { StoreFormatError } from '@dinkbook/mobile/src/services/errors';
import { describe, expect, it, vi } from 'vitest';

import { createDelete } from '../support/apiClient';
import { generateHistory } from '../support/generateHistory';
import { isWriteCall } from '../support/memoryStorage';
import { createOfflineDevice } from '../support/testDeviceHistory';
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

const getSetKeys = ({ storage }): string[] =>
  storage.calls.flatMap(({ method, keys }) => (method === 'setItem' ? keys : []));

async function createDeviceWithSessions(sessionCount: number) {
  const device = await createSignedInDevice();
  const sessions = await seedServerSessions(device, sessionCount);
  await device.sync();
  device.storage.calls.length = 0;
  return { device, sessions };
}

describe('a restart', () => {
  it('worked case 5: shows both scores without asking the server', async () => {
    const device = await createSignedInDevice();
    const { id } = await startRoundRobin(device);
    await scoreMatch(device, id, 0, 7);
    await scoreMatch(device, id, 1, 9);
    device.network.requests.length = 0;

    await device.launch();

    expect(device.getSnapshot().activeRoundRobins.map(getLosingScores)).toEqual([[7, 9, null]]);
    expect(device.network.requests).toEqual([]);
  });

  it('worked case 19: loads 2,000 round robins from a store that refuses 2 MB', async () => {
    const history = generateHistory({ seed: 19, sessionCount: 20 });
    const roundRobin = history.endedSessions.find((session) => session.roundRobin);
    const endedSessions = Array.from({ length: 2000 }, () => ({ ...roundRobin, id: randomUUID() }));

    const device = await createOfflineDevice({ ...history, endedSessions });

    expect(getIds(device.getSnapshot().endedSessions)).toEqual(getIds(endedSessions));
  });

  it('shows the last edit when only one of two acknowledged writes was removed', async () => {
    const device = await createSignedInDevice();
    const partner = await savePartner(device, { name: 'Dan' });
    await savePartner(device, { ...partner, name: 'Dana' });
    let removalCount = 0;
    device.storage.shouldReject = ({ method }) => method === 'removeItems' && ++removalCount === 2;
    expect(await device.account.sync.syncNow()).toBe(false);

    await device.launch();

    expect(device.getSnapshot().partners).toMatchObject([{ name: 'Dana' }]);
  });

  it('reads any amount of data in four storage calls', async () => {
    const device = await createOfflineDevice(generateHistory({ seed: 1, sessionCount: 500 }));
    await startRoundRobin(device);
    device.storage.calls.length = 0;

    await device.launch();

    expect(device.storage.calls).toHaveLength(4);
  });
});

describe('storage writes', () => {
  it('writes each bucket once in a first pull of several pages', async () => {
    const device = await createOfflineDevice(generateHistory({ seed: 1, sessionCount: 1200 }));

    const bucketKeys = getSetKeys(device).filter((key) => key.includes('/buckets/'));

    expect(bucketKeys).toEqual(findKeys(device, '/buckets/'));
  });

  it('stores the write, one bucket and the cursor, and then removes the write', async () => {
    const { device, sessions } = await createDeviceWithSessions(150);

    await editSession(device, sessions[0].id, { durationMin: 90 });
    await device.sync();

    expect(device.storage.calls).toEqual([
      { method: 'setItem', keys: [expect.stringContaining('/writes/')] },
      { method: 'setItem', keys: [expect.stringContaining('/buckets/')] },
      { method: 'setItem', keys: [expect.stringContaining('/manifest')] },
      { method: 'removeItems', keys: [expect.stringContaining('/writes/')] },
    ]);
  });

  it('completes a pull that the disk refused in the next sync', async () => {
    const device = await createSignedInDevice();
    const sessions = await seedServerSessions(device, 2);
    device.storage.shouldReject = isWriteCall;
    expect(await device.account.sync.syncNow()).toBe(false);

    device.storage.shouldReject = () => false;
    await device.sync();
    await device.launch();

    expect(getIds(device.getSnapshot().endedSessions)).toEqual(getIds(sessions));
  });
});

describe('identity', () => {
  it('keeps the ended sessions, partners and user through a score and its sync', async () => {
    const { device } = await createDeviceWithSessions(2);
    const { id } = await startRoundRobin(device);
    await device.sync();
    const snapshotBefore = device.getSnapshot();

    await scoreMatch(device, id, 0);
    await device.sync();

    const changedFields = Object.keys(snapshotBefore).filter(
      (field) => device.getSnapshot()[field] !== snapshotBefore[field],
    );
    expect(changedFields).toEqual(['activeRoundRobins', 'syncStates']);
  });

  it('keeps the other sessions, and the earlier snapshot’s array, through a delete', async () => {
    const { device } = await createDeviceWithSessions(2);
    const { endedSessions } = device.getSnapshot();
    const [deletedSession, keptSession] = endedSessions;

    await device.account.actions.deleteSession(deletedSession.id);
    await device.sync();

    expect(device.getSnapshot().endedSessions[0]).toBe(keptSession);
    expect(endedSessions).toEqual([deletedSession, keptSession]);
  });

  it('notifies no listener and calls no storage in an empty poll', async () => {
    const { device } = await createDeviceWithSessions(2);
    const listener = vi.fn();
    device.account.store.subscribe(listener);

    await device.sync();

    expect(listener).not.toHaveBeenCalled();
    expect(device.storage.calls).toEqual([]);
  });
});

describe('a damaged server copy', () => {
  const truncateItem = (device, keyPart: string) =>
    device.storage.items.set(findKeys(device, keyPart)[0], '[{"id');

  it.each([
    ['a truncated bucket', (device) => truncateItem(device, '/buckets/')],
    ['a missing bucket', (device) => device.storage.items.delete(findKeys(device, '/buckets/')[0])],
    ['a truncated manifest', (device) => truncateItem(device, '/manifest')],
    [
      'a rejected read',
      ({ storage }) => {
        storage.shouldReject = ({ method, keys }) =>
          method === 'getItems' && keys[0].includes('/buckets/');
      },
    ],
  ])('is pulled afresh after %s, and the queue survives', async (_name, damageStore) => {
    const { device, sessions } = await createDeviceWithSessions(2);
    const queuedSession = await logSession(device);
    damageStore(device);

    await device.launch();
    expect(device.account.sync.getSnapshot().hasCompletedFirstPull).toBe(false);
    await device.sync();

    const expectedIds = getIds([...sessions, queuedSession]);
    expect(getIds(device.getSnapshot().endedSessions)).toEqual(expectedIds);
  });

  it('shows the readable buckets until then', async () => {
    const { device } = await createDeviceWithSessions(101);
    truncateItem(device, '/buckets/sessions/1');

    await device.launch();

    expect(device.getSnapshot().endedSessions).toHaveLength(100);
  });

  it('is still pulled afresh when the app is killed during the repair', async () => {
    const { device, sessions } = await createDeviceWithSessions(2);
    await device.api.saveWrites(createDelete('sessions', sessions[0].id));
    truncateItem(device, '/buckets/');
    await device.launch();
    device.network.interceptOnce('/history', async (_request, callBackend) => {
      const { body } = await callBackend();
      return { status: 200, body: { ...body, sessions: [], cursor: '0', more: true } };
    });
    device.storage.shouldReject = () =>
      getSetKeys(device)
        .slice(0, -1)
        .some((key) => key.includes('/buckets/'));
    await device.account.sync.syncNow();

    device.storage.shouldReject = () => false;
    await device.launch();
    await device.sync();

    expect(getIds(device.getSnapshot().endedSessions)).toEqual([sessions[1].id]);
  });
});

describe('a store of a newer format', () => {
  async function createDeviceWithNewerStore() {
    const device = await createSignedInDevice();
    device.storage.items.set(findKeys(device, '/formatVersion')[0], '2');
    device.storage.calls.length = 0;
    return device;
  }

  it('is neither opened nor written at launch', async () => {
    const device = await createDeviceWithNewerStore();

    await device.launch();

    expect(device.auth.getSnapshot()).toEqual({ status: 'restoreFailed', needsAppUpdate: true });
    expect(device.storage.calls.filter(isWriteCall)).toEqual([]);
  });

  it('is neither opened nor written at sign-in', async () => {
    const device = await createDeviceWithNewerStore();
    await device.tokenStore.clearToken();
    await device.launch();
    device.storage.calls.length = 0;

    await expect(device.signIn(device.email)).rejects.toThrow(StoreFormatError);

    expect(device.storage.calls.filter(isWriteCall)).toEqual([]);
  });
});
