import { buildPlayHistory, type PlayHistory } from '@dinkbook/core';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, useSyncExternalStore } from 'react';

import { useAccount } from '../context/appContexts';
import type { AccountStore } from '../services/types';

const historyByStore = new WeakMap<AccountStore, PlayHistory>();

export function getPlayHistory(store: AccountStore): PlayHistory {
  const history = buildPlayHistory(store.getSnapshot(), historyByStore.get(store));
  historyByStore.set(store, history);
  return history;
}

/** Returns the play history, computed once per change and shared by every screen. */
export function usePlayHistory(): PlayHistory {
  const { store } = useAccount();
  return useSyncExternalStore(store.subscribe, () => getPlayHistory(store));
}

/** Like `usePlayHistory`, but a screen that is out of view skips changes until it is focused. */
export function useFocusedPlayHistory(): PlayHistory {
  const { store } = useAccount();
  const [history, setHistory] = useState(() => getPlayHistory(store));
  useFocusEffect(
    useCallback(() => {
      const updateHistory = () => setHistory(getPlayHistory(store));
      updateHistory();
      return store.subscribe(updateHistory);
    }, [store]),
  );
  return history;
}
