import { MAX_SCORE } from '../limits';
import type { Match } from '../wire/records';

export const GAME_TARGETS = [11, 15, 21] as const;
export type GameTarget = (typeof GAME_TARGETS)[number];

export interface MatchScore {
  scoreA: number;
  scoreB: number;
}

export type ScoredMatch = Match & MatchScore;

const WINNING_MARGIN = 2;

export function isScored(match: Match): match is ScoredMatch {
  return match.scoreA !== null && match.scoreB !== null;
}

export function getWinningSide(match: ScoredMatch): 'sideA' | 'sideB' {
  return match.scoreA > match.scoreB ? 'sideA' : 'sideB';
}

export function getWinningScore(losingScore: number, gameTarget: GameTarget): number {
  return Math.max(gameTarget, losingScore + WINNING_MARGIN);
}

/** Returns the reason that the pair is not a valid result, or null when it is valid. */
export function getScoreError(scoreA: number | null, scoreB: number | null): string | null {
  if (scoreA === null || scoreB === null) return 'Enter a score for both sides.';
  if (!Number.isInteger(scoreA) || !Number.isInteger(scoreB)) return 'Scores are whole numbers.';
  if (Math.min(scoreA, scoreB) < 0) return 'A score can’t be below 0.';
  if (Math.max(scoreA, scoreB) > MAX_SCORE) return `A score can’t be above ${MAX_SCORE}.`;
  if (scoreA === scoreB) return 'Scores can’t be equal. One side has to win.';
  return null;
}
