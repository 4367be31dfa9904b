import { MAX_FUTURE_START_MIN } from '../limits';
import { isCompleteSchedule } from '../roundRobin/pairings';
import { getScoreError, isScored } from '../roundRobin/scores';
import { parseInput } from '../schemas/parseInput';
import { sessionPayloadSchema } from '../schemas/payloads';
import { MINUTE_MS } from '../time';
import type { RoundRobin } from '../wire/records';
import type { SessionPayload } from '../wire/sync';
import { createInvalidInputError } from './RefusalError';
import { hasDuplicates } from './sessionRules';

const EARLIEST_START_YEAR = 1970;

export function getStartTimeError(startEpochMs: number, nowMs: number): string | null {
  if (startEpochMs > nowMs + MAX_FUTURE_START_MIN * MINUTE_MS) {
    return 'The start can’t be more than 1 hour from now.';
  }
  if (startEpochMs < Date.UTC(EARLIEST_START_YEAR, 0)) {
    return `The start can’t be before ${EARLIEST_START_YEAR}.`;
  }
  return null;
}

function assertValidPlayers({ players }: SessionPayload): void {
  if (players.length === 0) {
    throw createInvalidInputError('players must include the creator', 'players');
  }
  if (
    hasDuplicates(players.map((player) => player.id)) ||
    hasDuplicates(players.map((player) => player.partnerId))
  ) {
    throw createInvalidInputError('A player can be in a session only once.', 'players');
  }
}

function assertValidScores({ matches, state }: RoundRobin): void {
  for (const match of matches) {
    if (match.scoreA === null && match.scoreB === null) continue;
    const scoreError = getScoreError(match.scoreA, match.scoreB);
    if (scoreError) throw createInvalidInputError(scoreError, 'roundRobin.matches');
  }
  if (state === 'finished' && !matches.every(isScored)) {
    throw createInvalidInputError('Score every match before you finish.', 'roundRobin.state');
  }
}

function normalizeRoundRobinSession(session: SessionPayload, roundRobin: RoundRobin) {
  const matches = [...roundRobin.matches].sort((left, right) => left.order - right.order);
  const playerIds = session.players.map((player) => player.id);
  if (hasDuplicates(matches.map((match) => match.id)) || !isCompleteSchedule(playerIds, matches)) {
    throw createInvalidInputError(
      'A round robin needs 3 or 4 players, and each pairing once in every round.',
      'roundRobin.matches',
    );
  }
  if (session.setsWon !== null || session.setsLost !== null) {
    throw createInvalidInputError('setsWon and setsLost must be null in a round robin', 'setsWon');
  }
  assertValidScores(roundRobin);
  return { ...session, roundRobin: { ...roundRobin, matches } };
}

function normalizeCasualSession(session: SessionPayload): SessionPayload {
  if (session.setsWon === null && session.setsLost === null) return session;
  return { ...session, setsWon: session.setsWon ?? 0, setsLost: session.setsLost ?? 0 };
}

/** Applies every session rule that needs no stored record. Throws a RefusalError. */
export function parseSessionPayload(input: unknown, nowMs: number): SessionPayload {
  const session: SessionPayload = parseInput(sessionPayloadSchema, input);
  const startTimeError = getStartTimeError(Date.parse(session.startedAt), nowMs);
  if (startTimeError) throw createInvalidInputError(startTimeError, 'startedAt');
  if ((session.kind === 'round_robin') !== (session.roundRobin !== null)) {
    throw createInvalidInputError(
      'roundRobin must be set when kind is "round_robin", and null otherwise',
      'roundRobin',
    );
  }
  assertValidPlayers(session);
  return session.roundRobin
    ? normalizeRoundRobinSession(session, session.roundRobin)
    : normalizeCasualSession(session);
}
