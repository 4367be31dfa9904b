import { isScored } from '../roundRobin/scores';
import type { RoundRobin, Session, SessionPlayer } from '../wire/records';
import type { Person, SetCredit } from './types';

export interface Participant {
  player: SessionPlayer;
  person: Person;
}

function listSidePeople(side: readonly string[], others: readonly Participant[]): Person[] {
  return others.filter(({ player }) => side.includes(player.id)).map(({ person }) => person);
}

function listMatchCredits(
  { matches }: RoundRobin,
  viewer: SessionPlayer,
  others: readonly Participant[],
): SetCredit[] {
  const credits: SetCredit[] = [];
  for (const match of matches) {
    const isOnSideA = match.sideA.includes(viewer.id);
    if (!isScored(match) || !(isOnSideA || match.sideB.includes(viewer.id))) continue;
    const isWon = isOnSideA ? match.scoreA > match.scoreB : match.scoreB > match.scoreA;
    credits.push({
      won: isWon ? 1 : 0,
      lost: isWon ? 0 : 1,
      match,
      teammates: listSidePeople(isOnSideA ? match.sideA : match.sideB, others),
      opponents: listSidePeople(isOnSideA ? match.sideB : match.sideA, others),
    });
  }
  return credits;
}

function createCasualCredit(won: number, lost: number, opponents: Participant[]): SetCredit {
  return {
    won,
    lost,
    match: null,
    teammates: [],
    opponents: opponents.map(({ person }) => person),
  };
}

function listCasualCredits(
  { creatorId, setsWon, setsLost }: Session,
  viewer: SessionPlayer,
  others: readonly Participant[],
): SetCredit[] {
  if (setsWon === null && setsLost === null) return [];
  if (viewer.userId === creatorId) {
    const markedOpponents = others.filter(({ player }) => player.opponent);
    return [createCasualCredit(setsWon ?? 0, setsLost ?? 0, markedOpponents)];
  }
  if (!viewer.opponent) return [];
  // The entry does not say on which side an unmarked player was, so only the creator is opposed.
  const creators = others.filter(({ player }) => player.userId === creatorId);
  return [createCasualCredit(setsLost ?? 0, setsWon ?? 0, creators)];
}

/** Returns the sets that `session` gives to the player row `viewer`, in playing order. */
export function listCredits(
  session: Session,
  viewer: SessionPlayer,
  others: readonly Participant[],
): SetCredit[] {
  return session.roundRobin
    ? listMatchCredits(session.roundRobin, viewer, others)
    : listCasualCredits(session, viewer, others);
}
