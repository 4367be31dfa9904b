import {
  createScoreboard,
  explainFirstPlace,
  formatWinners,
} from '@dinkbook/mobile/src/format/roundRobin';
import { expect, test } from 'vitest';

import { createScoredRoundRobin } from '../core/roundRobin/scoredRoundRobin';

const NAMES = ['Alex', 'Dana', 'Marco', 'Priya'];

function createNamedScoreboard(scoreText: string, playerCount = 4) {
  const scores = scoreText.split(' ').map((score) => score.split('-').map(Number));
  const session = createScoredRoundRobin(scores, playerCount);
  return createScoreboard(session, {
    resolvePlayer(_session, player) {
      const index = session.players.indexOf(player);
      return { name: NAMES[index], isViewer: index === 0 };
    },
  });
}

test.each([
  ['11-7 11-9 11-6', 4, 'You won the most matches.'],
  ['11-7 11-9 6-11', 4, 'Dana, Marco and you each won 2, so point difference decides.'],
  [
    '11-9 13-15 12-10',
    3,
    'Marco, Dana and you are level on wins and difference, so points scored decide.',
  ],
  [
    '9-11 9-11 9-11',
    4,
    'Dana, Marco and Priya share first place, level on wins, difference and points.',
  ],
])('first place after %s among %d players is explained', (scoreText, playerCount, expected) => {
  expect(explainFirstPlace(createNamedScoreboard(scoreText, playerCount))).toBe(expected);
});

test.each([
  ['11-7 11-9 11-6', 'You win'],
  ['11-7 11-9 6-11', 'Dana wins'],
  ['9-11 9-11 9-11', 'Dana, Marco and Priya tie'],
])('the headline after %s is "%s"', (scoreText, expected) => {
  expect(formatWinners(createNamedScoreboard(scoreText))).toBe(expected);
});
