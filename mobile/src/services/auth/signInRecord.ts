import type { User } from '@dinkbook/core';

import type { ServiceAdapters } from '../../platform/adapters';
import { guardStorageCall, parseStoredJson } from '../store/accountStorage';
import { removeLocalStore } from '../store/openLocalStore';

const SIGN_IN_KEY = 'dinkbook/signIn';

type SignInAdapters = Pick<ServiceAdapters, 'storage' | 'tokenStore'>;

/**
 * Names the account that the stored token belongs to. The keychain can outlive an uninstall, so a
 * token without this record signs nobody in.
 */
interface SignInRecord {
  user: User;
  /** Set first in a sign-out, so that the next launch completes an interrupted one. */
  isSigningOut?: boolean;
}

function writeRecord({ storage }: SignInAdapters, record: SignInRecord): Promise<void> {
  return guardStorageCall(storage.setItem(SIGN_IN_KEY, JSON.stringify(record)));
}

/** Removes the token and its record, and keeps the account's store. */
export async function removeSignIn({ storage, tokenStore }: SignInAdapters): Promise<void> {
  await guardStorageCall(storage.removeItems([SIGN_IN_KEY]));
  await guardStorageCall(tokenStore.clearToken());
}

/** Returns the stored sign-in, or null. It completes a sign-out that a kill interrupted. */
export async function loadSignIn(adapters: SignInAdapters) {
  const { storage, tokenStore } = adapters;
  const [[recordJson], token] = await guardStorageCall(
    Promise.all([storage.getItems([SIGN_IN_KEY]), tokenStore.getToken()]),
  );
  const record = parseStoredJson<SignInRecord>(recordJson);
  if (record && token && !record.isSigningOut) return { token, user: record.user };
  if (record?.isSigningOut) await completeSignOut(adapters, record.user);
  else if (record || token) await removeSignIn(adapters);
  return null;
}

export async function saveSignIn(adapters: SignInAdapters, token: string, user: User) {
  // The old record goes first, so that a kill cannot pair one account's store with another's token.
  await guardStorageCall(adapters.storage.removeItems([SIGN_IN_KEY]));
  await guardStorageCall(adapters.tokenStore.setToken(token));
  await writeRecord(adapters, { user });
}

export function beginSignOut(adapters: SignInAdapters, user: User): Promise<void> {
  return writeRecord(adapters, { user, isSigningOut: true });
}

export async function completeSignOut(adapters: SignInAdapters, user: User): Promise<void> {
  await removeLocalStore(adapters.storage, user.id);
  await removeSignIn(adapters);
}
