import { MAX_WRITES_PER_SYNC } from '@dinkbook/core';

import { getDependencyIds, isRefusedAsDeleted, type PendingWrite } from '../store/pendingWrites';
import type { ReplaySource } from '../store/replay/ReplaySource';

/** At up to 3 bytes a character, this is under the API's 4 MB and a default proxy's 1 MB. */
const MAX_BATCH_JSON_LENGTH = 330_000;

/** Whether the write needs a record that reaches the server neither before it nor in `batch`. */
export function isWaitingForDependency(
  { serverCopy, queue }: ReplaySource,
  { write }: PendingWrite,
  batch?: ReadonlySet<PendingWrite>,
): boolean {
  const provesRecordExists = (other: PendingWrite) =>
    other.isAcknowledged || isRefusedAsDeleted(other) || batch?.has(other);

  return getDependencyIds(write).some((dependencyId) => {
    if (serverCopy.hasRecord(dependencyId)) return false;
    const creatingWrites = queue
      .getRecordWrites(dependencyId)
      .filter((other) => other.write.table !== 'session_players');
    return creatingWrites.length > 0 && !creatingWrites.some(provesRecordExists);
  });
}

/** Returns the next writes to push, oldest first. */
export function selectBatch(source: ReplaySource): PendingWrite[] {
  const batch = new Set<PendingWrite>();
  const batchRowKeys = new Set<string>();
  const waitingRowKeys = new Set<string>();
  let jsonLength = 0;

  for (const pendingWrite of source.queue.getWrites()) {
    if (pendingWrite.isAcknowledged || pendingWrite.lastError) continue;
    const rowKey = `${pendingWrite.write.table}/${pendingWrite.recordId}`;
    if (waitingRowKeys.has(rowKey) || isWaitingForDependency(source, pendingWrite, batch)) {
      waitingRowKeys.add(rowKey);
      continue;
    }
    // The server remembers only the writes that it applied. If one request held two writes to a
    // row and was repeated, a refused first write could be accepted on top of the second.
    if (batchRowKeys.has(rowKey)) break;

    jsonLength += JSON.stringify(pendingWrite.write).length;
    if (batch.size === MAX_WRITES_PER_SYNC || jsonLength > MAX_BATCH_JSON_LENGTH) break;
    batch.add(pendingWrite);
    batchRowKeys.add(rowKey);
  }
  return [...batch];
}
