import { setImmediate as flushMicrotasks } from 'node:timers/promises';

import { MINUTE_MS } from '@dinkbook/core';
import { createSimulatedHealth } from '@dinkbook/dev/app/createSimulatedHealth';
import { parseDeviceState } from '@dinkbook/dev/app/deviceState';

import { createEmail } from '../support/apiClient';
import { buildCasualSession, buildPartner, buildRoundRobin } from '../support/apiClientPayloads';
import { createTestDevice } from '../support/testDevice';

/**
 * A signed-in phone with Health sync on. Phones that share a `healthState` act as iPhones whose
 * Health data iCloud keeps equal. Every method resolves once the Health sync is idle.
 */
export async function createHealthPhone(
  backend,
  { email = createEmail(), healthState = parseDeviceState(null), isSyncOn = true } = {},
) {
  const health = createSimulatedHealth(
    () => healthState,
    (changes) => Object.assign(healthState, changes),
  );
  const device = createTestDevice(backend, { health });

  async function waitUntilIdle(work: unknown) {
    await work;
    await flushMicrotasks();
  }

  const phone = {
    email,
    device,
    health,
    healthState,
    getWorkoutMinutes: () =>
      healthState.workouts.map(({ startMs, endMs }) => (endMs - startMs) / MINUTE_MS),
    getSession: (sessionId: string) => device.account.store.getSession(sessionId),

    sync: () => waitUntilIdle(device.sync()),
    restart: () => waitUntilIdle(device.launch()),
    advanceTime: (durationMs: number) => waitUntilIdle(device.clock.advanceTime(durationMs)),
    setInForeground: (isInForeground) => waitUntilIdle(device.setInForeground(isInForeground)),
    signIn: (accountEmail = email) => waitUntilIdle(device.signIn(accountEmail)),
    signOut: () => waitUntilIdle(device.auth.signOut()),
    runAction: (name: string, ...actionArguments) =>
      waitUntilIdle(device.account.actions[name](...actionArguments)),

    async switchHealthOn() {
      await health.requestPermission();
      await phone.runAction('updateUser', { healthSync: true });
    },
    async logSession(durationMin: number, options = undefined) {
      const session = buildCasualSession(device.getSnapshot().user.id, [], { durationMin });
      await phone.runAction('saveSession', session, options);
      return session.id;
    },
    editSession: (sessionId: string, changes: object) =>
      phone.runAction('updateSession', sessionId, (session) => ({ ...session, ...changes })),
    async startRoundRobin() {
      const partners = [buildPartner(), buildPartner()];
      for (const partner of partners) await phone.runAction('savePartner', partner);
      const partnerIds = partners.map((partner) => partner.id);
      const session = buildRoundRobin(device.getSnapshot().user.id, partnerIds);
      await phone.runAction('saveSession', { ...session, durationMin: 50 });
      return session.id;
    },
  };

  await phone.signIn();
  if (isSyncOn) await phone.switchHealthOn();
  await phone.sync();
  return phone;
}

/** Syncs until every phone holds every change, those that the Health sync makes included. */
export async function syncPhones(...phones) {
  for (const phone of [...phones, ...phones, ...phones]) await phone.sync();
}
