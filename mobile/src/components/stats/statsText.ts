import { getWinPercentage, STATS_RANGES, type SetRecord, type StatsRange } from '@dinkbook/core';

import { MINUTES_PER_HOUR } from '../../format/dates';
import { NO_VALUE } from '../../format/text';

const MAX_HOURS_WITH_DECIMAL = 10;

export const RANGE_LABELS: Record<StatsRange, string> = {
  '30days': '30 days',
  '90days': '90 days',
  '1year': '1 year',
  all: 'All',
};

export const RANGE_OPTIONS = STATS_RANGES.map((value) => ({ value, label: RANGE_LABELS[value] }));

/** The words that follow "the last": "30 days", "90 days" or "year". */
export function formatPeriod(range: StatsRange): string {
  return range === '1year' ? 'year' : RANGE_LABELS[range];
}

export function formatWinPercentage(sets: SetRecord | null): string {
  const percentage = getWinPercentage(sets);
  return percentage === null ? NO_VALUE : `${percentage}%`;
}

/** A screen reader may read "3–2" as a range or a subtraction. */
export function formatSpokenRecord(sets: SetRecord | null): string {
  if (!sets || getWinPercentage(sets) === null) return 'no sets';
  return `won ${sets.won}, lost ${sets.lost}, ${formatWinPercentage(sets)}`;
}

/** A total short enough for a large figure: "55 min", "1.5 h" or "41 h". */
function formatTimeOnCourt(durationMin: number): string {
  if (durationMin < MINUTES_PER_HOUR) return `${durationMin} min`;
  const hours = durationMin / MINUTES_PER_HOUR;
  return `${Number(hours.toFixed(hours < MAX_HOURS_WITH_DECIMAL ? 1 : 0))} h`;
}

export function listPlayFigures(totals: { sessionCount: number; durationMin: number }) {
  return [
    {
      value: String(totals.sessionCount),
      label: totals.sessionCount === 1 ? 'session' : 'sessions',
    },
    { value: formatTimeOnCourt(totals.durationMin), label: 'on court' },
  ];
}
