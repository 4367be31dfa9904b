import { SECOND_MS } from '@dinkbook/core';
import { getWorkoutJournalKey } from '@dinkbook/mobile/src/services/health/workoutJournal';
import { beforeAll, expect, test, vi } from 'vitest';

import { startTestServer } from '../support/testServer';
import { createHealthPhone } from './healthPhone';

let server;
beforeAll(async () => {
  server = await startTestServer();
  return server.stop;
});

/** Kills the app once `callCount` storage or Health writes have taken effect. */
function scheduleKill(phone, callCount: number) {
  let remainingCount = callCount;
  const spies = [
    [phone.device.storage, 'setItem'],
    [phone.health, 'saveWorkout'],
    [phone.health, 'deleteWorkout'],
  ].map(([adapter, methodName]) => {
    const callOriginal = adapter[methodName];
    return vi.spyOn(adapter, methodName).mockImplementation((...callArguments) => {
      if (--remainingCount === 0) phone.device.kill();
      return callOriginal(...callArguments);
    });
  });
  return {
    hasHappened: () => remainingCount <= 0,
    cancel: () => spies.forEach((spy) => spy.mockRestore()),
  };
}

const CHANGES = {
  log: (phone) => phone.logSession(45),
  edit: (phone, sessionId) => phone.editSession(sessionId, { durationMin: 60 }),
  'opt-out': (phone, sessionId) =>
    phone.runAction('updateViewerSessionState', { sessionId, healthOptOut: true }),
  delete: (phone, sessionId) => phone.runAction('deleteSession', sessionId),
};

test.each([
  // The second session spans the same interval as the first, whose workout must survive.
  ['log', [45, 45]],
  ['edit', [60]],
  ['opt-out', []],
  ['delete', []],
])('a kill after any step of the %s ends with the workouts %j', async (change, expectedMinutes) => {
  for (let callCount = 1; ; callCount++) {
    const phone = await createHealthPhone(server);
    const sessionId = await phone.logSession(45);
    await phone.sync();
    const kill = scheduleKill(phone, callCount);
    await CHANGES[change](phone, sessionId);
    kill.cancel();

    await phone.restart();

    const { endedSessions } = phone.device.getSnapshot();
    const recordedIds = endedSessions.flatMap((session) => session.healthWorkoutId ?? []);
    expect(phone.getWorkoutMinutes(), `kill after call ${callCount}`).toEqual(expectedMinutes);
    expect(phone.healthState.workouts.map(({ id }) => id).sort()).toEqual(recordedIds.sort());
    if (!kill.hasHappened()) break;
  }
});

test.each([1, 2])(
  'a kill after write %i of an opted-out session leaves no workout',
  async (callCount) => {
    const phone = await createHealthPhone(server);
    const kill = scheduleKill(phone, callCount);
    await Promise.allSettled([phone.logSession(45, { healthOptOut: true })]);
    kill.cancel();

    await phone.restart();
    await phone.sync();

    expect(phone.getWorkoutMinutes()).toEqual([]);
    expect(phone.device.getSnapshot().syncStates.size).toBe(0);
  },
);

test('a Health failure does not block the save', async () => {
  const phone = await createHealthPhone(server);
  vi.spyOn(phone.health, 'saveWorkout').mockRejectedValue(new Error('HealthKit is busy'));

  const sessionId = await phone.logSession(45);

  expect(phone.getSession(sessionId)).toMatchObject({ durationMin: 45, healthWritten: false });
});

test('a failed workout is retried with backoff', async () => {
  const phone = await createHealthPhone(server);
  const error = new Error('HealthKit is busy');
  vi.spyOn(phone.health, 'saveWorkout').mockRejectedValueOnce(error).mockRejectedValueOnce(error);
  await phone.logSession(45);

  await phone.advanceTime(5 * SECOND_MS);
  await phone.advanceTime(9 * SECOND_MS);
  expect(phone.getWorkoutMinutes()).toEqual([]);
  await phone.advanceTime(SECOND_MS);

  expect(phone.getWorkoutMinutes()).toEqual([45]);
});

test('a failed workout is retried after its session has synced and the app restarted', async () => {
  const phone = await createHealthPhone(server);
  const saveWorkout = vi.spyOn(phone.health, 'saveWorkout').mockRejectedValue(new Error('Busy'));
  await phone.logSession(45);
  await phone.sync();
  saveWorkout.mockRestore();

  await phone.restart();

  expect(phone.getWorkoutMinutes()).toEqual([45]);
});

test('a delete made without the permission is applied once it is granted again', async () => {
  const phone = await createHealthPhone(server);
  const sessionId = await phone.logSession(45);
  phone.healthState.isHealthDenied = true;
  await phone.runAction('deleteSession', sessionId);

  await phone.setInForeground(false);
  phone.healthState.isHealthDenied = false;
  await phone.setInForeground(true);

  expect(phone.getWorkoutMinutes()).toEqual([]);
});

test('a corrupt journal is rebuilt from the sessions', async () => {
  const phone = await createHealthPhone(server);
  const sessionId = await phone.logSession(45);
  phone.device.storage.items.set(getWorkoutJournalKey(phone.device.getSnapshot().user.id), '[["');
  await phone.restart();

  await phone.runAction('deleteSession', sessionId);

  expect(phone.getWorkoutMinutes()).toEqual([]);
});

test('an unreadable copy of a session does not count as a delete', async () => {
  const phone = await createHealthPhone(server);
  const sessionId = await phone.logSession(45);
  await phone.sync();
  const { workouts } = phone.healthState;
  const { items } = phone.device.storage;
  const [bucketKey] = [...items].find(([, value]) => value.includes('Riverside Park'));
  items.set(bucketKey, '{');

  await phone.restart();
  expect(phone.getSession(sessionId)).toBeUndefined();
  await phone.sync();

  expect(phone.healthState.workouts).toBe(workouts);
});
