import type { Session } from '../wire/records';
import type { HistoryEntry, Outing } from './types';

const nameCollator = new Intl.Collator();

export function compareNames(left: string, right: string): number {
  return nameCollator.compare(left, right);
}

/** Orders by `createdAt` ascending. The id breaks ties, so that every device agrees. */
export function compareCreationOrder(left: Session, right: Session): number {
  const differenceMs = Date.parse(left.createdAt) - Date.parse(right.createdAt);
  if (differenceMs !== 0 || left.id === right.id) return differenceMs;
  return left.id < right.id ? -1 : 1;
}

export function compareEntriesNewestFirst(left: HistoryEntry, right: HistoryEntry): number {
  if (left.start.epochMs === right.start.epochMs) {
    return compareCreationOrder(right.session, left.session);
  }
  return left.start.epochMs > right.start.epochMs ? -1 : 1;
}

export function compareOutingsNewestFirst(left: Outing, right: Outing): number {
  return compareEntriesNewestFirst(left.firstEntry, right.firstEntry);
}
