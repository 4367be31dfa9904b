import {
  getSessionStart,
  hasRoundRobin,
  isScored,
  type HistoryEntry,
  type PeopleDirectory,
  type RoundRobinSession,
  type Session,
} from '@dinkbook/core';

import { formatDuration, formatFullDate } from './dates';
import { createScoreboard, formatMatch, formatSide, formatWinners } from './roundRobin';
import { formatList, formatRecord, formatSignedNumber, joinDetails } from './text';

function formatCourtAndTime(session: Session): string {
  return joinDetails(
    session.courtName,
    formatFullDate(getSessionStart(session)),
    formatDuration(session.durationMin),
  );
}

function formatRoundRobinLines(session: RoundRobinSession, directory: PeopleDirectory): string[] {
  const scoreboard = createScoreboard(session, directory);
  // The text is read by others, so the viewer appears by name and not as "You".
  const people = new Map(
    [...scoreboard.people].map(([playerId, person]) => [playerId, { ...person, isViewer: false }]),
  );
  const isAbandoned = session.roundRobin.state === 'abandoned';
  return [
    isAbandoned ? 'Round robin, ended early' : `🏆 ${formatWinners({ ...scoreboard, people })}`,
    formatCourtAndTime(session),
    '',
    ...scoreboard.standings.map(
      (standing) =>
        `${standing.rank}. ${formatSide([standing.playerId], people)} ${formatRecord(standing)} (${formatSignedNumber(standing.pointDifference)})`,
    ),
    '',
    ...session.roundRobin.matches.filter(isScored).map((match) => formatMatch(match, people)),
  ];
}

function formatCasualLines({ session, people, sets }: HistoryEntry): string[] {
  const names = people.filter((person) => !person.isFormer).map((person) => person.name);
  return [
    names.length > 0 ? `Pickleball with ${formatList(names)}` : 'Pickleball',
    formatCourtAndTime(session),
    ...(sets ? [`My sets: ${formatRecord(sets)}`] : []),
  ];
}

export function formatSessionShareText(entry: HistoryEntry, directory: PeopleDirectory): string {
  const lines = hasRoundRobin(entry.session)
    ? formatRoundRobinLines(entry.session, directory)
    : formatCasualLines(entry);
  return [...lines, '', 'Logged with Dinkbook'].join('\n');
}
