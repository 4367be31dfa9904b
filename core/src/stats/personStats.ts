import { includesPerson } from './directory';
import { listPeople, type PersonTotals } from './people';
import { listPlayedCourts, type PlayedCourt } from './playedCourts';
import type { HistoryEntry, Outing, PlayHistory } from './types';

const RECENT_SET_COUNT = 5;

export interface RecentSet {
  matchId: string;
  ownScore: number;
  opposingScore: number;
}

export interface PersonStats extends PersonTotals {
  /** The 1-based position among the top partners of all time. */
  partnerRank: number;
  /** The last round robin matches against this person, newest first. */
  recentSets: RecentSet[];
  /** The court with the most sessions together; of equals, the most recent. */
  usualCourt: PlayedCourt | null;
  /** Newest first. */
  entries: HistoryEntry[];
}

function listRecentSets(outings: readonly Outing[], personKey: string): RecentSet[] {
  const recentSets: RecentSet[] = [];
  for (const outing of outings) {
    for (const { match, opponents, won } of [...outing.credits].reverse()) {
      if (!match || !includesPerson(opponents, personKey)) continue;
      const winningScore = Math.max(match.scoreA, match.scoreB);
      const losingScore = Math.min(match.scoreA, match.scoreB);
      recentSets.push({
        matchId: match.id,
        ownScore: won > 0 ? winningScore : losingScore,
        opposingScore: won > 0 ? losingScore : winningScore,
      });
      if (recentSets.length === RECENT_SET_COUNT) return recentSets;
    }
  }
  return recentSets;
}

function findUsualCourt(outings: readonly Outing[]): PlayedCourt | null {
  let usualCourt: PlayedCourt | null = null;
  for (const court of listPlayedCourts({ outings })) {
    if (court.sessionCount > (usualCourt?.sessionCount ?? 0)) usualCourt = court;
  }
  return usualCourt;
}

/** Returns the all-time figures, or null for a former person or one with no visible session. */
export function computePersonStats(history: PlayHistory, personKey: string): PersonStats | null {
  const people = listPeople(history);
  const personIndex = people.findIndex(({ person }) => person.key === personKey);
  const totals = people[personIndex];
  if (!totals) return null;
  const outings = history.outings.filter((outing) => includesPerson(outing.people, personKey));
  return {
    ...totals,
    partnerRank: personIndex + 1,
    recentSets: listRecentSets(outings, personKey),
    usualCourt: findUsualCourt(outings),
    entries: history.entries.filter((entry) => includesPerson(entry.people, personKey)),
  };
}
