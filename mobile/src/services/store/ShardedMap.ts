/** A UUID starts with a random hexadecimal digit, which gives 16 shards of similar size. */
function getShardKey(id: string): string {
  return id.charAt(0);
}

/** An immutable map by UUID. A change copies one shard, where a plain Map would be copied whole. */
export class ShardedMap<Value> implements ReadonlyMap<string, Value> {
  constructor(private readonly shards = new Map<string, Map<string, Value>>()) {}

  get size(): number {
    return [...this.shards.values()].reduce((count, shard) => count + shard.size, 0);
  }

  /** Returns a map with `changes` applied. An undefined value removes its id. */
  withChanges(changes: ReadonlyMap<string, Value | undefined>): ShardedMap<Value> {
    const copiedShards = new Map<string, Map<string, Value>>();
    for (const [id, value] of changes) {
      const shardKey = getShardKey(id);
      const shard = copiedShards.get(shardKey) ?? new Map(this.shards.get(shardKey));
      copiedShards.set(shardKey, shard);
      if (value === undefined) shard.delete(id);
      else shard.set(id, value);
    }
    return new ShardedMap(new Map([...this.shards, ...copiedShards]));
  }

  get(id: string): Value | undefined {
    return this.shards.get(getShardKey(id))?.get(id);
  }

  has(id: string): boolean {
    return this.get(id) !== undefined;
  }

  forEach(callback: (value: Value, id: string, map: ReadonlyMap<string, Value>) => void): void {
    this.mergeShards().forEach(callback);
  }

  keys() {
    return this.mergeShards().keys();
  }

  values() {
    return this.mergeShards().values();
  }

  entries() {
    return this.mergeShards().entries();
  }

  [Symbol.iterator]() {
    return this.entries();
  }

  private mergeShards(): Map<string, Value> {
    return new Map([...this.shards.values()].flatMap((shard) => [...shard]));
  }
}
