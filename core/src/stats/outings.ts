import { getDayIndex } from '../time';
import { createParticipant, findParticipant } from './credits';
import { compareCreationOrder, compareEntriesNewestFirst } from './ordering';
import { groupSameOutingEntries } from './sameOuting';
import { sumSets } from './setRecords';
import type { HistoryEntry, Outing, Participant } from './types';

/** Selects at most one entry that gives the viewer sets: their own, else the first created. */
function selectEntryWithSets(entries: readonly HistoryEntry[], viewerId: string): HistoryEntry[] {
  const candidates = entries.filter((entry) => entry.sets !== null);
  const ownCandidates = candidates.filter((entry) => entry.session.creatorId === viewerId);
  return (ownCandidates.length > 0 ? ownCandidates : candidates)
    .sort((left, right) => compareCreationOrder(left.session, right.session))
    .slice(0, 1);
}

function selectCreditedEntries(entries: readonly HistoryEntry[], viewerId: string): HistoryEntry[] {
  const roundRobinEntries = entries.filter((entry) => entry.session.roundRobin !== null);
  if (roundRobinEntries.length === 0) return selectEntryWithSets(entries, viewerId);
  // One casual entry can span several round robins. Each counts, and its duplicates do not.
  return groupSameOutingEntries(roundRobinEntries).flatMap((duplicates) =>
    selectEntryWithSets(duplicates, viewerId),
  );
}

function mergeParticipants(
  entries: readonly HistoryEntry[],
  creditedEntries: readonly HistoryEntry[],
): Participant[] {
  const mergedParticipants: Participant[] = [];
  for (const entry of entries) {
    for (const participant of entry.participants) {
      let merged = findParticipant(mergedParticipants, participant.person.key);
      if (!merged) {
        merged = createParticipant(participant.person, participant.player);
        mergedParticipants.push(merged);
      }
      if (!creditedEntries.includes(entry)) continue;
      merged.wonTogether += participant.wonTogether;
      merged.lostTogether += participant.lostTogether;
      merged.wonAgainst += participant.wonAgainst;
      merged.lostAgainst += participant.lostAgainst;
    }
  }
  return mergedParticipants;
}

function setCountedOnce(entry: HistoryEntry, isCountedOnce: boolean): HistoryEntry {
  return entry.isCountedOnce === isCountedOnce ? entry : { ...entry, isCountedOnce };
}

function createOuting(group: readonly HistoryEntry[], viewerId: string): Outing {
  const isMerged = group.length > 1;
  const entries = group.map((entry) => setCountedOnce(entry, isMerged));
  const firstEntry = entries[entries.length - 1];
  if (!firstEntry) throw new Error('group must contain at least one entry');
  const creditedEntries = isMerged ? selectCreditedEntries(entries, viewerId) : entries;
  return {
    entries,
    firstEntry,
    creditedEntries,
    dayIndex: getDayIndex(firstEntry.start),
    monthIndex: firstEntry.monthIndex,
    durationMin: entries.reduce((max, entry) => Math.max(max, entry.session.durationMin), 0),
    participants: isMerged ? mergeParticipants(entries, creditedEntries) : firstEntry.participants,
    sets: isMerged ? sumSets(creditedEntries) : firstEntry.sets,
  };
}

/** `entries` and the result are newest first. */
export function createOutings(entries: readonly HistoryEntry[], viewerId: string): Outing[] {
  return groupSameOutingEntries(entries).map((group) => createOuting(group, viewerId));
}

/** Returns the entries of `outings`, newest first. */
export function listOutingEntries(outings: readonly Outing[]): HistoryEntry[] {
  const entries: HistoryEntry[] = [];
  for (const outing of outings) {
    for (const entry of outing.entries) entries.push(entry);
  }
  return entries.sort(compareEntriesNewestFirst);
}
