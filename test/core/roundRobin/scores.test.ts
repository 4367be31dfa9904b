import { getScoreError, getWinningScore } from '@dinkbook/core';
import { expect, test } from 'vitest';

test.each([
  [0, 11, null],
  [11, 11, 'Scores can’t be equal. One side has to win.'],
  [100, 3, 'A score can’t be above 99.'],
  [-1, 11, 'A score can’t be below 0.'],
  [7.5, 11, 'Scores are whole numbers.'],
])('worked case 4: %d–%d gives the error %s', (scoreA, scoreB, expectedError) => {
  expect(getScoreError(scoreA, scoreB)).toBe(expectedError);
});

test('a single score is incomplete', () => {
  expect(getScoreError(11, null)).toBe('Enter a score for both sides.');
});

test.each([
  [0, 11, 11],
  [9, 11, 11],
  [10, 11, 12],
  [14, 11, 16],
  [13, 15, 15],
  [14, 15, 16],
  [20, 21, 22],
])('a losing score of %d in a game to %d means %d for the winner', (losing, target, expected) => {
  expect(getWinningScore(losing, target)).toBe(expected);
});
