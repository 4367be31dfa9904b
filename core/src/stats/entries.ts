import { getNameKey } from '../contacts';
import { getSessionStart } from '../time';
import type { Session, SessionPlayer } from '../wire/records';
import { listCredits, type Participant } from './credits';
import { getMonthIndex } from './months';
import { compareEntriesNewestFirst } from './ordering';
import { sumSets } from './setRecords';
import type { HistoryEntry, PeopleDirectory } from './types';

/** A person with several rows in one session is credited once, through their first row. */
function resolveParticipants(session: Session, directory: PeopleDirectory) {
  let viewer: SessionPlayer | undefined;
  const others: Participant[] = [];
  for (const player of session.players) {
    const person = directory.resolvePlayer(session, player);
    if (person.isViewer) {
      viewer ??= player;
    } else if (!others.some((other) => other.person.key === person.key)) {
      others.push({ player, person });
    }
  }
  return { viewer, others };
}

/** Returns an entry for each session, newest first. `isCountedOnce` is set later, by grouping. */
export function createEntries(
  sessions: readonly Session[],
  directory: PeopleDirectory,
): HistoryEntry[] {
  // Unicode normalisation is slow, and a history repeats a few court names many times.
  const courtKeyByName = new Map<string, string>();

  function getCourtKey(courtName: string): string {
    let courtKey = courtKeyByName.get(courtName);
    if (courtKey === undefined) {
      courtKey = getNameKey(courtName);
      courtKeyByName.set(courtName, courtKey);
    }
    return courtKey;
  }

  function createEntry(session: Session): HistoryEntry {
    const start = getSessionStart(session);
    const { viewer, others } = resolveParticipants(session, directory);
    const credits = viewer ? listCredits(session, viewer, others) : [];
    return {
      session,
      start,
      monthIndex: getMonthIndex(start),
      courtKey: session.courtName ? getCourtKey(session.courtName) : null,
      people: others.map(({ person }) => person),
      credits,
      sets: sumSets(credits),
      isCountedOnce: false,
    };
  }

  return sessions.map(createEntry).sort(compareEntriesNewestFirst);
}
