import { isScored } from '../roundRobin/scores';
import { findParticipant, findSide } from './credits';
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

/** Lists the entry's matches between the viewer and the person, last played first. */
function listOpposedSets(entry: HistoryEntry, personKey: string): RecentSet[] {
  const { session, participants, viewerPlayerId } = entry;
  const opponent = findParticipant(participants, personKey);
  if (!session.roundRobin || !opponent || !viewerPlayerId) return [];
  const opposedSets: RecentSet[] = [];
  for (const match of session.roundRobin.matches.filter(isScored).reverse()) {
    const viewerSide = findSide(match, viewerPlayerId);
    const opponentSide = findSide(match, opponent.player.id);
    if (!viewerSide || !opponentSide || viewerSide === opponentSide) continue;
    opposedSets.push({
      matchId: match.id,
      ownScore: viewerSide === match.sideA ? match.scoreA : match.scoreB,
      opposingScore: viewerSide === match.sideA ? match.scoreB : match.scoreA,
    });
  }
  return opposedSets;
}

function listRecentSets(outings: readonly Outing[], personKey: string): RecentSet[] {
  const recentSets: RecentSet[] = [];
  for (const { creditedEntries } of outings) {
    if (recentSets.length >= RECENT_SET_COUNT) break;
    for (const entry of creditedEntries) recentSets.push(...listOpposedSets(entry, personKey));
  }
  return recentSets.slice(0, RECENT_SET_COUNT);
}

function findUsualCourt(outings: readonly Outing[]): PlayedCourt | null {
  let usualCourt: PlayedCourt | null = null;
  for (const court of listPlayedCourts({ outings })) {
    if (court.sessionCount > (usualCourt?.sessionCount ?? 0)) usualCourt = court;
  }
  return usualCourt;
}

/** Returns the all-time figures, or null for a former person or one with no visible session. */
export function computePersonStats(
  history: PlayHistory,
  personKey: string,
  people: readonly PersonTotals[] = listPeople(history),
): PersonStats | null {
  const personIndex = people.findIndex(({ person }) => person.key === personKey);
  const totals = people[personIndex];
  if (!totals) return null;
  const outings = history.outings.filter((outing) =>
    findParticipant(outing.participants, personKey),
  );
  return {
    ...totals,
    partnerRank: personIndex + 1,
    recentSets: listRecentSets(outings, personKey),
    usualCourt: findUsualCourt(outings),
    entries: history.entries.filter((entry) => includesPerson(entry.people, personKey)),
  };
}
