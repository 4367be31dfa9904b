import type { Contact } from '@dinkbook/core';

import type { ServiceAdapters } from '../../platform/adapters';
import { createActions } from '../actions/createActions';
import type { AccountApi } from '../api/createAccountApi';
import { createTaskQueue } from '../createTaskQueue';
import { startHealthSync } from '../health/startHealthSync';
import type { LocalStore } from '../store/openLocalStore';
import { subscribeToSyncTriggers } from '../sync/subscribeToSyncTriggers';
import { SyncEngine } from '../sync/SyncEngine';
import type { Account, AccountRequests } from '../types';

export interface RunningAccount {
  account: Account;
  api: AccountApi;
  /** Completes the actions already called. Once it resolves, the account stores nothing more. */
  stopAccount: () => Promise<void>;
}

function createRequests(store: LocalStore, api: AccountApi, engine: SyncEngine): AccountRequests {
  async function verifyContact(contact: Contact, code: string): Promise<void> {
    // A queued change of phone that arrived later would replace the verified number.
    if (store.queue.hasRecordWrites(store.serverCopy.user.id)) await engine.syncNow();
    const user = await api.verifyContact(contact, code);
    // A pull in flight holds the old user, and the contact may have linked past sessions.
    engine.restart();
    store.setServerUser(user);
  }

  const { requestContactCode, searchCourts, suggestCourt } = api;
  return { requestContactCode, verifyContact, searchCourts, suggestCourt };
}

/** Starts sync and Health sync on an opened store. */
export function startAccount(
  adapters: ServiceAdapters,
  store: LocalStore,
  api: AccountApi,
): RunningAccount {
  const { clock, createId } = adapters;
  const engine = new SyncEngine(store, api, adapters);
  const enqueueAction = createTaskQueue();
  let isStopped = false;

  const actionContext = { ...store, clock, createId, userId: store.serverCopy.user.id };
  const actions = createActions(actionContext, (action) =>
    enqueueAction(async () => {
      if (isStopped) throw new Error('An action was called after its account was stopped');
      await action();
      engine.requestSync();
    }),
  );
  const requests = createRequests(store, api, engine);
  const account: Account = { store: store.view, sync: engine, actions, requests };

  engine.restart();
  const unsubscribeFromTriggers = subscribeToSyncTriggers(engine, adapters);
  const stopHealthSync = startHealthSync(account, adapters);

  async function stopAccount(): Promise<void> {
    stopHealthSync();
    unsubscribeFromTriggers();
    await engine.stop();
    await enqueueAction(() => {
      isStopped = true;
    });
  }

  return { account, api, stopAccount };
}
