import { useSyncExternalStore } from 'react';

import { useAccount } from '../context/appContexts';
import type { AccountSnapshot, SyncStatus } from '../services/types';

/** `selectValue` must return a primitive or a part of the snapshot, never a new object. */
export function useAccountSelector<Value>(
  selectValue: (snapshot: AccountSnapshot) => Value,
): Value {
  const { store } = useAccount();
  return useSyncExternalStore(store.subscribe, () => selectValue(store.getSnapshot()));
}

export function useSyncStatus<Value>(selectValue: (status: SyncStatus) => Value): Value {
  const { sync } = useAccount();
  return useSyncExternalStore(sync.subscribe, () => selectValue(sync.getSnapshot()));
}

export function useUser() {
  return useAccountSelector((snapshot) => snapshot.user);
}

export function usePartners() {
  return useAccountSelector((snapshot) => snapshot.partners);
}

export function useSession(sessionId: string) {
  const { store } = useAccount();
  return useSyncExternalStore(store.subscribe, () => store.getSession(sessionId));
}

export function useIsSyncFailing(): boolean {
  return useSyncStatus(({ phase }) => phase === 'offline' || phase === 'retrying');
}
