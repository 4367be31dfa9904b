import { MATCHES_PER_ROUND, MAX_DURATION_MIN, MAX_ROUNDS, MIN_DURATION_MIN } from '../limits';
import { HOUR_MS, MINUTE_MS, type ZonedTime } from '../time';
import type { Match, RoundRobin, RoundRobinSession, SessionFields } from '../wire/records';
import type { SessionPayload } from '../wire/sync';
import { createPairings, splitIntoRounds, type Pairing } from './pairings';
import { isScored, type MatchScore } from './scores';

export interface RoundRobinPayload extends SessionPayload {
  roundRobin: RoundRobin;
}

export interface RoundRobinSetup extends Pick<SessionFields, 'courtId' | 'courtText'> {
  creatorId: string;
  partnerIds: readonly string[];
  start: ZonedTime;
}

const LIVE_TIMEOUT_MS = 3 * HOUR_MS;

export function hasRoundRobin<Fields extends SessionFields>(
  session: Fields,
): session is Fields & { roundRobin: RoundRobin } {
  return session.roundRobin !== null;
}

function createMatches(pairings: readonly Pairing[], firstOrder: number, createId: () => string) {
  return pairings.map(({ sideA, sideB }, index): Match => ({
    id: createId(),
    order: firstOrder + index,
    sideA,
    sideB,
    scoreA: null,
    scoreB: null,
  }));
}

function updateRoundRobin(session: RoundRobinPayload, changes: Partial<RoundRobin>) {
  return { ...session, roundRobin: { ...session.roundRobin, ...changes } };
}

export function createRoundRobin(
  setup: RoundRobinSetup,
  createId: () => string,
): RoundRobinPayload {
  const players = [
    { userId: setup.creatorId, partnerId: null },
    ...setup.partnerIds.map((partnerId) => ({ userId: null, partnerId })),
  ].map((identity) => ({ id: createId(), ...identity, opponent: false }));
  const pairings = createPairings(players.map((player) => player.id));
  return {
    id: createId(),
    kind: 'round_robin',
    courtId: setup.courtId,
    courtText: setup.courtText,
    startedAt: new Date(setup.start.epochMs).toISOString(),
    utcOffsetMin: setup.start.utcOffsetMin,
    durationMin: MIN_DURATION_MIN,
    setsWon: null,
    setsLost: null,
    players,
    roundRobin: {
      id: createId(),
      state: 'in_progress',
      lastScoredAt: null,
      matches: createMatches(pairings, 1, createId),
    },
  };
}

export function canAddRound({ matches }: RoundRobin): boolean {
  return matches.length < MAX_ROUNDS * MATCHES_PER_ROUND;
}

export function addRound(session: RoundRobinPayload, createId: () => string): RoundRobinPayload {
  const { matches } = session.roundRobin;
  const firstRound = matches.slice(0, MATCHES_PER_ROUND);
  return updateRoundRobin(session, {
    matches: [...matches, ...createMatches(firstRound, matches.length + 1, createId)],
  });
}

/** Sets a score, or clears it when `score` is null, and leaves the duration unchanged. */
export function correctScore(
  session: RoundRobinPayload,
  matchId: string,
  score: MatchScore | null,
): RoundRobinPayload {
  const scoreFields = { scoreA: score?.scoreA ?? null, scoreB: score?.scoreB ?? null };
  return updateRoundRobin(session, {
    matches: session.roundRobin.matches.map((match) =>
      match.id === matchId ? { ...match, ...scoreFields } : match,
    ),
  });
}

/** Sets a score. The first score of a match in a running round robin also extends the duration. */
export function recordScore(
  session: RoundRobinPayload,
  matchId: string,
  score: MatchScore,
  nowMs: number,
): RoundRobinPayload {
  const { state, matches } = session.roundRobin;
  const scoredSession = correctScore(session, matchId, score);
  const wasScored = matches.some((match) => match.id === matchId && isScored(match));
  if (wasScored || state !== 'in_progress') return scoredSession;

  const elapsedMin = Math.round((nowMs - Date.parse(session.startedAt)) / MINUTE_MS);
  return {
    ...updateRoundRobin(scoredSession, { lastScoredAt: new Date(nowMs).toISOString() }),
    durationMin: Math.min(Math.max(elapsedMin, MIN_DURATION_MIN), MAX_DURATION_MIN),
  };
}

/** Restores one match's score, and the duration, to their values in `previous`. */
export function revertScore(
  session: RoundRobinPayload,
  matchId: string,
  previous: Pick<RoundRobinPayload, 'durationMin' | 'roundRobin'>,
): RoundRobinPayload {
  const { matches, lastScoredAt } = previous.roundRobin;
  const previousScore = matches.filter(isScored).find((match) => match.id === matchId) ?? null;
  return {
    ...updateRoundRobin(correctScore(session, matchId, previousScore), { lastScoredAt }),
    durationMin: previous.durationMin,
  };
}

/**
 * Drops the added rounds without a score, then marks the round robin finished, or abandoned when a
 * remaining match is unscored. Returns null when no match is scored: the session is discarded.
 */
export function endRoundRobin(session: RoundRobinPayload): RoundRobinPayload | null {
  const matches = splitIntoRounds(session.roundRobin.matches)
    .filter((round, roundIndex) => roundIndex === 0 || round.some(isScored))
    .flat()
    .map((match, index) => ({ ...match, order: index + 1 }));
  if (!matches.some(isScored)) return null;
  const state = matches.every(isScored) ? 'finished' : 'abandoned';
  return updateRoundRobin(session, { matches, state });
}

/** A round robin is live for the other players until three hours pass without a score. */
export function isLive({ roundRobin, startedAt }: RoundRobinSession, nowMs: number): boolean {
  const lastActivityMs = Date.parse(roundRobin.lastScoredAt ?? startedAt);
  return roundRobin.state === 'in_progress' && nowMs - lastActivityMs < LIVE_TIMEOUT_MS;
}
