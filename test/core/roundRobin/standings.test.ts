import { computeStandings, createPairings } from '@dinkbook/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const getSideKey = (side: string[]) => [...side].sort().join('');

/** `pointsBySide` maps "AB v CD" to the points of AB, so it is independent of the picking order. */
function playRound(playerIds: string[], pointsBySide: Record<string, number>) {
  return createPairings(playerIds).map(({ sideA, sideB }) => ({
    sideA,
    sideB,
    scoreA: pointsBySide[`${getSideKey(sideA)} v ${getSideKey(sideB)}`] ?? null,
    scoreB: pointsBySide[`${getSideKey(sideB)} v ${getSideKey(sideA)}`] ?? null,
  }));
}

function indexPoints(playerIds: string[], scores: ([number, number] | null)[]) {
  return Object.fromEntries(
    createPairings([...playerIds].sort()).flatMap(({ sideA, sideB }, index) => [
      [`${getSideKey(sideA)} v ${getSideKey(sideB)}`, scores[index]?.[0]],
      [`${getSideKey(sideB)} v ${getSideKey(sideA)}`, scores[index]?.[1]],
    ]),
  );
}

/** `scores` follow the schedule of the players in alphabetical order. */
function listRows(pickingOrder: string, scores: [number, number][]) {
  const playerIds = [...pickingOrder];
  return computeStandings(playerIds, playRound(playerIds, indexPoints(playerIds, scores))).map(
    (row) => [row.rank, row.playerId, row.won, row.lost, row.pointDifference, row.pointsFor],
  );
}

test('worked case 1: point difference orders three players with two wins', () => {
  expect(
    listRows('ABCD', [
      [11, 7],
      [11, 9],
      [6, 11],
    ]),
  ).toEqual([
    [1, 'B', 2, 1, 7, 31],
    [2, 'C', 2, 1, 3, 29],
    [3, 'A', 2, 1, 1, 28],
    [4, 'D', 0, 3, -11, 22],
  ]);
});

test('worked case 2: equal players share a rank and the next ranks are skipped', () => {
  const rows = listRows('ABCD', Array(3).fill([9, 11]));
  expect(rows.map(([rank, playerId]) => `${rank}${playerId}`)).toEqual(['1B', '1C', '1D', '4A']);
});

test.each(['ABC', 'ACB', 'BAC', 'BCA', 'CAB', 'CBA'])(
  'worked case 3: a singles cycle picked as %s ranks A, C, B',
  (pickingOrder) => {
    expect(
      listRows(pickingOrder, [
        [11, 5],
        [9, 11],
        [11, 8],
      ]),
    ).toEqual([
      [1, 'A', 1, 1, 4, 20],
      [2, 'C', 1, 1, -1, 19],
      [3, 'B', 1, 1, -3, 16],
    ]);
  },
);

test('points for break a tie on wins and point difference', () => {
  const rows = listRows('ABC', [
    [11, 9],
    [13, 15],
    [12, 10],
  ]);
  expect(rows.map(([, playerId]) => playerId)).toEqual(['C', 'A', 'B']);
});

const scoreArbitrary = fc.option(fc.uniqueArray(fc.nat(99), { minLength: 2, maxLength: 2 }));
const roundsArbitrary = fc.array(fc.tuple(scoreArbitrary, scoreArbitrary, scoreArbitrary), {
  minLength: 1,
  maxLength: 10,
});
const pickingOrderArbitrary = fc.shuffledSubarray([...'ABCD'], { minLength: 3 });

const playRounds = (playerIds: string[], rounds) =>
  rounds.flatMap((scores) => playRound(playerIds, indexPoints(playerIds, scores)));

const getRanks = (playerIds: string[], matches) =>
  Object.fromEntries(computeStandings(playerIds, matches).map((row) => [row.playerId, row.rank]));

test('point differences sum to zero', () => {
  const property = fc.property(pickingOrderArbitrary, roundsArbitrary, (playerIds, rounds) => {
    const standings = computeStandings(playerIds, playRounds(playerIds, rounds));
    expect(standings.reduce((sum, row) => sum + row.pointDifference, 0)).toBe(0);
  });
  fc.assert(property, { seed: 1 });
});

test('the picking order never changes a rank', () => {
  const property = fc.property(pickingOrderArbitrary, roundsArbitrary, (playerIds, rounds) => {
    const sortedIds = [...playerIds].sort();
    expect(getRanks(playerIds, playRounds(playerIds, rounds))).toEqual(
      getRanks(sortedIds, playRounds(sortedIds, rounds)),
    );
  });
  fc.assert(property, { seed: 1 });
});
