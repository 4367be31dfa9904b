import { getCasualSets } from '../casualSets';
import { getWinningSide, isScored } from '../roundRobin/scores';
import type { Match, RoundRobin, Session, SessionPlayer } from '../wire/records';
import { createSetRecord } from './setRecords';
import type { Participant, Person, SetRecord } from './types';

export function createParticipant(person: Person, player: SessionPlayer): Participant {
  return { person, player, wonTogether: 0, lostTogether: 0, wonAgainst: 0, lostAgainst: 0 };
}

export function findParticipant(participants: readonly Participant[], personKey: string) {
  return participants.find(({ person }) => person.key === personKey);
}

/** Returns null for the player who sits out. */
export function findSide({ sideA, sideB }: Match, playerId: string): readonly string[] | null {
  if (sideA.includes(playerId)) return sideA;
  return sideB.includes(playerId) ? sideB : null;
}

function creditMatches(
  { matches }: RoundRobin,
  viewer: SessionPlayer,
  participants: readonly Participant[],
): SetRecord | null {
  let sets: SetRecord | null = null;
  for (const match of matches) {
    const viewerSide = findSide(match, viewer.id);
    if (!viewerSide || !isScored(match)) continue;
    const won = viewerSide === match[getWinningSide(match)] ? 1 : 0;
    const lost = 1 - won;
    sets ??= createSetRecord();
    sets.won += won;
    sets.lost += lost;
    for (const participant of participants) {
      const side = findSide(match, participant.player.id);
      if (side === viewerSide) {
        participant.wonTogether += won;
        participant.lostTogether += lost;
      } else if (side) {
        participant.wonAgainst += won;
        participant.lostAgainst += lost;
      }
    }
  }
  return sets;
}

function creditEnteredSets(
  session: Session,
  viewer: SessionPlayer,
  participants: readonly Participant[],
): SetRecord | null {
  const sets = getCasualSets(session, viewer);
  if (!sets) return null;
  const isCreator = viewer.userId === session.creatorId;
  for (const participant of participants) {
    // An unmarked player's side is unknown, so a marked opponent has played only the creator.
    if (isCreator ? participant.player.opponent : participant.player.userId === session.creatorId) {
      participant.wonAgainst = sets.won;
      participant.lostAgainst = sets.lost;
    }
  }
  return sets;
}

/** Returns the sets that `session` gives to `viewer`, and records them on `participants`. */
export function creditSets(
  session: Session,
  viewer: SessionPlayer,
  participants: readonly Participant[],
): SetRecord | null {
  return session.roundRobin
    ? creditMatches(session.roundRobin, viewer, participants)
    : creditEnteredSets(session, viewer, participants);
}
