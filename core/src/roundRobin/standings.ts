import type { Match } from '../wire/records';
import { isScored } from './scores';

export interface Standing {
  playerId: string;
  rank: number;
  won: number;
  lost: number;
  pointDifference: number;
  pointsFor: number;
}

type PlayerTotals = Omit<Standing, 'rank'>;

export type RankingCriterion = 'won' | 'pointDifference' | 'pointsFor';

const RANKING_CRITERIA: readonly RankingCriterion[] = ['won', 'pointDifference', 'pointsFor'];

function sumPlayerTotals(playerId: string, matches: readonly Match[]): PlayerTotals {
  const totals = { playerId, won: 0, lost: 0, pointDifference: 0, pointsFor: 0 };
  for (const match of matches.filter(isScored)) {
    const isOnSideA = match.sideA.includes(playerId);
    if (!isOnSideA && !match.sideB.includes(playerId)) continue;
    const ownScore = isOnSideA ? match.scoreA : match.scoreB;
    const opposingScore = isOnSideA ? match.scoreB : match.scoreA;
    totals[ownScore > opposingScore ? 'won' : 'lost'] += 1;
    totals.pointDifference += ownScore - opposingScore;
    totals.pointsFor += ownScore;
  }
  return totals;
}

function compareTotals(left: PlayerTotals, right: PlayerTotals): number {
  const criterion = RANKING_CRITERIA.find((name) => left[name] !== right[name]);
  return criterion ? right[criterion] - left[criterion] : 0;
}

/** Returns the players best first. Players with equal totals share a rank; the next is skipped. */
export function computeStandings(
  playerIds: readonly string[],
  matches: readonly Match[],
): Standing[] {
  const sortedTotals = playerIds.map((id) => sumPlayerTotals(id, matches)).sort(compareTotals);
  return sortedTotals.map((totals) => ({
    ...totals,
    rank: sortedTotals.findIndex((other) => compareTotals(other, totals) === 0) + 1,
  }));
}

export interface FirstPlaceDecision {
  /** The criterion that leaves a single leader, or null when first place is shared. */
  criterion: RankingCriterion | null;
  /** The players who were level before `criterion` was applied, best first. */
  contenders: Standing[];
}

export function getFirstPlaceDecision(standings: readonly Standing[]): FirstPlaceDecision {
  let contenders = [...standings];
  for (const criterion of RANKING_CRITERIA) {
    const bestValue = Math.max(...contenders.map((standing) => standing[criterion]));
    const leaders = contenders.filter((standing) => standing[criterion] === bestValue);
    if (leaders.length === 1) return { criterion, contenders };
    contenders = leaders;
  }
  return { criterion: null, contenders };
}
