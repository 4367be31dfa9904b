import { MINUTE_MS, SECOND_MS } from '@dinkbook/core';
import { SYNC_START_DELAY_MS } from '@dinkbook/mobile/src/services/sync/timing';
import { describe, expect, it, vi } from 'vitest';

import { createErrorResponse, dropRequest, forwardRequest } from '../support/testDeviceNetwork';
import { logSession, seedServerSessions, setUpServer, waitUntil } from './harness';

const { createSignedInDevice } = setUpServer();

/** Fires the next timeout, waits until its cycle has set another, and returns the first delay. */
async function runNextTimeout({ clock }): Promise<number> {
  const [delayMs] = clock.getPendingDelaysMs();
  clock.advanceTime(delayMs);
  // The cycle starts in a microtask, and cancels the timeouts that were pending.
  await new Promise(setImmediate);
  await waitUntil(() => clock.getPendingDelaysMs().length > 0);
  return delayMs;
}

async function createFailingDevice(failureCount: number) {
  const device = await createSignedInDevice();
  device.network.intercept = dropRequest;
  await logSession(device);
  for (let count = 0; count < failureCount; count++) await runNextTimeout(device);
  return device;
}

describe('after a save', () => {
  it('syncs once the screen has had time to paint', async () => {
    const device = await createSignedInDevice();
    await logSession(device);

    expect(await runNextTimeout(device)).toBe(SYNC_START_DELAY_MS);

    expect(device.getSnapshot().syncStates.size).toBe(0);
  });

  it('syncs again when the save came during a cycle', async () => {
    const device = await createSignedInDevice();
    device.network.interceptOnce('/history', (_request, callBackend) =>
      logSession(device).then(callBackend),
    );
    await device.sync();

    expect(await runNextTimeout(device)).toBe(SYNC_START_DELAY_MS);

    expect(device.getSnapshot().syncStates.size).toBe(0);
  });

  it('schedules nothing while offline', async () => {
    const device = await createSignedInDevice();
    device.setOnline(false);

    await logSession(device);

    expect(device.clock.getPendingDelaysMs()).toEqual([]);
    expect(device.account.sync.getSnapshot().phase).toBe('offline');
  });
});

describe('after a failure', () => {
  it('retries after 5 seconds, doubling up to 10 minutes', async () => {
    const device = await createFailingDevice(1);

    const delaysInSeconds = [];
    while (delaysInSeconds.length < 9) {
      delaysInSeconds.push((await runNextTimeout(device)) / SECOND_MS);
    }

    expect(delaysInSeconds).toEqual([5, 10, 20, 40, 80, 160, 320, 600, 600]);
    expect(device.account.sync.getSnapshot().phase).toBe('retrying');
  });

  it('never drops a write for failing too often', async () => {
    const device = await createFailingDevice(40);
    device.network.intercept = forwardRequest;

    await runNextTimeout(device);

    expect((await device.api.pullHistory()).sessions).toHaveLength(1);
  });

  it('waits at least as long as Retry-After', async () => {
    const device = await createSignedInDevice();
    device.network.interceptOnce('/sync', () => createErrorResponse(429, { 'Retry-After': '120' }));
    await logSession(device);

    await runNextTimeout(device);

    expect(device.clock.getPendingDelaysMs()).toEqual([2 * MINUTE_MS]);
  });

  it.each(['setOnline', 'setInForeground'])('syncs at once after %s(true)', async (setterName) => {
    const device = await createFailingDevice(9);
    device[setterName](false);
    device.network.intercept = forwardRequest;

    device[setterName](true);

    expect(await runNextTimeout(device)).toBe(SYNC_START_DELAY_MS);
    expect(device.getSnapshot().syncStates.size).toBe(0);
  });

  it('abandons a hanging request on reconnecting', async () => {
    const device = await createSignedInDevice();
    device.network.interceptOnce('/sync', () => new Promise(() => {}));
    await logSession(device);
    device.clock.advanceTime(SYNC_START_DELAY_MS);
    await waitUntil(() => device.network.getPushedBatches().length === 1);

    device.setOnline(false);
    device.setOnline(true);
    await runNextTimeout(device);

    expect(device.getSnapshot().syncStates.size).toBe(0);
  });

  it('keeps retrying a write in the background', async () => {
    const device = await createFailingDevice(1);

    device.setInForeground(false);

    expect(device.clock.getPendingDelaysMs()).toEqual([5 * SECOND_MS]);
  });
});

describe('polling', () => {
  it('shows a new session within 30 seconds', async () => {
    const device = await createSignedInDevice();
    await seedServerSessions(device, 1);

    expect(await runNextTimeout(device)).toBeLessThan(30 * SECOND_MS);

    expect(device.getSnapshot().endedSessions).toHaveLength(1);
  });

  it('still polls within 30 seconds after many failed polls', async () => {
    const device = await createSignedInDevice();
    device.network.intercept = dropRequest;
    for (let count = 0; count < 8; count++) await runNextTimeout(device);

    expect(await runNextTimeout(device)).toBeLessThan(30 * SECOND_MS);
  });

  it('polls within 5 seconds until the last live screen closes', async () => {
    const device = await createSignedInDevice();
    const stopFirst = device.account.sync.startLivePolling();
    const stopSecond = device.account.sync.startLivePolling();

    stopFirst();
    await runNextTimeout(device);
    stopSecond();

    expect(await runNextTimeout(device)).toBeLessThan(5 * SECOND_MS);
    expect(await runNextTimeout(device)).toBeGreaterThan(5 * SECOND_MS);
  });

  it('does not poll in the background', async () => {
    const device = await createSignedInDevice();
    device.account.sync.startLivePolling();
    await runNextTimeout(device);

    device.setInForeground(false);

    expect(device.clock.getPendingDelaysMs()).toEqual([]);
  });
});

describe('a notifier', () => {
  function createNotifier(register = async () => {}) {
    const unsubscribe = vi.fn();
    return { register: vi.fn(register), onMessage: vi.fn(() => unsubscribe), unsubscribe };
  }

  it('is registered on sign-in, which its failure does not stop', async () => {
    const notifier = createNotifier(() => Promise.reject(new Error('No permission')));

    await createSignedInDevice({ notifier });

    expect(notifier.register).toHaveBeenCalledOnce();
  });

  it('starts a pull with a message', async () => {
    const notifier = createNotifier();
    const device = await createSignedInDevice({ notifier });
    await seedServerSessions(device, 1);

    const [handleMessage] = notifier.onMessage.mock.lastCall;
    handleMessage();

    expect(await runNextTimeout(device)).toBe(SYNC_START_DELAY_MS);
    expect(device.getSnapshot().endedSessions).toHaveLength(1);
  });

  it('is unsubscribed on sign-out', async () => {
    const notifier = createNotifier();
    const device = await createSignedInDevice({ notifier });

    await device.auth.signOut();

    expect(notifier.unsubscribe).toHaveBeenCalledOnce();
  });
});
