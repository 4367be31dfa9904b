import {
  computeStandings,
  findByePlayerId,
  getFirstPlaceDecision,
  isScored,
  type Match,
  type Pairing,
  type PeopleDirectory,
  type Person,
  type RoundRobinSession,
  type Standing,
} from '@dinkbook/core';

import { formatList, formatPersonName, joinDetails } from './text';

export type PeopleByPlayerId = ReadonlyMap<string, Person>;

export interface Scoreboard {
  people: PeopleByPlayerId;
  standings: readonly Standing[];
  scoredMatchCount: number;
}

export function createScoreboard(
  session: RoundRobinSession,
  directory: PeopleDirectory,
): Scoreboard {
  const { matches } = session.roundRobin;
  const people = new Map(
    session.players.map((player) => [player.id, directory.resolvePlayer(session, player)]),
  );
  return {
    people,
    standings: computeStandings([...people.keys()], matches),
    scoredMatchCount: matches.filter(isScored).length,
  };
}

export function selectPeople(playerIds: readonly string[], people: PeopleByPlayerId): Person[] {
  return playerIds.flatMap((playerId) => people.get(playerId) ?? []);
}

export function formatSide(playerIds: readonly string[], people: PeopleByPlayerId): string {
  return selectPeople(playerIds, people).map(formatPersonName).join(' & ');
}

/** The subject of a sentence: "You", "Dana" or "Dana, Marco and you". */
function formatSubject(subjects: readonly Person[]): string {
  const names = subjects.filter((person) => !person.isViewer).map((person) => person.name);
  if (names.length === 0) return 'You';
  return formatList(names.length < subjects.length ? [...names, 'you'] : names);
}

/** "You win", "Dana wins" or "Dana and you win". */
function formatClause(subjects: readonly Person[], verb: string): string {
  const isThirdPersonSingular = subjects.length === 1 && !subjects[0]?.isViewer;
  return `${formatSubject(subjects)} ${verb}${isThirdPersonSingular ? 's' : ''}`;
}

function selectStandingPeople(standings: readonly Standing[], people: PeopleByPlayerId) {
  return selectPeople(
    standings.map((standing) => standing.playerId),
    people,
  );
}

function selectLeaders({ standings, people }: Scoreboard): Person[] {
  return selectStandingPeople(
    standings.filter((standing) => standing.rank === 1),
    people,
  );
}

export function formatBye(pairing: Pairing, people: PeopleByPlayerId): string | null {
  const byePlayerId = findByePlayerId([...people.keys()], pairing);
  return byePlayerId && `${formatClause(selectPeople([byePlayerId], people), 'sit')} out`;
}

/** "You & Dana 11–7 Marco & Priya", with "vs" in place of a missing score. */
export function formatMatch(match: Match, people: PeopleByPlayerId): string {
  const result = isScored(match) ? `${match.scoreA}–${match.scoreB}` : 'vs';
  return `${formatSide(match.sideA, people)} ${result} ${formatSide(match.sideB, people)}`;
}

export function formatMatchLabel(match: Match, people: PeopleByPlayerId): string {
  const bye = !isScored(match) && formatBye(match, people);
  return joinDetails(`Match ${match.order}: ${formatMatch(match, people)}`, bye);
}

export function formatWinnerPrompt(match: Match): string {
  return `Winner of match ${match.order}:`;
}

export function formatLeaders(scoreboard: Scoreboard): string | null {
  return scoreboard.scoredMatchCount === 0 ? null : formatClause(selectLeaders(scoreboard), 'lead');
}

export function formatWinners(scoreboard: Scoreboard): string {
  const leaders = selectLeaders(scoreboard);
  return formatClause(leaders, leaders.length === 1 ? 'win' : 'tie');
}

export function explainFirstPlace({ standings, people, scoredMatchCount }: Scoreboard): string {
  if (scoredMatchCount === 0) return 'Ranked by wins, then point difference, then points.';
  const { criterion, contenders } = getFirstPlaceDecision(standings);
  const subject = formatSubject(selectStandingPeople(contenders, people));
  switch (criterion) {
    case 'won':
      return `${formatSubject(selectStandingPeople(contenders.slice(0, 1), people))} won the most matches.`;
    case 'pointDifference':
      return `${subject} each won ${contenders[0]?.won}, so point difference decides.`;
    case 'pointsFor':
      return `${subject} are level on wins and difference, so points scored decide.`;
    case null:
      return `${subject} share first place, level on wins, difference and points.`;
  }
}
