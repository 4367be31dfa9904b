import { beforeAll, describe, expect, test } from 'vitest';

import { createEmail } from '../support/apiClient';
import { finishRoundRobin } from '../support/apiClientPayloads';
import { startTestServer } from '../support/testServer';
import { createHealthPhone, syncPhones } from './healthPhone';

let server;
beforeAll(async () => {
  server = await startTestServer();
  return server.stop;
});

describe.each([
  ['separate Health stores', false],
  ['one Health store', true],
])('two phones with %s', (_description, sharesHealth) => {
  async function createPhones() {
    const first = await createHealthPhone(server);
    const healthState = sharesHealth ? first.healthState : undefined;
    const second = await createHealthPhone(server, { email: first.email, healthState });
    const getAllWorkoutMinutes = () =>
      (sharesHealth ? [first] : [first, second]).flatMap((phone) => phone.getWorkoutMinutes());
    return { first, second, getAllWorkoutMinutes };
  }

  test('worked case 20: one 60-minute workout through an edit, a second device and a sign-out, then none', async () => {
    const { first, second, getAllWorkoutMinutes } = await createPhones();
    const sessionId = await first.logSession(45);
    await first.editSession(sessionId, { durationMin: 60 });
    await syncPhones(first, second);
    await first.signOut();
    await first.signIn();
    await syncPhones(first, second);
    expect(getAllWorkoutMinutes()).toEqual([60]);

    await first.runAction('deleteSession', sessionId);
    await syncPhones(first, second);

    expect(getAllWorkoutMinutes()).toEqual([]);
  });

  test('an edit on the other phone updates the workout', async () => {
    const { first, second, getAllWorkoutMinutes } = await createPhones();
    const sessionId = await first.logSession(45);
    await syncPhones(first, second);

    await second.editSession(sessionId, { durationMin: 60 });
    await syncPhones(second, first);

    expect(getAllWorkoutMinutes()).toEqual([60]);
  });

  test('a delete on the other phone removes the workout', async () => {
    const { first, second, getAllWorkoutMinutes } = await createPhones();
    const sessionId = await first.logSession(45);
    await syncPhones(first, second);

    await second.runAction('deleteSession', sessionId);
    await syncPhones(second, first);

    expect(getAllWorkoutMinutes()).toEqual([]);
  });

  test('a delete made while the first phone is signed out is followed at sign-in', async () => {
    const { first, second, getAllWorkoutMinutes } = await createPhones();
    const sessionId = await first.logSession(45);
    await syncPhones(first, second);
    await first.signOut();
    await second.runAction('deleteSession', sessionId);
    await second.sync();

    await first.signIn();
    await first.sync();

    expect(getAllWorkoutMinutes()).toEqual([]);
  });

  test('an edit that races a delete leaves no workout', async () => {
    const { first, second, getAllWorkoutMinutes } = await createPhones();
    const sessionId = await first.logSession(45);
    await syncPhones(first, second);

    await first.editSession(sessionId, { durationMin: 60 });
    await second.runAction('deleteSession', sessionId);
    await syncPhones(first, second);

    expect(getAllWorkoutMinutes()).toEqual([]);
  });

  test('concurrent edits leave one workout, that of the last to arrive', async () => {
    const { first, second, getAllWorkoutMinutes } = await createPhones();
    const sessionId = await first.logSession(45);
    await syncPhones(first, second);

    await first.editSession(sessionId, { durationMin: 60 });
    await second.editSession(sessionId, { durationMin: 90 });
    await syncPhones(first, second);

    expect(getAllWorkoutMinutes()).toEqual([90]);
  });

  test('a round robin finished offline on both ends with one workout', async () => {
    const { first, second, getAllWorkoutMinutes } = await createPhones();
    const sessionId = await first.startRoundRobin();
    await syncPhones(first, second);

    await first.runAction('updateSession', sessionId, finishRoundRobin);
    await second.runAction('updateSession', sessionId, finishRoundRobin);
    await syncPhones(first, second);

    expect(getAllWorkoutMinutes()).toEqual([50]);
  });
});

test('after a reinstall, a delete still removes the workout', async () => {
  const original = await createHealthPhone(server);
  const sessionId = await original.logSession(45);
  await original.sync();
  original.device.kill();
  const { email, healthState } = original;
  const reinstalled = await createHealthPhone(server, { email, healthState });

  await reinstalled.runAction('deleteSession', sessionId);

  expect(reinstalled.getWorkoutMinutes()).toEqual([]);
});

test('another account on the same phone leaves the workouts alone', async () => {
  const phone = await createHealthPhone(server);
  await phone.logSession(45);
  await phone.sync();
  await phone.signOut();

  await phone.signIn(createEmail());
  await phone.sync();

  expect(phone.getWorkoutMinutes()).toEqual([45]);
});
