import { includesPerson } from './directory';
import { compareCreationOrder, compareEntriesNewestFirst } from './ordering';
import { groupSameOutingEntries } from './sameOuting';
import { sumSets } from './setRecords';
import type { HistoryEntry, Outing, Person, SetCredit } from './types';

/** Returns the credits of one entry that gives the viewer sets: their own, else the first created. */
function selectCredits(entries: readonly HistoryEntry[], viewerId: string): readonly SetCredit[] {
  const candidates = entries
    .filter((entry) => entry.sets !== null)
    .sort((left, right) => compareCreationOrder(left.session, right.session));
  const ownEntry = candidates.find((entry) => entry.session.creatorId === viewerId);
  return (ownEntry ?? candidates[0])?.credits ?? [];
}

function mergeCredits(entries: readonly HistoryEntry[], viewerId: string): readonly SetCredit[] {
  const roundRobinEntries = entries.filter((entry) => entry.session.roundRobin !== null);
  if (roundRobinEntries.length === 0) return selectCredits(entries, viewerId);
  // One casual entry can span several round robins. Each counts, and its duplicates do not.
  return groupSameOutingEntries(roundRobinEntries)
    .reverse()
    .flatMap((duplicates) => selectCredits(duplicates, viewerId));
}

function mergePeople(entries: readonly HistoryEntry[]): Person[] {
  const people: Person[] = [];
  for (const entry of entries) {
    people.push(...entry.people.filter((person) => !includesPerson(people, person.key)));
  }
  return people;
}

function setCountedOnce(entry: HistoryEntry, isCountedOnce: boolean): HistoryEntry {
  return entry.isCountedOnce === isCountedOnce ? entry : { ...entry, isCountedOnce };
}

function createOuting(group: readonly HistoryEntry[], viewerId: string): Outing {
  const entries = group.map((entry) => setCountedOnce(entry, group.length > 1));
  const firstEntry = entries.at(-1);
  if (!firstEntry) throw new Error('group must contain at least one entry');
  if (entries.length === 1) {
    const { session, people, credits, sets } = firstEntry;
    return { entries, firstEntry, durationMin: session.durationMin, people, credits, sets };
  }
  const credits = mergeCredits(entries, viewerId);
  return {
    entries,
    firstEntry,
    durationMin: Math.max(...entries.map((entry) => entry.session.durationMin)),
    people: mergePeople(entries),
    credits,
    sets: sumSets(credits),
  };
}

/** `entries` and the result are newest first. */
export function createOutings(entries: readonly HistoryEntry[], viewerId: string): Outing[] {
  return groupSameOutingEntries(entries).map((group) => createOuting(group, viewerId));
}

/** Returns the entries of `outings`, newest first. */
export function listOutingEntries(outings: readonly Outing[]): HistoryEntry[] {
  const entries: HistoryEntry[] = [];
  for (const outing of outings) entries.push(...outing.entries);
  return entries.sort(compareEntriesNewestFirst);
}
