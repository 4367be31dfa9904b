import { MAX_HISTORY_PAGE_SIZE, type PlayHistoryInput } from '@dinkbook/core';
import { saveSignIn } from '@dinkbook/mobile/src/services/auth/signInRecord';
import { openLocalStore } from '@dinkbook/mobile/src/services/store/openLocalStore';
import { pullChanges } from '@dinkbook/mobile/src/services/sync/pullChanges';

import { createTestDevice } from './testDevice';

/** Runs the app's first pull into `storage`, with pages cut from `history` instead of a server's. */
export async function pullHistory(storage, history: PlayHistoryInput) {
  const { user, partners, personAliases, endedSessions } = history;
  await pullChanges(await openLocalStore(storage, user), async (cursor) => {
    const endIndex = Number(cursor) + MAX_HISTORY_PAGE_SIZE;
    return {
      cursor: String(endIndex),
      more: endIndex < endedSessions.length,
      user,
      partners: cursor ? [] : [...partners],
      personAliases: cursor ? [] : [...personAliases],
      sessions: endedSessions.slice(Number(cursor), endIndex),
      removed: [],
    };
  });
}

/** Returns a signed-in device that holds `history`, and is offline because it has no server. */
export async function createOfflineDevice(history: PlayHistoryInput, deviceOptions = {}) {
  const device = createTestDevice({ url: '' }, deviceOptions);
  device.setOnline(false);
  await pullHistory(device.storage, history);
  await saveSignIn(device, 'token', history.user);
  await device.launch();
  return Object.assign(device, { userId: history.user.id });
}
