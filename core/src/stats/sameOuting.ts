import { MAX_DURATION_MIN } from '../limits';
import { isScored } from '../roundRobin/scores';
import { MINUTE_MS } from '../time';
import type { RoundRobin, Session } from '../wire/records';
import { compareEntriesNewestFirst } from './ordering';
import type { HistoryEntry, PlayHistory } from './types';

/** Two sessions whose starts are this far apart cannot overlap. */
export const MAX_DURATION_MS = MAX_DURATION_MIN * MINUTE_MS;

export interface SessionDraft {
  sessionId: string | null;
  startMs: number;
  durationMin: number;
  /** The accounts of the draft's linked players. */
  userIds: readonly string[];
}

function overlapsByHalf(entry: HistoryEntry, startMs: number, durationMin: number): boolean {
  const entryEndMs = entry.start.epochMs + entry.session.durationMin * MINUTE_MS;
  const endMs = startMs + durationMin * MINUTE_MS;
  const overlapMs = Math.min(entryEndMs, endMs) - Math.max(entry.start.epochMs, startMs);
  return overlapMs * 2 >= Math.min(entry.session.durationMin, durationMin) * MINUTE_MS;
}

function includesAccount(session: Session, userId: string): boolean {
  return session.players.some((player) => player.userId === userId);
}

/** Ignores the order of matches and sides, which depends on the order of picking the players. */
function getScoresKey({ matches }: RoundRobin): string {
  return matches
    .filter(isScored)
    .map(({ scoreA, scoreB }) => `${Math.max(scoreA, scoreB)}-${Math.min(scoreA, scoreB)}`)
    .sort()
    .join();
}

function hasConflictingScores(left: RoundRobin | null, right: RoundRobin | null): boolean {
  return left !== null && right !== null && getScoresKey(left) !== getScoresKey(right);
}

function isSameOuting(left: HistoryEntry, right: HistoryEntry): boolean {
  return (
    overlapsByHalf(left, right.start.epochMs, right.session.durationMin) &&
    left.session.creatorId !== right.session.creatorId &&
    includesAccount(left.session, right.session.creatorId) &&
    includesAccount(right.session, left.session.creatorId) &&
    !hasConflictingScores(left.session.roundRobin, right.session.roundRobin)
  );
}

/**
 * Groups the entries that describe one outing, directly or through a third entry. `entries`, each
 * group and the result are newest first; a group is ordered by its oldest entry.
 */
export function groupSameOutingEntries(entries: readonly HistoryEntry[]): HistoryEntry[][] {
  const joinedGroupByEntry = new Map<HistoryEntry, HistoryEntry[]>();
  const getGroup = (entry: HistoryEntry) => joinedGroupByEntry.get(entry) ?? [entry];

  function joinGroups(left: HistoryEntry[], right: HistoryEntry[]): void {
    if (left === right) return;
    const joinedGroup = [...left, ...right].sort(compareEntriesNewestFirst);
    for (const entry of joinedGroup) joinedGroupByEntry.set(entry, joinedGroup);
  }

  const groups: HistoryEntry[][] = [];
  entries.forEach((entry, index) => {
    for (let olderIndex = index + 1; olderIndex < entries.length; olderIndex += 1) {
      const olderEntry = entries[olderIndex];
      if (!olderEntry || entry.start.epochMs - olderEntry.start.epochMs >= MAX_DURATION_MS) break;
      if (isSameOuting(entry, olderEntry)) joinGroups(getGroup(entry), getGroup(olderEntry));
    }
    // A group is complete once its oldest entry has been compared with the entries before it.
    const group = getGroup(entry);
    if (group.at(-1) === entry) groups.push(group);
  });
  return groups;
}

/** Finds a partner's entry that would be one outing with the viewer's unsaved casual session. */
export function findSameOutingEntry(
  history: PlayHistory,
  draft: SessionDraft,
): HistoryEntry | undefined {
  for (const entry of history.entries) {
    if (draft.startMs - entry.start.epochMs >= MAX_DURATION_MS) break;
    const { id, creatorId } = entry.session;
    const isByPartner = creatorId !== history.input.user.id && draft.userIds.includes(creatorId);
    if (
      isByPartner &&
      id !== draft.sessionId &&
      overlapsByHalf(entry, draft.startMs, draft.durationMin)
    )
      return entry;
  }
  return undefined;
}
