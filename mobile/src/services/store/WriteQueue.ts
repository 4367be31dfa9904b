import type { WriteRefusal } from '@dinkbook/core';

import type { KeyValueStorage } from '../../platform/storage';
import { createTaskQueue } from '../createTaskQueue';
import { ignoreError } from '../errors';
import { parseStoredJson, type StoredItems } from './accountStorage';
import { isSupersededBy, type PendingWrite, type StoredWrite } from './pendingWrites';

const WRITE_KEY_PREFIX = 'writes/';
const REFUSAL_KEY_PREFIX = 'refusals/';
const NO_WRITES: readonly PendingWrite[] = [];

const getWriteKey = ({ write }: StoredWrite) => WRITE_KEY_PREFIX + write.id;
const getRefusalKey = ({ write }: StoredWrite) => REFUSAL_KEY_PREFIX + write.id;

/**
 * The writes that the server copy does not hold yet, oldest first. Each has its own key, which is
 * never rewritten; a refusal is stored under a second key.
 */
export class WriteQueue {
  private readonly writesById = new Map<string, PendingWrite>();
  private readonly writesByRecordId = new Map<string, readonly PendingWrite[]>();
  /** Keys of writes that have left the queue and may still be on disk, in the order they left. */
  private readonly obsoleteKeys = new Set<string>();
  private readonly enqueueRemoval = createTaskQueue();
  private lastSequence = 0;

  constructor(
    private readonly storage: KeyValueStorage,
    items: StoredItems,
  ) {
    const storedWrites = [...items]
      .filter(([key]) => key.startsWith(WRITE_KEY_PREFIX))
      .flatMap(([, json]) => parseStoredJson<StoredWrite>(json) ?? [])
      .sort((left, right) => left.sequence - right.sequence);
    for (const storedWrite of storedWrites) {
      const lastError = parseStoredJson<WriteRefusal>(items.get(getRefusalKey(storedWrite)));
      // Attempts are not stored, so an earlier launch may have sent any write without a refusal.
      const attempts = lastError ? 0 : 1;
      this.addWrite({ ...storedWrite, attempts, isAcknowledged: false, lastError });
      this.lastSequence = storedWrite.sequence;
    }
  }

  getWrites(): Iterable<PendingWrite> {
    return this.writesById.values();
  }

  getWrite(writeId: string): PendingWrite | undefined {
    return this.writesById.get(writeId);
  }

  getRecordIds(): string[] {
    return [...this.writesByRecordId.keys()];
  }

  hasRecordWrites(recordId: string): boolean {
    return this.writesByRecordId.has(recordId);
  }

  getRecordWrites(recordId: string): readonly PendingWrite[] {
    return this.writesByRecordId.get(recordId) ?? NO_WRITES;
  }

  /** Queues all of `entries` once they are on disk, or none of them when the disk refuses one. */
  async appendWrites(entries: readonly Omit<StoredWrite, 'sequence'>[]): Promise<void> {
    const storedWrites = entries.map((entry) => ({ sequence: ++this.lastSequence, ...entry }));
    try {
      for (const storedWrite of storedWrites) {
        await this.storage.setItem(getWriteKey(storedWrite), JSON.stringify(storedWrite));
      }
      for (const storedWrite of storedWrites) {
        this.addWrite({ ...storedWrite, attempts: 0, isAcknowledged: false, lastError: null });
      }
    } catch (error) {
      for (const storedWrite of storedWrites) this.obsoleteKeys.add(getWriteKey(storedWrite));
      throw error;
    } finally {
      // A save does not wait for the cleanup, and the next push repeats a failed one.
      this.removeObsoleteKeys().catch(ignoreError);
    }
  }

  /** Flags the write with `refusal`, or drops it when a later write has already replaced it. */
  async refuseWrite(pendingWrite: PendingWrite, refusal: WriteRefusal): Promise<void> {
    pendingWrite.lastError = refusal;
    this.resetAttempts(pendingWrite);
    if (!this.writesById.has(pendingWrite.write.id)) return;
    await this.storage.setItem(getRefusalKey(pendingWrite), JSON.stringify(refusal));
  }

  /** Records that the server has not applied the write. */
  resetAttempts(pendingWrite: PendingWrite): void {
    pendingWrite.attempts = 0;
    const isSuperseded = this.getRecordWrites(pendingWrite.recordId).some(
      (other) => other.sequence > pendingWrite.sequence && isSupersededBy(pendingWrite, other),
    );
    if (isSuperseded) this.dropWrite(pendingWrite);
  }

  /** Removes the write from disk first, so that it stays queued when the disk refuses. */
  async discardWrite(pendingWrite: PendingWrite): Promise<void> {
    await this.removeObsoleteKeys();
    await this.storage.removeItems([getWriteKey(pendingWrite)]);
    this.dropWrite(pendingWrite);
    await this.removeObsoleteKeys().catch(ignoreError);
  }

  /** Removes the write from memory. `removeObsoleteKeys` then removes it from disk. */
  dropWrite(pendingWrite: PendingWrite): void {
    const { recordId, write, lastError } = pendingWrite;
    const otherWrites = this.getRecordWrites(recordId).filter((other) => other !== pendingWrite);
    if (otherWrites.length > 0) this.writesByRecordId.set(recordId, otherWrites);
    else this.writesByRecordId.delete(recordId);
    this.writesById.delete(write.id);
    this.obsoleteKeys.add(getWriteKey(pendingWrite));
    if (lastError) this.obsoleteKeys.add(getRefusalKey(pendingWrite));
  }

  /**
   * Removes one key in each call, oldest first. A call with several keys is not atomic, and an old
   * write that outlived a newer one would be replayed over it after a restart.
   */
  removeObsoleteKeys(): Promise<void> {
    return this.enqueueRemoval(async () => {
      for (const key of this.obsoleteKeys) {
        await this.storage.removeItems([key]);
        this.obsoleteKeys.delete(key);
      }
    });
  }

  private addWrite(pendingWrite: PendingWrite): void {
    const { recordId, write } = pendingWrite;
    for (const earlier of this.getRecordWrites(recordId)) {
      if (isSupersededBy(earlier, pendingWrite)) this.dropWrite(earlier);
    }
    this.writesById.set(write.id, pendingWrite);
    this.writesByRecordId.set(recordId, [...this.getRecordWrites(recordId), pendingWrite]);
  }
}
