import { MINUTE_MS, correctScore, endRoundRobin, toSessionPayload } from '@dinkbook/core';
import { beforeAll, expect, test, vi } from 'vitest';

import { createPut, signUp } from '../support/apiClient';
import { buildCasualSession, buildPartner, finishRoundRobin } from '../support/apiClientPayloads';
import { startTestServer } from '../support/testServer';
import { createHealthPhone } from './healthPhone';

let server;
beforeAll(async () => {
  server = await startTestServer();
  return server.stop;
});

const scoreFirstMatch = (session) =>
  correctScore(session, session.roundRobin.matches[0].id, { scoreA: 11, scoreB: 7 });

test('a logged session becomes a workout with only its type, start and end', async () => {
  const phone = await createHealthPhone(server);

  const sessionId = await phone.logSession(45);

  const startMs = Date.parse(phone.getSession(sessionId).startedAt);
  expect(phone.healthState.workouts).toEqual([
    { id: expect.any(String), type: 'Pickleball', startMs, endMs: startMs + 45 * MINUTE_MS },
  ]);
});

test('a session records its workout on the server', async () => {
  const phone = await createHealthPhone(server);
  const sessionId = await phone.logSession(45);

  await phone.sync();

  expect(phone.device.getSnapshot().syncStates.size).toBe(0);
  expect(phone.getSession(sessionId)).toMatchObject({
    healthWritten: true,
    healthWorkoutId: phone.healthState.workouts[0].id,
  });
});

test('with the toggle off, nothing is written and no permission is asked', async () => {
  const phone = await createHealthPhone(server, { isSyncOn: false });

  await phone.logSession(45);

  expect(phone.healthState).toMatchObject({ workouts: [], healthPromptCount: 0 });
});

test('switching on writes no earlier session, even one that is then edited', async () => {
  const phone = await createHealthPhone(server, { isSyncOn: false });
  const sessionId = await phone.logSession(45);

  await phone.switchHealthOn();
  await phone.editSession(sessionId, { durationMin: 60 });
  await phone.sync();
  await phone.restart();

  expect(phone.getWorkoutMinutes()).toEqual([]);
});

test('switching off keeps the workouts and writes no more', async () => {
  const phone = await createHealthPhone(server);
  await phone.logSession(45);

  await phone.runAction('updateUser', { healthSync: false });
  await phone.logSession(90);

  expect(phone.getWorkoutMinutes()).toEqual([45]);
});

test('an edit that leaves the times alone keeps the same workout', async () => {
  const phone = await createHealthPhone(server);
  const sessionId = await phone.logSession(45);
  const { workouts } = phone.healthState;

  await phone.editSession(sessionId, { courtText: 'Eastside Rec Center' });
  await phone.sync();

  expect(phone.healthState.workouts).toBe(workouts);
});

test('a session that opts out is not written', async () => {
  const phone = await createHealthPhone(server);
  const saveWorkout = vi.spyOn(phone.health, 'saveWorkout');

  await phone.logSession(45, { healthOptOut: true });
  await phone.sync();

  expect(saveWorkout).not.toHaveBeenCalled();
});

test('opting out later removes the workout and the badge', async () => {
  const phone = await createHealthPhone(server);
  const sessionId = await phone.logSession(45);

  await phone.runAction('updateViewerSessionState', { sessionId, healthOptOut: true });

  expect(phone.getWorkoutMinutes()).toEqual([]);
  expect(phone.getSession(sessionId).healthWritten).toBe(false);
});

test('opting back in writes the workout', async () => {
  const phone = await createHealthPhone(server);
  const sessionId = await phone.logSession(45, { healthOptOut: true });
  await phone.sync();
  const session = toSessionPayload(phone.getSession(sessionId));

  await phone.runAction('saveSession', session, { healthOptOut: false });

  expect(phone.getWorkoutMinutes()).toEqual([45]);
});

test('a round robin is written when it is finished', async () => {
  const phone = await createHealthPhone(server);
  const sessionId = await phone.startRoundRobin();
  expect(phone.getWorkoutMinutes()).toEqual([]);

  await phone.runAction('updateSession', sessionId, finishRoundRobin);

  expect(phone.getWorkoutMinutes()).toEqual([50]);
});

test('an abandoned round robin is not written', async () => {
  const phone = await createHealthPhone(server);
  const sessionId = await phone.startRoundRobin();
  await phone.runAction('updateSession', sessionId, scoreFirstMatch);

  await phone.runAction('updateSession', sessionId, endRoundRobin);

  expect(phone.getWorkoutMinutes()).toEqual([]);
});

test('a score makes the Health sync look at no other session', async () => {
  const phone = await createHealthPhone(server);
  const writtenSessionId = await phone.logSession(45);
  const sessionId = await phone.startRoundRobin();
  const getSession = vi.spyOn(phone.device.account.store, 'getSession');

  await phone.runAction('updateSession', sessionId, scoreFirstMatch);

  expect(getSession).not.toHaveBeenCalledWith(writtenSessionId);
});

test('a session that a partner logged is not written', async () => {
  const phone = await createHealthPhone(server);
  const creator = await signUp(server);
  const partner = buildPartner({ email: phone.email });
  const session = buildCasualSession(creator.id, [partner.id]);
  await creator.saveWrites(createPut('partners', partner), createPut('sessions', session));

  await phone.sync();

  expect(phone.getSession(session.id).healthWritten).toBe(false);
  expect(phone.getWorkoutMinutes()).toEqual([]);
});
