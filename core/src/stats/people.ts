import { DAY_MS, type ZonedTime } from '../time';
import type { Partner, Session } from '../wire/records';
import { compareNames } from './ordering';
import { createSetRecord } from './setRecords';
import type { PeopleDirectory, Person, PlayHistory, SetRecord } from './types';

const RANKED_OUTING_COUNT = 100;
const RANKING_HALF_LIFE_MS = 30 * DAY_MS;

export interface PersonTotals {
  person: Person;
  sessionCount: number;
  durationMin: number;
  firstPlayed: ZonedTime;
  lastPlayed: ZonedTime;
  /** The viewer's sets with this person on the same side. */
  together: SetRecord;
  /** The viewer's sets with this person on the opposite side. */
  against: SetRecord;
}

function createPersonTotals(person: Person, lastPlayed: ZonedTime): PersonTotals {
  return {
    person,
    sessionCount: 0,
    durationMin: 0,
    firstPlayed: lastPlayed,
    lastPlayed,
    together: createSetRecord(),
    against: createSetRecord(),
  };
}

/** Breaks a tie in any ranking of people: the more recent first, then by name. */
export function compareRecencyAndName(left: PersonTotals, right: PersonTotals): number {
  return (
    right.lastPlayed.epochMs - left.lastPlayed.epochMs ||
    compareNames(left.person.name, right.person.name)
  );
}

/** Lists everyone in `outings` except former people, most sessions first. */
export function listPeople({ outings }: Pick<PlayHistory, 'outings'>): PersonTotals[] {
  const totalsByKey = new Map<string, PersonTotals>();
  for (const { participants, durationMin, firstEntry } of outings) {
    for (const participant of participants) {
      let totals = totalsByKey.get(participant.person.key);
      if (!totals) {
        totals = createPersonTotals(participant.person, firstEntry.start);
        totalsByKey.set(participant.person.key, totals);
      }
      totals.sessionCount += 1;
      totals.durationMin += durationMin;
      totals.firstPlayed = firstEntry.start;
      totals.together.won += participant.wonTogether;
      totals.together.lost += participant.lostTogether;
      totals.against.won += participant.wonAgainst;
      totals.against.lost += participant.lostAgainst;
    }
  }
  return [...totalsByKey.values()]
    .filter(({ person }) => !person.isFormer)
    .sort(
      (left, right) => right.sessionCount - left.sessionCount || compareRecencyAndName(left, right),
    );
}

function findSessionPerson(directory: PeopleDirectory, sessions: readonly Session[], id: string) {
  for (const session of sessions) {
    for (const player of session.players) {
      const person = directory.resolvePlayer(session, player);
      if (person.key === id || player.partnerId === id) return person;
    }
  }
  return undefined;
}

/**
 * Finds a person even when they have no visible session. A partner id that has since been linked
 * or aliased finds the person it became, whose `key` then differs from `personKey`.
 */
export function findPerson(history: PlayHistory, personKey: string): Person | undefined {
  const { directory, entries, input } = history;
  return (
    directory.findKnownPerson(personKey) ??
    // The newest visible entry comes first, because `listPeople` takes the name from it.
    findSessionPerson(
      directory,
      entries.map((entry) => entry.session).concat(input.endedSessions),
      personKey,
    )
  );
}

/** Sorts `partners` by their recent sessions, each weighted by its age, then by name. */
export function rankPartners(
  history: PlayHistory,
  partners: readonly Partner[],
  now: ZonedTime,
): Partner[] {
  const scoreByKey = new Map<string, number>();
  for (const { firstEntry, participants } of history.outings.slice(0, RANKED_OUTING_COUNT)) {
    const ageMs = Math.max(now.epochMs - firstEntry.start.epochMs, 0);
    const weight = 0.5 ** (ageMs / RANKING_HALF_LIFE_MS);
    for (const { person } of participants) {
      scoreByKey.set(person.key, (scoreByKey.get(person.key) ?? 0) + weight);
    }
  }
  const getScore = (partner: Partner) =>
    scoreByKey.get(history.directory.resolvePartner(partner).key) ?? 0;
  return [...partners].sort(
    (left, right) => getScore(right) - getScore(left) || compareNames(left.name, right.name),
  );
}
