import type { AccountApi, SyncRequestOptions } from '../api/createAccountApi';
import { ApiError } from '../errors';
import type { LocalStore } from '../store/openLocalStore';
import { pullChanges } from './pullChanges';
import { pushQueue } from './pushQueue';

/** Pushes the queue, then pulls. Two cycles must not overlap. */
export async function runSyncCycle(
  store: LocalStore,
  api: AccountApi,
  options: SyncRequestOptions,
): Promise<void> {
  const fetchPage = (cursor: string | null) => api.pullHistory(cursor, options);
  try {
    await pushQueue(store, (writes) => api.pushWrites(writes, options));
  } catch (error) {
    // A server that takes no writes, for example past a daily limit, can still send changes.
    if (error instanceof ApiError && error.status !== 401) await pullChanges(store, fetchPage);
    throw error;
  }
  await pullChanges(store, fetchPage);
}
