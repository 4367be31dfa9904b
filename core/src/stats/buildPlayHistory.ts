import { isScored } from '../roundRobin/scores';
import type { Session, User } from '../wire/records';
import { createPeopleDirectory } from './directory';
import { createEntries } from './entries';
import { diffLists, updateSortedList } from './lists';
import { groupIntoMonths } from './months';
import { compareEntriesNewestFirst, compareOutingsNewestFirst } from './ordering';
import { createOutings, listOutingEntries } from './outings';
import { MAX_DURATION_MS } from './sameOuting';
import type { HistoryEntry, Outing, PlayHistory, PlayHistoryInput } from './types';

function isCreatorHidden(session: Session, user: User): boolean {
  return user.hiddenCreatorIds.includes(session.creatorId);
}

export function isSessionHidden(session: Session, user: User): boolean {
  return session.hidden || isCreatorHidden(session, user);
}

function isDiscarded({ roundRobin }: Session): boolean {
  return roundRobin !== null && !roundRobin.matches.some(isScored);
}

function hasSamePeople(left: PlayHistoryInput, right: PlayHistoryInput): boolean {
  return (
    left.user === right.user &&
    left.partners === right.partners &&
    left.personAliases === right.personAliases
  );
}

function createEmptyHistory(input: PlayHistoryInput): PlayHistory {
  return {
    input: { ...input, endedSessions: [] },
    directory: createPeopleDirectory(input),
    entries: [],
    hiddenEntries: [],
    outings: [],
    months: [],
  };
}

/** Returns the outings that lose an entry, or that are near enough to `addedEntries` to gain one. */
function findStaleOutings(
  outings: readonly Outing[],
  addedEntries: readonly HistoryEntry[],
  removedSessions: ReadonlySet<Session>,
): Outing[] {
  const minStartMs = (addedEntries.at(-1)?.start.epochMs ?? Infinity) - MAX_DURATION_MS;
  const maxStartMs = (addedEntries[0]?.start.epochMs ?? -Infinity) + MAX_DURATION_MS;
  const isStale = ({ session, start }: HistoryEntry) =>
    (start.epochMs > minStartMs && start.epochMs < maxStartMs) || removedSessions.has(session);
  return outings.filter((outing) => outing.entries.some(isStale));
}

function findEntries(entries: readonly HistoryEntry[], sessions: ReadonlySet<Session>) {
  return entries.filter((entry) => sessions.has(entry.session));
}

function replaceEntries(
  entries: readonly HistoryEntry[],
  removed: readonly HistoryEntry[],
  added: readonly HistoryEntry[],
): readonly HistoryEntry[] {
  return updateSortedList(entries, { removed, added }, compareEntriesNewestFirst);
}

function updateVisibleEntries(
  base: PlayHistory,
  removedSessions: ReadonlySet<Session>,
  addedEntries: readonly HistoryEntry[],
): Pick<PlayHistory, 'entries' | 'outings' | 'months'> {
  const staleOutings = findStaleOutings(base.outings, addedEntries, removedSessions);
  const staleEntries = listOutingEntries(staleOutings);
  const newOutings = createOutings(
    replaceEntries(staleEntries, findEntries(staleEntries, removedSessions), addedEntries),
    base.input.user.id,
  );

  const entries = replaceEntries(base.entries, staleEntries, listOutingEntries(newOutings));
  const outings = updateSortedList(
    base.outings,
    { removed: staleOutings, added: newOutings },
    compareOutingsNewestFirst,
  );
  return { entries, outings, months: groupIntoMonths(entries, outings) };
}

/**
 * The result does not depend on `previous`. Passing the last result only saves work: the entries
 * and outings of sessions that kept their identity are reused, and keep theirs.
 */
export function buildPlayHistory(input: PlayHistoryInput, previous?: PlayHistory): PlayHistory {
  const isReusable = previous !== undefined && hasSamePeople(previous.input, input);
  if (isReusable && previous.input.endedSessions === input.endedSessions) return previous;

  const base = isReusable ? previous : createEmptyHistory(input);
  const { added, removed } = diffLists(base.input.endedSessions, input.endedSessions);
  const addedEntries = createEntries(
    added.filter((session) => !isDiscarded(session) && !isCreatorHidden(session, input.user)),
    base.directory,
  );
  const addedHiddenEntries = addedEntries.filter((entry) => entry.session.hidden);
  const addedVisibleEntries = addedEntries.filter((entry) => !entry.session.hidden);
  return {
    input,
    directory: base.directory,
    hiddenEntries: replaceEntries(
      base.hiddenEntries,
      findEntries(base.hiddenEntries, removed),
      addedHiddenEntries,
    ),
    ...updateVisibleEntries(base, removed, addedVisibleEntries),
  };
}
