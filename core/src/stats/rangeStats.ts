import { DAY_MS, getDayIndex, type ZonedTime } from '../time';
import { addOuting, getMonthIndex } from './months';
import { listPeople, type PersonTotals } from './people';
import { MIN_RANKED_SET_COUNT } from './rankings';
import { countSets, getWinPercentage, sumSets } from './setRecords';
import type { MonthTotals, Outing, PlayHistory, SessionTotals, SetRecord } from './types';

export const STATS_RANGES = ['30days', '90days', '1year', 'all'] as const;
export type StatsRange = (typeof STATS_RANGES)[number];

const DAY_COUNT_BY_RANGE: Record<StatsRange, number> = {
  '30days': 30,
  '90days': 90,
  '1year': 365,
  all: Infinity,
};

export interface RangeStats extends SessionTotals {
  durationMin: number;
  /** Percentage points gained on the equally long period before. Null with too few sets in either. */
  winPercentageChange: number | null;
  /** Most sessions first. */
  people: PersonTotals[];
  /** Consecutive months, oldest first, empty ones included. */
  trend: MonthTotals[];
}

function listOutingsBetween(history: PlayHistory, firstDayIndex: number, endDayIndex: number) {
  return history.outings.filter(
    ({ dayIndex }) => dayIndex >= firstDayIndex && dayIndex < endDayIndex,
  );
}

function getWinPercentageChange(sets: SetRecord | null, previousSets: SetRecord | null) {
  if (Math.min(countSets(sets), countSets(previousSets)) < MIN_RANKED_SET_COUNT) return null;
  return (getWinPercentage(sets) ?? 0) - (getWinPercentage(previousSets) ?? 0);
}

/** The trend leaves out the months before the viewer's first session. */
function computeTrend(
  { months }: PlayHistory,
  outings: readonly Outing[],
  firstDayIndex: number,
  now: ZonedTime,
): MonthTotals[] {
  const [newestMonth, oldestMonth] = [months[0], months.at(-1)];
  if (!newestMonth || !oldestMonth) return [];
  const rangeMonthIndex = Number.isFinite(firstDayIndex)
    ? getMonthIndex({ epochMs: firstDayIndex * DAY_MS, utcOffsetMin: 0 })
    : oldestMonth.monthIndex;
  const firstMonthIndex = Math.max(rangeMonthIndex, oldestMonth.monthIndex);
  const lastMonthIndex = Math.max(getMonthIndex(now), newestMonth.monthIndex);

  const trend: MonthTotals[] = [];
  for (let monthIndex = firstMonthIndex; monthIndex <= lastMonthIndex; monthIndex += 1) {
    trend.push({ monthIndex, sessionCount: 0, sets: null });
  }
  for (const outing of outings) {
    const month = trend[outing.monthIndex - firstMonthIndex];
    if (month) addOuting(month, outing);
  }
  return trend;
}

/**
 * A range is today and the days before it. It has no upper bound, because a session just played
 * can be dated tomorrow at a court east of the viewer.
 */
export function computeRangeStats(
  history: PlayHistory,
  range: StatsRange,
  now: ZonedTime,
): RangeStats {
  const dayCount = DAY_COUNT_BY_RANGE[range];
  const firstDayIndex = getDayIndex(now) - dayCount + 1;
  const outings = listOutingsBetween(history, firstDayIndex, Infinity);
  const previousOutings = listOutingsBetween(history, firstDayIndex - dayCount, firstDayIndex);
  const sets = sumSets(outings);
  return {
    sessionCount: outings.length,
    sets,
    durationMin: outings.reduce((sum, outing) => sum + outing.durationMin, 0),
    winPercentageChange: getWinPercentageChange(sets, sumSets(previousOutings)),
    people: listPeople({ outings }),
    trend: computeTrend(history, outings, firstDayIndex, now),
  };
}
