import type { SetRecord } from './types';

export function createSetRecord(): SetRecord {
  return { won: 0, lost: 0 };
}

/** Adds `sets` to `total` in place. The total stays null until there are sets: it is never 0–0. */
export function addSets(total: SetRecord | null, sets: SetRecord | null): SetRecord | null {
  if (!sets) return total;
  const record = total ?? createSetRecord();
  record.won += sets.won;
  record.lost += sets.lost;
  return record;
}

export function sumSets(items: readonly { sets: SetRecord | null }[]): SetRecord | null {
  return items.reduce<SetRecord | null>((total, item) => addSets(total, item.sets), null);
}

export function countSets(sets: SetRecord | null): number {
  return sets ? sets.won + sets.lost : 0;
}

/** Returns an integer from 0 to 100, or null when no set was played. */
export function getWinPercentage(sets: SetRecord | null): number | null {
  const setCount = countSets(sets);
  return sets && setCount > 0 ? Math.round((100 * sets.won) / setCount) : null;
}
