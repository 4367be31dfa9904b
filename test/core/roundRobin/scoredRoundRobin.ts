import { randomUUID } from 'node:crypto';

import { addRound, correctScore, createRoundRobin } from '@dinkbook/core';

export const START_MS = Date.parse('2027-01-05T09:00:00Z');

/** Returns a round robin with as many rounds as `scores` needs. A null score stays unscored. */
export function createScoredRoundRobin(scores: ([number, number] | null)[] = [], playerCount = 4) {
  let session = createRoundRobin(
    {
      creatorId: randomUUID(),
      partnerIds: Array.from({ length: playerCount - 1 }, () => randomUUID()),
      courtId: null,
      courtText: 'Riverside Park',
      start: { epochMs: START_MS, utcOffsetMin: 0 },
    },
    randomUUID,
  );
  while (session.roundRobin.matches.length < scores.length) session = addRound(session, randomUUID);
  scores.forEach((score, index) => {
    const matchId = session.roundRobin.matches[index].id;
    session = correctScore(session, matchId, score && { scoreA: score[0], scoreB: score[1] });
  });
  return session;
}
