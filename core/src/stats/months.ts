import { toWallClockMs, type ZonedTime } from '../time';
import { includesPerson } from './directory';
import { addSets } from './setRecords';
import type {
  HistoryEntry,
  HistoryMonth,
  MonthTotals,
  Outing,
  PlayHistory,
  SessionTotals,
} from './types';

export const MONTHS_PER_YEAR = 12;

export interface HistoryFilter {
  personKey?: string | null;
  courtKey?: string | null;
}

/** Returns the wall-clock month of `time` as `year * 12 + month`, where January is month 0. */
export function getMonthIndex(time: ZonedTime): number {
  const wallClock = new Date(toWallClockMs(time));
  return wallClock.getUTCFullYear() * MONTHS_PER_YEAR + wallClock.getUTCMonth();
}

/** Adds `outing` to `totals` in place. */
export function addOuting(totals: SessionTotals, outing: Outing): void {
  totals.sessionCount += 1;
  totals.sets = addSets(totals.sets, outing.sets);
}

/** Lists each entry under its own month, and counts each outing in the month that it started. */
export function groupIntoMonths(
  entries: readonly HistoryEntry[],
  outings: readonly Outing[],
): HistoryMonth[] {
  const monthByIndex = new Map<number, MonthTotals & { entries: HistoryEntry[] }>();

  function getMonth(monthIndex: number) {
    let month = monthByIndex.get(monthIndex);
    if (!month) {
      month = { monthIndex, sessionCount: 0, sets: null, entries: [] };
      monthByIndex.set(monthIndex, month);
    }
    return month;
  }

  for (const entry of entries) getMonth(entry.monthIndex).entries.push(entry);
  for (const outing of outings) addOuting(getMonth(outing.monthIndex), outing);
  return [...monthByIndex.values()].sort((left, right) => right.monthIndex - left.monthIndex);
}

export function getMonthTotals(history: PlayHistory, monthIndex: number): SessionTotals {
  const month = history.months.find((candidate) => candidate.monthIndex === monthIndex);
  return { sessionCount: month?.sessionCount ?? 0, sets: month?.sets ?? null };
}

/** Lists the entries that match `filter`, by month. An outing counts when any entry of it matches. */
export function listHistoryMonths(
  history: PlayHistory,
  { personKey, courtKey }: HistoryFilter = {},
): readonly HistoryMonth[] {
  if (!personKey && !courtKey) return history.months;
  const matchesFilter = (entry: HistoryEntry) =>
    (!courtKey || entry.courtKey === courtKey) &&
    (!personKey || includesPerson(entry.people, personKey));
  return groupIntoMonths(
    history.entries.filter(matchesFilter),
    history.outings.filter((outing) => outing.entries.some(matchesFilter)),
  );
}
