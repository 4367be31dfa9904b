import type { SyncWrite, WriteOperation, WriteRefusal } from '@dinkbook/core';

/** The part of a PendingWrite that is written once, under its own key. */
export interface StoredWrite {
  sequence: number;
  queuedAt: string;
  /** The session, partner, alias or user that the write changes. */
  recordId: string;
  write: SyncWrite;
}

export interface PendingWrite extends StoredWrite {
  /** The count of requests that have applied the write, or may yet apply it. */
  attempts: number;
  /** True once the server has applied the write. It stays queued until a pull brings the result. */
  isAcknowledged: boolean;
  lastError: WriteRefusal | null;
}

export function getRecordId(operation: WriteOperation, userId: string): string {
  if (operation.table === 'users') return userId;
  if (operation.table === 'session_players') return operation.payload.sessionId;
  return operation.payload.id;
}

/** Returns the ids of the records that the server must have before it accepts `operation`. */
export function getDependencyIds(operation: WriteOperation): string[] {
  if (operation.op === 'delete') return [];
  switch (operation.table) {
    case 'sessions':
      return operation.payload.players.flatMap((player) => player.partnerId ?? []);
    case 'session_players':
      return [operation.payload.sessionId];
    case 'person_aliases':
      return [operation.payload.fromPartnerId, operation.payload.toPartnerId];
    default:
      return [];
  }
}

/** Whether the server refused the write because its record was deleted on another device. */
export function isRefusedAsDeleted({ lastError }: PendingWrite): boolean {
  return lastError?.status === 410;
}

/** Whether a record with these queued writes is deleted, here or on another device. */
export function hasDeletion(recordWrites: readonly PendingWrite[]): boolean {
  return recordWrites.some(
    (pendingWrite) => pendingWrite.write.op === 'delete' || isRefusedAsDeleted(pendingWrite),
  );
}

function overwritesAllFields(later: WriteOperation, earlier: WriteOperation): boolean {
  if (later.table !== earlier.table) return false;
  const isPartialUpdate = later.table === 'users' || later.table === 'session_players';
  return !isPartialUpdate || Object.keys(earlier.payload).every((field) => field in later.payload);
}

/** Whether `earlier` can leave the queue unsent, given a `later` write to the same record. */
export function isSupersededBy(earlier: PendingWrite, later: PendingWrite): boolean {
  // A request that timed out can still arrive. Only the write's result proves that it will not
  // land on top of `later`.
  if (earlier.attempts > 0) return false;
  // Each put of a partner can free a name or change a link, so it counts unless it was refused.
  if (earlier.write.table === 'partners' && earlier.lastError === null) return false;
  return overwritesAllFields(later.write, earlier.write);
}
