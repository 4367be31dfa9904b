import type { SetRecord } from './types';

export function createSetRecord(): SetRecord {
  return { won: 0, lost: 0 };
}

/** Adds `sets` to `total` in place, and returns `total`. */
export function addSets(total: SetRecord, sets: SetRecord): SetRecord {
  total.won += sets.won;
  total.lost += sets.lost;
  return total;
}

/** Returns null for no records, because "not entered" is never 0–0. */
export function sumSets(records: readonly SetRecord[]): SetRecord | null {
  return records.length === 0 ? null : records.reduce(addSets, createSetRecord());
}

export function countSets(sets: SetRecord | null): number {
  return sets ? sets.won + sets.lost : 0;
}

/** Returns an integer from 0 to 100, or null when no set was played. */
export function getWinPercentage(sets: SetRecord | null): number | null {
  const setCount = countSets(sets);
  return sets && setCount > 0 ? Math.round((100 * sets.won) / setCount) : null;
}
