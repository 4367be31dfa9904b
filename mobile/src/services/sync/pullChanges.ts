import { INVALID_CURSOR, type HistoryPage } from '@dinkbook/core';

import { ApiError, NetworkError } from '../errors';
import type { LocalStore } from '../store/openLocalStore';

type FetchPage = (cursor: string | null) => Promise<HistoryPage>;

async function fetchNextPage({ serverCopy }: LocalStore, fetchPage: FetchPage) {
  try {
    return await fetchPage(serverCopy.cursor);
  } catch (error) {
    if (!(error instanceof ApiError && error.code === INVALID_CURSOR)) throw error;
    serverCopy.resetCursor();
    return fetchPage(null);
  }
}

/** Returns the ids of the records that the dropped writes changed. */
function dropAcknowledgedWrites({ queue }: LocalStore): string[] {
  const acknowledgedWrites = [...queue.getWrites()].filter((write) => write.isAcknowledged);
  for (const pendingWrite of acknowledgedWrites) queue.dropWrite(pendingWrite);
  return acknowledgedWrites.map(({ recordId }) => recordId);
}

async function applyPage(store: LocalStore, page: HistoryPage): Promise<void> {
  let changedIds = store.serverCopy.applyPage(page);
  try {
    await store.serverCopy.saveChanges();
    // Only the last page proves that the saved copy holds the result of every acknowledged write.
    if (!page.more) changedIds = changedIds.concat(dropAcknowledgedWrites(store));
  } finally {
    store.view.refreshRecords(changedIds);
  }
}

/** Brings the server copy up to date, then removes the writes acknowledged before this call. */
export async function pullChanges(store: LocalStore, fetchPage: FetchPage): Promise<void> {
  let page: HistoryPage;
  do {
    page = await fetchNextPage(store, fetchPage);
    if (typeof page.cursor !== 'string') throw new NetworkError('The /history body has no cursor');
    await applyPage(store, page);
  } while (page.more);
  await store.queue.removeObsoleteKeys();
}
