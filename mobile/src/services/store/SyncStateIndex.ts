import isDeepEqual from 'fast-deep-equal';

import type { RecordSyncState, RefusedWrite } from '../types';
import type { PendingWrite } from './pendingWrites';
import { ShardedMap } from './ShardedMap';
import type { WriteQueue } from './WriteQueue';

const PENDING_STATE: RecordSyncState = { status: 'pending' };

function listRefusedWrites(writes: Iterable<PendingWrite>): RefusedWrite[] {
  return [...writes].flatMap(({ write, lastError }) =>
    lastError ? [{ write, refusal: lastError }] : [],
  );
}

function getSyncState(writes: readonly PendingWrite[]): RecordSyncState | undefined {
  const [refusedWrite] = listRefusedWrites(writes);
  if (refusedWrite) return { status: 'refused', ...refusedWrite };
  return writes.length > 0 ? PENDING_STATE : undefined;
}

/** The snapshot's view of the queue. Each field is replaced, never mutated, when it changes. */
export class SyncStateIndex {
  syncStates = new ShardedMap<RecordSyncState>();
  refusedWrites: readonly RefusedWrite[] = [];

  constructor(private readonly queue: WriteQueue) {}

  refreshRecords(recordIds: readonly string[]): void {
    const changes = new Map<string, RecordSyncState | undefined>();
    let involvesRefusal = false;
    for (const recordId of recordIds) {
      const previousState = this.syncStates.get(recordId);
      const state = getSyncState(this.queue.getRecordWrites(recordId));
      involvesRefusal ||= previousState?.status === 'refused' || state?.status === 'refused';
      if (!isDeepEqual(state, previousState)) changes.set(recordId, state);
    }
    if (changes.size > 0) this.syncStates = this.syncStates.withChanges(changes);
    if (involvesRefusal) this.refreshRefusedWrites();
  }

  private refreshRefusedWrites(): void {
    const refusedWrites = listRefusedWrites(this.queue.getWrites());
    if (!isDeepEqual(refusedWrites, this.refusedWrites)) this.refusedWrites = refusedWrites;
  }
}
