import type { DeletableTable } from '@dinkbook/core';
import isDeepEqual from 'fast-deep-equal';

import type { KeyValueStorage } from '../../platform/storage';
import { parseStoredJson, type StoredItems } from './accountStorage';

export const BUCKET_KEY_PREFIX = 'buckets/';

/** Android cannot read a value over 2 MB. The largest valid session takes about 19 kB. */
const BUCKET_CAPACITY = 100;

interface Bucket {
  key: string;
  recordIds: string[];
}

/**
 * The server's records of one table, stored in JSON arrays of limited length. A record stays in
 * the bucket that it first entered, so a change rewrites one bucket whatever the table's size.
 */
export class BucketedTable<Item extends { id: string }> {
  private readonly entries = new Map<string, { record: Item; bucket: Bucket }>();
  private readonly buckets: Bucket[] = [];
  private readonly dirtyBuckets = new Set<Bucket>();

  constructor(readonly name: DeletableTable) {}

  get bucketCount(): number {
    return this.buckets.length;
  }

  /** Returns false when a bucket is missing or unreadable. The readable ones are still loaded. */
  loadBuckets(bucketCount: number, items: StoredItems): boolean {
    let isComplete = true;
    while (this.buckets.length < bucketCount) {
      const bucket = this.addBucket();
      const records = parseStoredJson<Item[]>(items.get(bucket.key));
      if (Array.isArray(records)) {
        this.loadRecords(bucket, records);
      } else {
        isComplete = false;
        this.dirtyBuckets.add(bucket);
      }
    }
    return isComplete;
  }

  getRecord(id: string): Item | undefined {
    return this.entries.get(id)?.record;
  }

  getRecords(): Item[] {
    return Array.from(this.entries.values(), (entry) => entry.record);
  }

  putRecord(record: Item): void {
    const entry = this.entries.get(record.id);
    if (entry && isDeepEqual(entry.record, record)) return;
    const bucket = entry?.bucket ?? this.findBucketWithSpace();
    if (!entry) bucket.recordIds.push(record.id);
    this.entries.set(record.id, { record, bucket });
    this.dirtyBuckets.add(bucket);
  }

  removeRecord(id: string): void {
    const bucket = this.entries.get(id)?.bucket;
    if (!bucket) return;
    this.entries.delete(id);
    bucket.recordIds = bucket.recordIds.filter((recordId) => recordId !== id);
    this.dirtyBuckets.add(bucket);
  }

  /** A bucket stays dirty until it is written, so the next call completes a failed one. */
  async saveDirtyBuckets(storage: KeyValueStorage): Promise<void> {
    for (const bucket of this.dirtyBuckets) {
      const records = bucket.recordIds.map((id) => this.getRecord(id));
      await storage.setItem(bucket.key, JSON.stringify(records));
      this.dirtyBuckets.delete(bucket);
    }
  }

  private loadRecords(bucket: Bucket, records: readonly Item[]): void {
    for (const record of records) {
      // An interrupted save can leave a record that was removed and restored in two buckets.
      if (this.entries.has(record.id)) {
        this.dirtyBuckets.add(bucket);
      } else {
        bucket.recordIds.push(record.id);
        this.entries.set(record.id, { record, bucket });
      }
    }
  }

  private findBucketWithSpace(): Bucket {
    const bucket = this.buckets.find(({ recordIds }) => recordIds.length < BUCKET_CAPACITY);
    return bucket ?? this.addBucket();
  }

  private addBucket(): Bucket {
    const key = `${BUCKET_KEY_PREFIX}${this.name}/${this.buckets.length}`;
    const bucket: Bucket = { key, recordIds: [] };
    this.buckets.push(bucket);
    return bucket;
  }
}
