export type MatchSide = 'sideA' | 'sideB';

export const MATCH_SIDES: readonly MatchSide[] = ['sideA', 'sideB'];

export const SCORE_FIELDS = { sideA: 'scoreA', sideB: 'scoreB' } as const;

export interface MatchSelection {
  matchId: string;
  winningSide: MatchSide;
}
