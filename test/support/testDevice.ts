import { randomUUID } from 'node:crypto';

import { normalizeEmail } from '@dinkbook/core';
import { createAuthController } from '@dinkbook/mobile/src/services/createAuthController';
import { createObservable } from '@dinkbook/mobile/src/services/createObservable';
import type { Account, AuthController } from '@dinkbook/mobile/src/services/types';

import { createManualClock } from './manualClock';
import { createMemoryStorage, createMemoryTokenStore } from './memoryStorage';

/** Gives one app process its access to the device, and withdraws it when the process is killed. */
function createProcess() {
  const cleanupFunctions = new Set<() => void>();
  let isKilled = false;
  return {
    /** Returns a copy of `adapter` whose methods reject after the kill. */
    guardAdapter<Adapter extends object>(adapter: Adapter): Adapter {
      const guardMethod =
        (name) =>
        async (...callArguments) => {
          if (isKilled) throw new Error(`${name} was called by a killed process`);
          return adapter[name](...callArguments);
        };
      const methodNames = Object.keys(adapter).filter((key) => typeof adapter[key] === 'function');
      return Object.fromEntries(methodNames.map((name) => [name, guardMethod(name)]));
    },
    /** Wraps a function that returns its own cancellation, which the kill then calls. */
    guardSubscription:
      (subscribe) =>
      (...callArguments) => {
        if (isKilled) return () => {};
        const cleanUp = subscribe(...callArguments);
        cleanupFunctions.add(cleanUp);
        return cleanUp;
      },
    kill() {
      isKilled = true;
      cleanupFunctions.forEach((cleanUp) => cleanUp());
    },
  };
}

/**
 * A phone in memory, whose storage and token store outlive each app process. `backend` is any
 * `{ url, mail }`. On the default manual clock nothing syncs until `syncNow` or `advanceTime`.
 */
export function createTestDevice(
  backend,
  {
    clock = createManualClock(),
    storage = createMemoryStorage(),
    tokenStore = createMemoryTokenStore(),
    createId = (): string => randomUUID(),
    health = null,
    notifier = undefined,
  } = {},
) {
  const isOnline = createObservable(true);
  const isInForeground = createObservable(true);
  let appProcess = createProcess();

  const device = {
    clock,
    storage,
    tokenStore,
    auth: null as AuthController,
    setOnline: isOnline.publish,
    setInForeground: isInForeground.publish,

    get account(): Account {
      const state = device.auth.getSnapshot();
      if (state.status !== 'signedIn') throw new Error(`The auth status is ${state.status}`);
      return state.account;
    },

    getSnapshot: () => device.account.store.getSnapshot(),

    kill: () => appProcess.kill(),

    /** Kills the running process, and returns the ServiceAdapters of a new one. */
    createAdapters() {
      appProcess.kill();
      appProcess = createProcess();
      const { guardAdapter, guardSubscription } = appProcess;
      return {
        apiUrl: backend.url,
        storage: guardAdapter(storage),
        tokenStore: guardAdapter(tokenStore),
        connectivity: {
          isOnline: isOnline.getSnapshot,
          subscribe: guardSubscription(isOnline.subscribe),
        },
        appLifecycle: {
          isInForeground: isInForeground.getSnapshot,
          subscribe: guardSubscription(isInForeground.subscribe),
        },
        clock: { ...clock, scheduleTimeout: guardSubscription(clock.scheduleTimeout) },
        createId,
        health: health && guardAdapter(health),
        notifier,
      };
    },

    /** Kills the running process, and restores the account in a new one. */
    async launch() {
      device.auth = createAuthController(device.createAdapters());
      await device.auth.restoreAccount();
    },

    async signIn(email: string): Promise<Account> {
      if (!device.auth) await device.launch();
      await device.auth.requestSignInCode(email);
      await device.auth.signInWithCode(email, backend.mail.getLatestCode(normalizeEmail(email)));
      return device.account;
    },

    /** Rejects when the sync fails. */
    async sync() {
      if (!(await device.account.sync.syncNow())) throw new Error('syncNow resolved with false');
    },
  };
  return device;
}
