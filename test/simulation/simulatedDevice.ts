import { RefusalError } from '@dinkbook/core';
import { StorageError } from '@dinkbook/mobile/src/services/errors';

import { createTestDevice } from '../support/testDevice';
import {
  createErrorResponse,
  dropRequest,
  dropResponse,
  forwardRequest,
  startDeviceNetwork,
  type Interceptor,
} from '../support/testDeviceNetwork';
import { createPlayerSteps } from './playerSteps';
import { createSaveLedger } from './saveLedger';

const NETWORK_FAULT_PROBABILITY = 0.35;
const EXTRA_STEP_NAMES = ['addPartner', 'addPartner', 'logSession', 'scoreMatch', 'editSession'];

/** Waits for a step's background work, all of which runs in microtasks. */
const flushMicrotasks = () => new Promise(setImmediate);

export function ignoreExpectedError(error: unknown): void {
  if (!(error instanceof StorageError || error instanceof RefusalError)) throw error;
}

/** One device with the app's real services, behind a network and a disk that can fail. */
export async function startSimulatedDevice(context, account) {
  const { server, random, model, createId, logEvent } = context;
  const network = await startDeviceNetwork(server);
  const device = createTestDevice(network, { createId });
  const ledger = createSaveLedger(account.id);
  const playerSteps = createPlayerSteps(context, { device, account, ledger });
  const delayedRequests = [];
  let isKilled = false;

  async function runPlayerStep(stepName?: string) {
    stepName ??= random.pickItem([...Object.keys(playerSteps), ...EXTRA_STEP_NAMES]);
    logEvent(stepName);
    await Promise.resolve(playerSteps[stepName]()).catch(ignoreExpectedError);
  }

  const networkFaults: Record<string, Interceptor> = {
    dropRequest,
    dropResponse,
    repeatRequest: (_request, callBackend) => callBackend().then(callBackend),
    failBeforeCommit: () => createErrorResponse(random.pickItem([408, 429, 500, 503])),
    failAfterCommit: (_request, callBackend) => callBackend().then(() => createErrorResponse(502)),
    rejectToken: () => createErrorResponse(401),
    delayRequest(_request, callBackend) {
      delayedRequests.push(callBackend);
      return null;
    },
    async actDuringRequest(_request, callBackend) {
      const response = await callBackend();
      await runPlayerStep();
      return response;
    },
    // The accounts are too small to fill a page, so this inserts one that holds no session.
    async splitPage({ path, query }, callBackend) {
      const { status, body } = await callBackend();
      if (path !== '/history' || !query.has('since')) return { status, body };
      return { status, body: { ...body, sessions: [], cursor: query.get('since'), more: true } };
    },
  };

  async function deliverRequest({ path, body: writes }, callBackend) {
    const response = await callBackend();
    if (path !== '/sync') return response;
    writes.forEach((write, index) => {
      const status = response.body[index]?.ok ? 200 : response.body[index]?.status;
      logEvent(`${write.table} ${write.op} ${status}`);
      context.writeStatuses.actual.push(status);
      context.writeStatuses.expected.push(model.applyWrite(account.id, write));
      ledger.recordDelivery(write, status);
    });
    return response;
  }

  network.intercept = (request, callBackend) => {
    if (request.path.startsWith('/auth/')) return callBackend();
    if (isKilled) return null;
    const hasFault = context.areFaultsEnabled && random.nextBoolean(NETWORK_FAULT_PROBABILITY);
    const faultName = hasFault ? random.pickItem(Object.keys(networkFaults)) : null;
    logEvent(`${request.path} ${faultName ?? 'delivered'}`);
    const intercept = faultName ? networkFaults[faultName] : forwardRequest;
    return intercept(request, () => deliverRequest(request, callBackend));
  };

  /** Rejects the storage call after the next `callCount`, and kills the app there if `kills`. */
  function scheduleStorageFault(callCount: number, kills: boolean) {
    device.storage.shouldReject = ({ method }) => {
      if (callCount-- !== 0) return false;
      logEvent(`${kills ? 'kill' : 'diskError'} at ${method}`);
      isKilled = kills;
      if (kills) device.kill();
      return true;
    };
  }

  async function restartIfKilled() {
    await flushMicrotasks();
    device.storage.shouldReject = () => false;
    if (isKilled || device.auth.getSnapshot().status === 'restoreFailed') await device.launch();
    isKilled = false;
  }

  /** A request that an earlier sync abandoned reaches the server after this one's requests. */
  async function runSync() {
    const earlierRequests = delayedRequests.splice(0);
    await device.account.sync.syncNow();
    for (const deliverEarlierRequest of earlierRequests) await deliverEarlierRequest();
  }

  async function stop() {
    device.kill();
    await network.close();
  }

  await device.signIn(account.email);
  const controls = { runPlayerStep, runSync, scheduleStorageFault, restartIfKilled, stop };
  return { device, account, ledger, ...controls };
}
