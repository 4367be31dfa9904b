import {
  computePersonStats,
  computeRangeStats,
  findRecordLeader,
  getWinPercentage,
  listPlayedCourts,
  rankOpponents,
  sortByRecord,
} from '@dinkbook/core';
import { describe, expect, test } from 'vitest';

import {
  buildHistory,
  buildSession,
  computeAllTimeStats,
  listNames,
  NOW,
  parseScores,
  parseZonedTime,
  buildDateOptions,
} from './fixtures';

function buildSingles(opponentName: string, sets: number[], date = '2027-06-10') {
  return buildSession('Alex', [{ name: opponentName, opponent: true }], {
    ...buildDateOptions(date),
    sets,
  });
}

const computeStats = (sessions, range, now = NOW) =>
  computeRangeStats(buildHistory('Alex', sessions), range, now);

describe('ranges', () => {
  describe.each(['America/Los_Angeles', 'Pacific/Auckland'])(
    'across a clock change in %s',
    (timeZone) => {
      test.each([
        { range: '30days', firstMinute: '2027-03-12T00:00', minuteBefore: '2027-03-11T23:59' },
        { range: '90days', firstMinute: '2027-01-11T00:00', minuteBefore: '2027-01-10T23:59' },
        { range: '1year', firstMinute: '2026-04-11T00:00', minuteBefore: '2026-04-10T23:59' },
      ])(
        '$range on 10 April 2027 starts at $firstMinute',
        ({ range, firstMinute, minuteBefore }) => {
          const sessions = [
            buildSession('Alex', ['Included'], { start: parseZonedTime(firstMinute, timeZone) }),
            buildSession('Alex', ['Excluded'], { start: parseZonedTime(minuteBefore, timeZone) }),
          ];
          const now = parseZonedTime('2027-04-10T23:30', timeZone);

          expect(listNames(computeStats(sessions, range, now).people)).toEqual(['Included']);
        },
      );
    },
  );

  test('a session counts when its court’s date is ahead of the viewer’s', () => {
    const start = parseZonedTime('2027-07-01T08:00', 'Pacific/Auckland');
    const now = parseZonedTime('2027-06-30T20:00', 'Pacific/Honolulu');

    expect(computeStats([buildSession('Alex', [], { start })], '30days', now)).toMatchObject({
      sessionCount: 1,
      trend: [{ monthIndex: 2027 * 12 + 6, sessionCount: 1 }],
    });
  });

  test('the trend runs from the first session to now, with no percentage in a month without sets', () => {
    const sessions = [
      buildSingles('B', [3, 1], '2027-03-05'),
      buildSession('Alex', [], buildDateOptions('2027-05-05')),
    ];
    const { trend } = computeStats(sessions, '1year');

    expect(trend.map((month) => month.sessionCount)).toEqual([1, 0, 1, 0]);
    expect(trend.map((month) => getWinPercentage(month.sets))).toEqual([75, null, null, null]);
  });

  test('the win percentage is compared with the period before', () => {
    const sessions = [buildSingles('B', [2, 3], '2027-05-01'), buildSingles('B', [4, 1])];

    expect(computeStats(sessions, '30days').winPercentageChange).toBe(40);
  });

  test('there is no comparison with a period of fewer than five sets', () => {
    const sessions = [buildSingles('B', [1, 3], '2027-05-01'), buildSingles('B', [4, 1])];

    expect(computeStats(sessions, '30days').winPercentageChange).toBeNull();
  });
});

describe('rankings', () => {
  test('top opponents go by sets played, then recency, then name', () => {
    const { people } = computeAllTimeStats('Alex', [
      buildSingles('Amy', [1, 1], '2027-06-01'),
      buildSingles('Zed', [2, 0]),
      buildSingles('Émile', [0, 2]),
      buildSingles('Most', [2, 1], '2027-01-01'),
      buildSession('Alex', ['Never opposed']),
    ]);

    expect(listNames(rankOpponents(people))).toEqual(['Most', 'Émile', 'Zed', 'Amy']);
  });

  test('a record of fewer than five sets sorts after the others, and no record last', () => {
    const { people } = computeAllTimeStats('Alex', [
      buildSession('Alex', ['No sets']),
      buildSingles('Four sets', [0, 4]),
      buildSingles('Easy', [5, 0]),
      buildSingles('Tough', [2, 3]),
    ]);

    expect(listNames(sortByRecord(people, 'against'))).toEqual([
      'Tough',
      'Easy',
      'Four sets',
      'No sets',
    ]);
  });

  test('“Toughest opponent” needs five sets', () => {
    const { people } = computeAllTimeStats('Alex', [buildSingles('B', [0, 4])]);

    expect(findRecordLeader(people, 'against')).toBeUndefined();
  });

  test('“Best together” is the teammate with the highest share of sets won', () => {
    const scores = Array(5).fill(parseScores('5-11 11-5 5-11')).flat();
    const { people } = computeAllTimeStats('Alex', [
      buildSession('Alex', ['B', 'C', 'D'], { scores }),
    ]);

    expect(findRecordLeader(people, 'together')).toMatchObject({
      person: { name: 'C' },
      together: { won: 5, lost: 0 },
    });
  });
});

describe('a person’s figures', () => {
  test('the last five sets come from round robins alone, newest first', () => {
    const history = buildHistory('Alex', [
      buildSession('Alex', ['B', 'C', 'D'], {
        ...buildDateOptions('2027-06-01'),
        scores: parseScores('11-0 11-1 2-11'),
      }),
      buildSession('Alex', ['B', 'C', 'D'], {
        ...buildDateOptions('2027-06-02'),
        scores: parseScores('11-3 11-4 5-11 11-6 7-11 11-8'),
      }),
      buildSingles('B', [3, 0]),
    ]);
    const { recentSets } = computePersonStats(history, 'Alex/B');

    expect(recentSets.map((set) => [set.ownScore, set.opposingScore])).toEqual(
      parseScores('11-8 7-11 5-11 11-4 2-11'),
    );
  });

  test('the usual court is the one with the most sessions together, however it was typed', () => {
    const history = buildHistory('Alex', [
      buildSession('Alex', ['B'], { ...buildDateOptions('2027-06-01'), court: 'riverside  park' }),
      buildSession('Alex', ['B'], { ...buildDateOptions('2027-06-02'), court: 'Riverside Park' }),
      buildSession('Alex', ['B'], { ...buildDateOptions('2027-06-03'), court: 'Eastside' }),
      buildSession('Alex', ['C'], { ...buildDateOptions('2027-06-04'), court: 'Eastside' }),
    ]);

    expect(computePersonStats(history, 'Alex/B').usualCourt).toMatchObject({
      name: 'Riverside Park',
      sessionCount: 2,
    });
  });
});

test('a typed court name keeps the id of the directory court of that name', () => {
  const history = buildHistory('Alex', [
    buildSession('Alex', [], {
      ...buildDateOptions('2027-06-01'),
      court: 'Eastside',
      courtId: 'court1',
    }),
    buildSession('Alex', [], { ...buildDateOptions('2027-06-02'), court: 'Riverside' }),
    buildSession('Alex', [], { ...buildDateOptions('2027-06-03'), court: 'eastside' }),
  ]);

  expect(listPlayedCourts(history)).toEqual([
    { key: 'eastside', courtId: 'court1', name: 'eastside', sessionCount: 2 },
    { key: 'riverside', courtId: null, name: 'Riverside', sessionCount: 1 },
  ]);
});
