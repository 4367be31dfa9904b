import { compareRecencyAndName, type PersonTotals } from './people';
import { countSets } from './setRecords';

/** The fewest sets from which a win percentage is compared with another. */
export const MIN_RANKED_SET_COUNT = 5;

export type RecordKind = 'together' | 'against';

export function hasRankedRecord(totals: PersonTotals, kind: RecordKind): boolean {
  return countSets(totals[kind]) >= MIN_RANKED_SET_COUNT;
}

/** Lists the people with a set against the viewer, most such sets first. */
export function rankOpponents(people: readonly PersonTotals[]): PersonTotals[] {
  return people
    .filter(({ against }) => countSets(against) > 0)
    .sort(
      (left, right) =>
        countSets(right.against) - countSets(left.against) || compareRecencyAndName(left, right),
    );
}

/** Returns the share of the sets that this person's side won, or -1 when there are none. */
function getPersonWinRatio(totals: PersonTotals, kind: RecordKind): number {
  const sets = totals[kind];
  if (countSets(sets) === 0) return -1;
  return (kind === 'together' ? sets.won : sets.lost) / countSets(sets);
}

/**
 * Sorts the best teammate, or the toughest opponent, first. Records of fewer than
 * `MIN_RANKED_SET_COUNT` sets follow all others, so that 1–0 does not outrank 20–3.
 */
export function sortByRecord(people: readonly PersonTotals[], kind: RecordKind): PersonTotals[] {
  return [...people].sort(
    (left, right) =>
      Number(hasRankedRecord(right, kind)) - Number(hasRankedRecord(left, kind)) ||
      getPersonWinRatio(right, kind) - getPersonWinRatio(left, kind) ||
      countSets(right[kind]) - countSets(left[kind]) ||
      compareRecencyAndName(left, right),
  );
}

/** Finds "Best together" or "Toughest opponent". */
export function findRecordLeader(
  people: readonly PersonTotals[],
  kind: RecordKind,
): PersonTotals | undefined {
  return sortByRecord(people, kind).find((totals) => hasRankedRecord(totals, kind));
}
