import { createHash } from 'node:crypto';

// Deriving each sample value from a key makes an interrupted seed safe to repeat.

function hashKey(key: string): Buffer {
  return createHash('sha256').update(key).digest();
}

export function deriveId(key: string): string {
  const hex = hashKey(key).toString('hex');
  return hex.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
}

/** Returns a number in [0, 1). */
export function deriveFraction(key: string): number {
  return hashKey(key).readUInt32BE() / 2 ** 32;
}

export function deriveOrder<Item>(key: string, items: readonly Item[]): Item[] {
  return items
    .map((item, index) => ({ item, rank: deriveFraction(`${key}/${index}`) }))
    .sort((left, right) => left.rank - right.rank)
    .map(({ item }) => item);
}
