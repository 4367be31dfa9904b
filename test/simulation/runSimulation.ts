import { expect } from 'vitest';

import { signUp } from '../support/apiClient';
import { createSeededRandom } from '../support/seededRandom';
import {
  expectDeviceEqualsModel,
  expectLastSavesDelivered,
  expectLastSavesShown,
} from './invariants';
import { createReferenceModel } from './referenceModel';
import { ignoreExpectedError, startSimulatedDevice } from './simulatedDevice';

const ACCOUNT_INDEX_BY_DEVICE = [0, 0, 0, 1, 2];
const TURN_COUNT = 30;
const STORAGE_FAULT_PROBABILITY = 0.25;
const MAX_DRAIN_ROUNDS = 30;

async function createSimulationContext(server, seed: number, events: string[]) {
  const random = createSeededRandom(seed);
  const accounts = [await signUp(server), await signUp(server), await signUp(server)];
  return {
    server,
    random,
    accounts,
    model: createReferenceModel(accounts),
    // All seeds share one database, so the seed is part of each id.
    createId: () => random.nextUuid().slice(0, -8) + seed.toString(16).padStart(8, '0'),
    logEvent: (event: string) => void events.push(event),
    writeStatuses: { actual: [], expected: [] },
    areFaultsEnabled: true,
  };
}

function createDeviceSteps({ random }, { device, account }) {
  return {
    restartApp: () => device.launch(),
    async corruptBucket() {
      const bucketKeys = [...device.storage.items.keys()].filter((key) => /\/buckets\//.test(key));
      if (bucketKeys.length > 0) device.storage.items.set(random.pickItem(bucketKeys), '[{"id');
      await device.launch();
    },
    async signOutAndIn() {
      if (device.getSnapshot().syncStates.size > 0) return;
      await device.auth.signOut();
      await device.signIn(account.email);
    },
  };
}

/** Another account uses the signed-out device, and must receive none of the first account's data. */
async function signInAsOtherAccount(context, { device, account }) {
  context.logEvent('signInAsOtherAccount');
  context.areFaultsEnabled = false;
  await device.signIn(context.accounts.find((other) => other !== account).email);
  await device.sync();
  expectDeviceEqualsModel(device, context.model);
  await device.auth.signOut();
  context.areFaultsEnabled = true;
}

async function runStep(context, simulated, storageCallCount: number, step: () => Promise<void>) {
  const { random } = context;
  if (random.nextBoolean(STORAGE_FAULT_PROBABILITY)) {
    const callIndex = random.nextInteger(0, storageCallCount - 1);
    simulated.scheduleStorageFault(callIndex, random.nextBoolean(0.7));
  }
  await step().catch(ignoreExpectedError);
  await simulated.restartIfKilled();
  if (simulated.device.auth.getSnapshot().status === 'signedIn') return;
  if (random.nextBoolean(0.3)) await signInAsOtherAccount(context, simulated);
  await simulated.device.signIn(simulated.account.email);
}

/** Runs 1 to 9 player steps on one device, then an optional sync and an optional restart. */
async function runTurn(context, devices) {
  const { random, logEvent } = context;
  const simulated = random.pickItem(devices);
  logEvent(`device ${devices.indexOf(simulated)}`);
  async function runCheckedStep(storageCallCount: number, step: () => Promise<void>) {
    await runStep(context, simulated, storageCallCount, step);
    expectLastSavesShown(simulated, devices);
  }

  for (let count = random.nextInteger(1, 9); count > 0; count--) {
    await runCheckedStep(3, simulated.runPlayerStep);
  }
  if (random.nextBoolean(0.8)) await runCheckedStep(8, simulated.runSync);
  if (random.nextBoolean(0.25)) {
    const [name, step] = random.pickItem(Object.entries(createDeviceSteps(context, simulated)));
    logEvent(name);
    await runCheckedStep(12, step);
  }
}

/** Without faults, each player resolves their refused writes until the queue is empty. */
async function drainQueue({ device, runSync, runPlayerStep }) {
  await runSync();
  for (let round = 0; round < MAX_DRAIN_ROUNDS; round++) {
    if (device.getSnapshot().syncStates.size === 0) return;
    await runPlayerStep('resolveRefusal');
    await device.sync();
  }
}

/** Rejects when an invariant fails. It appends what happened, in order, to `events`. */
export async function runSimulation(server, seed: number, events: string[]): Promise<void> {
  const context = await createSimulationContext(server, seed, events);
  const devices = [];
  try {
    for (const accountIndex of ACCOUNT_INDEX_BY_DEVICE) {
      devices.push(await startSimulatedDevice(context, context.accounts[accountIndex]));
    }
    for (let turn = 0; turn < TURN_COUNT; turn++) await runTurn(context, devices);

    context.areFaultsEnabled = false;
    for (const simulated of devices) await drainQueue(simulated);
    for (const simulated of devices) {
      const { device } = simulated;
      await device.sync();
      expectLastSavesDelivered(simulated);
      expectDeviceEqualsModel(device, context.model);
      await device.launch();
      expectDeviceEqualsModel(device, context.model);
    }
    expect(context.writeStatuses.actual).toEqual(context.writeStatuses.expected);
  } finally {
    await Promise.all(devices.map(({ stop }) => stop()));
  }
}
