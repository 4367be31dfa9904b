import {
  canAddRound,
  computeStandings,
  DAY_MS,
  endRoundRobin,
  HOUR_MS,
  isLive,
  MINUTE_MS,
  parseSessionPayload,
  recordScore,
  revertScore,
} from '@dinkbook/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createScoredRoundRobin, START_MS } from './scoredRoundRobin';

const FULL_ROUND = Array(3).fill([11, 7]);
const EMPTY_ROUND = Array(3).fill(null);

function scoreAtMinute(session, matchIndex: number, minute: number, [scoreA, scoreB] = [11, 5]) {
  const matchId = session.roundRobin.matches[matchIndex].id;
  return recordScore(session, matchId, { scoreA, scoreB }, START_MS + minute * MINUTE_MS);
}

test('worked case 6: finishing the next day keeps the first day and 50 minutes', () => {
  const session = scoreAtMinute(
    createScoredRoundRobin([
      [11, 7],
      [11, 9],
    ]),
    2,
    50,
  );
  expect(parseSessionPayload(endRoundRobin(session), START_MS + DAY_MS)).toMatchObject({
    startedAt: '2027-01-05T09:00:00.000Z',
    durationMin: 50,
    roundRobin: { state: 'finished' },
  });
});

test('a correction does not move the duration', () => {
  const session = scoreAtMinute(createScoredRoundRobin(), 0, 20);
  expect(scoreAtMinute(session, 0, 45, [11, 6]).durationMin).toBe(20);
});

test.each([
  [1, 5],
  [2000, 600],
])('a score at minute %d gives a duration of %d', (minute, expectedDurationMin) => {
  expect(scoreAtMinute(createScoredRoundRobin(), 0, minute).durationMin).toBe(expectedDurationMin);
});

test.each([
  ['a first score', 1],
  ['a correction', 0],
])('reverting %s restores the earlier session', (_description, matchIndex) => {
  const previous = scoreAtMinute(createScoredRoundRobin(), 0, 20);
  const changed = scoreAtMinute(previous, matchIndex, 40, [3, 11]);
  const matchId = previous.roundRobin.matches[matchIndex].id;
  expect(revertScore(changed, matchId, previous)).toEqual(previous);
});

test('ending with an unscored match abandons and keeps the scores', () => {
  const { roundRobin } = endRoundRobin(createScoredRoundRobin([[11, 7]]));
  expect(roundRobin.state).toBe('abandoned');
  expect(roundRobin.matches.map((match) => match.scoreA)).toEqual([11, null, null]);
});

test('ending with no score discards the session', () => {
  expect(endRoundRobin(createScoredRoundRobin())).toBeNull();
});

test('ending keeps an unscored first round, so the round robin is abandoned', () => {
  const { roundRobin } = endRoundRobin(createScoredRoundRobin([...EMPTY_ROUND, ...FULL_ROUND]));
  expect(roundRobin.state).toBe('abandoned');
});

test('ending drops every added round without a score and renumbers the rest', () => {
  const session = createScoredRoundRobin([
    ...FULL_ROUND,
    ...EMPTY_ROUND,
    ...FULL_ROUND,
    ...EMPTY_ROUND,
  ]);
  const { roundRobin } = endRoundRobin(session);
  expect(roundRobin.state).toBe('finished');
  expect(roundRobin.matches.map((match) => match.order)).toEqual([1, 2, 3, 4, 5, 6]);
});

test.each([
  [9, true],
  [10, false],
])('with %d rounds, adding another is %s', (roundCount, expected) => {
  const { roundRobin } = createScoredRoundRobin(Array(3 * roundCount).fill(null));
  expect(canAddRound(roundRobin)).toBe(expected);
});

test('a round robin stops being live three hours after its last score', () => {
  const session = scoreAtMinute(createScoredRoundRobin(), 0, 60);
  expect(isLive(session, START_MS + 4 * HOUR_MS - 1)).toBe(true);
  expect(isLive(session, START_MS + 4 * HOUR_MS)).toBe(false);
});

test('the scoring order never changes the standings', () => {
  const matchIndexes = [0, 1, 2, 3, 4, 5];
  const session = createScoredRoundRobin([...EMPTY_ROUND, ...EMPTY_ROUND]);
  const playerIds = session.players.map((player) => player.id);
  const scoreArbitrary = fc.uniqueArray(fc.nat(21), { minLength: 2, maxLength: 2 });

  function scoreInOrder(order: number[], scores) {
    const scored = order.reduce(
      (current, index) => scoreAtMinute(current, index, 30, scores[index]),
      session,
    );
    return computeStandings(playerIds, scored.roundRobin.matches);
  }

  const property = fc.property(
    fc.array(scoreArbitrary, { minLength: 6, maxLength: 6 }),
    fc.shuffledSubarray(matchIndexes, { minLength: 6 }),
    (scores, order) => {
      expect(scoreInOrder(order, scores)).toEqual(scoreInOrder(matchIndexes, scores));
    },
  );
  fc.assert(property, { seed: 1 });
});
