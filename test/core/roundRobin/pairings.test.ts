import {
  createPairings,
  findByePlayerId,
  isCompleteSchedule,
  splitIntoRounds,
} from '@dinkbook/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createScoredRoundRobin } from './scoredRoundRobin';

const formatPairings = (playerIds: string[]) =>
  createPairings(playerIds).map(({ sideA, sideB }) => `${sideA.join('')} v ${sideB.join('')}`);

test('four players get three doubles matches', () => {
  expect(formatPairings([...'ABCD'])).toEqual(['AB v CD', 'AC v BD', 'AD v BC']);
});

test('three players get three singles matches', () => {
  expect(formatPairings([...'ABC'])).toEqual(['A v B', 'A v C', 'B v C']);
});

test('each of three players sits out once', () => {
  const playerIds = [...'ABC'];
  const byes = createPairings(playerIds).map((pairing) => findByePlayerId(playerIds, pairing));
  expect(byes).toEqual(['C', 'B', 'A']);
});

test.each(['', 'A', 'AB', 'ABCDE'])('the player list "%s" is rejected', (letters) => {
  expect(() => createPairings([...letters])).toThrow(RangeError);
});

test('each pair of four players partners exactly once in every round', () => {
  const property = fc.property(fc.integer({ min: 1, max: 10 }), (roundCount) => {
    const { players, roundRobin } = createScoredRoundRobin(Array(3 * roundCount).fill(null));
    const ids = players.map((player) => player.id).sort();
    const expectedPairs = ids.flatMap((id, index) =>
      ids.slice(index + 1).map((other) => [id, other]),
    );
    const pairsByRound = splitIntoRounds(roundRobin.matches).map((round) =>
      round.flatMap(({ sideA, sideB }) => [[...sideA].sort(), [...sideB].sort()]).sort(),
    );
    expect(pairsByRound).toEqual(Array(roundCount).fill(expectedPairs));
  });
  fc.assert(property, { seed: 1 });
});

test('a round that repeats a pairing is not a complete schedule', () => {
  const { players, roundRobin } = createScoredRoundRobin();
  const [first, second] = roundRobin.matches;
  const playerIds = players.map((player) => player.id);
  expect(isCompleteSchedule(playerIds, [first, second, { ...second, order: 3 }])).toBe(false);
});
