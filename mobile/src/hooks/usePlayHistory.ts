import { buildPlayHistory, type PlayHistory } from '@dinkbook/core';
import { useSyncExternalStore } from 'react';

import { useAccount } from '../context/appContexts';
import type { AccountStore } from '../services/types';

const historyByStore = new WeakMap<AccountStore, PlayHistory>();

function getPlayHistory(store: AccountStore): PlayHistory {
  const history = buildPlayHistory(store.getSnapshot(), historyByStore.get(store));
  historyByStore.set(store, history);
  return history;
}

/** Returns the play history, computed once per change and shared by every screen. */
export function usePlayHistory(): PlayHistory {
  const { store } = useAccount();
  return useSyncExternalStore(store.subscribe, () => getPlayHistory(store));
}
