import type { SyncWrite, WriteResult } from '@dinkbook/core';

import { ApiError, NetworkError } from '../errors';
import type { LocalStore } from '../store/openLocalStore';
import type { PendingWrite } from '../store/pendingWrites';
import { isWaitingForDependency, selectBatch } from './selectBatch';

const RETRYABLE_STATUSES = [408, 429];
const MISSING_RECORD_STATUSES = [410, 424];

/** A delete, an alias or the viewer's flags leave nothing to fix once their record is gone. */
function isObsoleteWithoutRecord({ op, table }: SyncWrite): boolean {
  return op === 'delete' || table === 'session_players' || table === 'person_aliases';
}

/** Updates the queue in memory before its first `await`. Rejects when the write needs a retry. */
async function applyResult(store: LocalStore, pendingWrite: PendingWrite, result?: WriteResult) {
  if (result?.id !== pendingWrite.write.id) {
    throw new NetworkError(`The /sync body has no result for write ${pendingWrite.write.id}`);
  }
  if (result.ok) {
    pendingWrite.isAcknowledged = true;
    return;
  }

  const { status, error, message, field } = result;
  if (RETRYABLE_STATUSES.includes(status)) throw new ApiError(status, result);
  const isRecordMissing = MISSING_RECORD_STATUSES.includes(status);
  if (isRecordMissing && isWaitingForDependency(store, pendingWrite)) {
    pendingWrite.attempts -= 1;
  } else if (isRecordMissing && isObsoleteWithoutRecord(pendingWrite.write)) {
    pendingWrite.isAcknowledged = true;
  } else {
    await store.queue.refuseWrite(pendingWrite, { status, error, message, field });
  }
}

function takeBatch(store: LocalStore): PendingWrite[] {
  let batch = selectBatch(store);
  if (batch.length === 0) {
    // The remaining writes wait for a refused one, so the server has applied none of them, and a
    // later write that does not share the dependency may replace them.
    for (const pendingWrite of store.queue.getWrites()) {
      if (!pendingWrite.isAcknowledged) store.queue.resetAttempts(pendingWrite);
    }
    batch = selectBatch(store);
  }
  for (const pendingWrite of batch) pendingWrite.attempts += 1;
  return batch;
}

/** Sends batches until each queued write is acknowledged, refused or waiting for a refused one. */
export async function pushQueue(
  store: LocalStore,
  sendWrites: (writes: SyncWrite[]) => Promise<WriteResult[]>,
): Promise<void> {
  for (let batch = takeBatch(store); batch.length > 0; batch = takeBatch(store)) {
    // A replaced write that stayed on disk would be sent after its replacement, after a restart.
    await store.queue.removeObsoleteKeys();
    const results = await sendWrites(batch.map(({ write }) => write));
    const updates = batch.map((sentWrite, index) => applyResult(store, sentWrite, results[index]));
    store.view.refreshRecords(batch.map(({ recordId }) => recordId));
    await Promise.all(updates);
  }
}
