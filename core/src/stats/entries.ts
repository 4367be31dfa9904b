import { getNameKey } from '../contacts';
import { getSessionStart } from '../time';
import type { Session, SessionPlayer } from '../wire/records';
import { createParticipant, creditSets, findParticipant } from './credits';
import { getMonthIndex } from './months';
import { compareEntriesNewestFirst } from './ordering';
import type { HistoryEntry, Participant, PeopleDirectory } from './types';

function createEntry(
  session: Session,
  courtKey: string | null,
  directory: PeopleDirectory,
): HistoryEntry {
  let viewer: SessionPlayer | undefined;
  const participants: Participant[] = [];
  // A person with several rows in one session is credited once, through their first row.
  for (const player of session.players) {
    const person = directory.resolvePlayer(session, player);
    if (person.isViewer) {
      viewer ??= player;
    } else if (!findParticipant(participants, person.key)) {
      participants.push(createParticipant(person, player));
    }
  }
  const start = getSessionStart(session);
  return {
    session,
    start,
    monthIndex: getMonthIndex(start),
    courtKey,
    people: participants.map(({ person }) => person),
    participants,
    viewerPlayerId: viewer?.id ?? null,
    sets: viewer ? creditSets(session, viewer, participants) : null,
    isCountedOnce: false,
  };
}

/** Returns an entry for each session, newest first. `isCountedOnce` is set later, by grouping. */
export function createEntries(
  sessions: readonly Session[],
  directory: PeopleDirectory,
): HistoryEntry[] {
  // Unicode normalisation is slow, and a history repeats a few court names many times.
  const courtKeyByName = new Map<string, string>();

  function getCourtKey({ courtName }: Session): string | null {
    if (!courtName) return null;
    let courtKey = courtKeyByName.get(courtName);
    if (courtKey === undefined) {
      courtKey = getNameKey(courtName);
      courtKeyByName.set(courtName, courtKey);
    }
    return courtKey;
  }

  return sessions
    .map((session) => createEntry(session, getCourtKey(session), directory))
    .sort(compareEntriesNewestFirst);
}
