import isDeepEqual from 'fast-deep-equal';

/**
 * An unordered, copy-on-write array with an index by id. Any number of changes between two calls
 * of `getRecords` costs one array copy, and a change that alters no content costs none.
 */
export class RecordList<Item extends { id: string }> {
  private records: Item[] = [];
  private readonly indexById = new Map<string, number>();
  private isShared = false;

  /** The returned array is never mutated afterwards. */
  getRecords(): readonly Item[] {
    this.isShared = true;
    return this.records;
  }

  getRecord(id: string): Item | undefined {
    const index = this.indexById.get(id);
    return index === undefined ? undefined : this.records[index];
  }

  /** Adds or replaces the record with `id`, or removes it when `record` is undefined. */
  setRecord(id: string, record: Item | undefined): void {
    const index = this.indexById.get(id);
    if (index === undefined) {
      if (record) this.writeRecord(this.records.length, record);
    } else if (!record) {
      this.removeRecord(id, index);
    } else if (!isDeepEqual(this.records[index], record)) {
      this.writeRecord(index, record);
    }
  }

  private writeRecord(index: number, record: Item): void {
    this.getWritableRecords()[index] = record;
    this.indexById.set(record.id, index);
  }

  /** The last record fills the gap, so that no other index changes. */
  private removeRecord(id: string, index: number): void {
    const lastRecord = this.getWritableRecords().pop();
    this.indexById.delete(id);
    if (lastRecord && lastRecord.id !== id) this.writeRecord(index, lastRecord);
  }

  private getWritableRecords(): Item[] {
    if (this.isShared) {
      this.records = this.records.slice();
      this.isShared = false;
    }
    return this.records;
  }
}
