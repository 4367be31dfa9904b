import { ACCOUNT_DELETED, type SignInResponse } from '@dinkbook/core';

import type { ServiceAdapters } from '../platform/adapters';
import { createAccountApi } from './api/createAccountApi';
import { createSignInApi } from './api/createSignInApi';
import {
  beginSignOut,
  completeSignOut,
  loadSignIn,
  removeSignIn,
  saveSignIn,
} from './auth/signInRecord';
import { startAccount, type RunningAccount } from './auth/startAccount';
import { createObservable } from './createObservable';
import { createTaskQueue } from './createTaskQueue';
import { ApiError, ignoreError, StoreFormatError } from './errors';
import { getWorkoutJournalKey } from './health/workoutJournal';
import { openLocalStore, type LocalStore } from './store/openLocalStore';
import type { AuthController, AuthState } from './types';

function isAccountDeletedError(error: unknown): boolean {
  return error instanceof ApiError && error.code === ACCOUNT_DELETED;
}

export function createAuthController(adapters: ServiceAdapters): AuthController {
  const signInApi = createSignInApi(adapters.apiUrl);
  const { getSnapshot, subscribe, publish } = createObservable<AuthState>({ status: 'restoring' });
  const enqueueTransition = createTaskQueue();
  let running: RunningAccount | null = null;

  function activateAccount(store: LocalStore, token: string): void {
    const onTokenRejected = (error: ApiError) =>
      void enqueueTransition(() => closeRejectedAccount(started, error));
    const api = createAccountApi(adapters.apiUrl, { token, onTokenRejected });
    const started = startAccount(adapters, store, api);
    running = started;
    publish({ status: 'signedIn', account: started.account });
  }

  /** The account is gone whatever the disk does, so a failed storage call stops no later step. */
  async function clearDeletedAccount({ account, stopAccount }: RunningAccount): Promise<void> {
    const { user } = account.store.getSnapshot();
    running = null;
    await stopAccount();
    await adapters.storage.removeItems([getWorkoutJournalKey(user.id)]).catch(ignoreError);
    await beginSignOut(adapters, user).catch(ignoreError);
    await completeSignOut(adapters, user).catch(ignoreError);
    publish({ status: 'signedOut', wasTokenRejected: false });
  }

  /** Keeps the store and the queue for the account's next sign-in, if it can have one. */
  async function closeRejectedAccount(rejected: RunningAccount, error: ApiError): Promise<void> {
    if (rejected !== running) return;
    if (isAccountDeletedError(error)) return clearDeletedAccount(rejected);
    running = null;
    await rejected.stopAccount();
    // If this fails, the next launch receives the same 401.
    await removeSignIn(adapters).catch(ignoreError);
    publish({ status: 'signedOut', wasTokenRejected: true });
  }

  async function restoreAccount(): Promise<void> {
    if (running) return;
    try {
      const signIn = await loadSignIn(adapters);
      if (!signIn) return publish({ status: 'signedOut', wasTokenRejected: false });
      activateAccount(await openLocalStore(adapters.storage, signIn.user), signIn.token);
    } catch (error) {
      publish({ status: 'restoreFailed', needsAppUpdate: error instanceof StoreFormatError });
    }
  }

  async function completeSignIn({ token, user }: SignInResponse, hasNameFromApple = false) {
    if (running) return;
    // Completes a failed sign-out, whose half-removed store must not be opened.
    await loadSignIn(adapters);
    const store = await openLocalStore(adapters.storage, user);
    store.setServerUser(user);
    const isNewAccount = user.displayName === null || hasNameFromApple;
    if (isNewAccount) {
      await store.updatePreferences({
        showsArrivalNotice: true,
        needsProfileReview: hasNameFromApple,
      });
    }
    await saveSignIn(adapters, token, user);
    activateAccount(store, token);
  }

  async function signOut(): Promise<void> {
    if (!running) return;
    const { account, api, stopAccount } = running;
    const { user } = account.store.getSnapshot();
    await beginSignOut(adapters, user);
    running = null;
    await stopAccount();
    // If this fails, the next launch or sign-in completes it.
    await completeSignOut(adapters, user).catch(ignoreError);
    publish({ status: 'signedOut', wasTokenRejected: false });
    // Signing out works offline, so it does not wait for the server.
    api.revokeToken().catch(ignoreError);
  }

  async function deleteAccount(): Promise<void> {
    if (!running) return;
    await running.api.deleteAccount().catch((error: unknown) => {
      // An earlier request, whose response was lost, can have deleted it already.
      if (!isAccountDeletedError(error)) throw error;
    });
    await clearDeletedAccount(running);
  }

  return {
    getSnapshot,
    subscribe,
    restoreAccount: () => enqueueTransition(restoreAccount),
    requestSignInCode: signInApi.requestCode,
    async signInWithCode(email, code) {
      const response = await signInApi.verifyCode(email, code);
      await enqueueTransition(() => completeSignIn(response));
    },
    async signInWithApple(credential) {
      const response = await signInApi.verifyAppleCredential(credential);
      await enqueueTransition(() => completeSignIn(response, credential.displayName !== null));
    },
    signOut: () => enqueueTransition(signOut),
    deleteAccount: () => enqueueTransition(deleteAccount),
  };
}
