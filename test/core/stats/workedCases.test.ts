import {
  computeRangeStats,
  getMonthTotals,
  listHistoryMonths,
  toWallClockMs,
} from '@dinkbook/core';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import {
  buildHistory,
  buildLinkedPlayer,
  buildOpponent,
  buildSession,
  listSessionCounts,
  parseScores,
  parseZonedTime,
} from './fixtures';

const JANUARY_2027 = 2027 * 12;

// The first four dates are days on which that zone changes its clocks.
const COURTS = [
  { timeZone: 'America/Los_Angeles', date: '2027-03-14', previousDate: '2027-03-13' },
  { timeZone: 'America/Los_Angeles', date: '2026-11-01', previousDate: '2026-10-31' },
  { timeZone: 'Europe/Berlin', date: '2027-03-28', previousDate: '2027-03-27' },
  { timeZone: 'Pacific/Auckland', date: '2027-04-04', previousDate: '2027-04-03' },
  { timeZone: 'Pacific/Honolulu', date: '2027-01-01', previousDate: '2026-12-31' },
  { timeZone: 'Asia/Kolkata', date: '2027-03-01', previousDate: '2027-02-28' },
];

afterEach(() => vi.unstubAllEnvs());

describe.each(COURTS)('in $timeZone on $date', ({ timeZone, date, previousDate }) => {
  const parseClockTime = (clockTime: string) => parseZonedTime(`${date}T${clockTime}`, timeZone);
  const computeStats = (viewer: string, sessions) =>
    computeRangeStats(buildHistory(viewer, sessions), '30days', parseClockTime('23:30'));

  beforeEach(() => vi.stubEnv('TZ', timeZone));

  test('worked case 15: a marked opponent gets the sets mirrored, and another player none', () => {
    const start = parseClockTime('09:00');
    const sessions = [
      buildSession('Alex', [buildOpponent('Blair'), buildLinkedPlayer('Casey')], {
        start,
        sets: [3, 2],
      }),
    ];

    expect(computeStats('Alex', sessions).sets).toEqual({ won: 3, lost: 2 });
    expect(computeStats('Blair', sessions).sets).toEqual({ won: 2, lost: 3 });
    expect(computeStats('Casey', sessions)).toMatchObject({ sessionCount: 1, sets: null });
  });

  test.each(['Alex', 'Blair'])('worked case 16: %s has one session of 90 minutes', (viewer) => {
    const sessions = [
      buildSession('Alex', [buildLinkedPlayer('Blair')], {
        start: parseClockTime('09:00'),
        durationMin: 90,
      }),
      buildSession('Blair', [buildLinkedPlayer('Alex')], { start: parseClockTime('09:10') }),
    ];

    expect(computeStats(viewer, sessions)).toMatchObject({ sessionCount: 1, durationMin: 90 });
  });

  test('worked case 16: sets typed for a round robin that a partner scored count once', () => {
    const sessions = [
      buildSession('Alex', [buildLinkedPlayer('Blair'), 'Casey', 'Drew'], {
        start: parseClockTime('09:00'),
        durationMin: 90,
        scores: parseScores('11-7 11-9 6-11'),
      }),
      buildSession('Blair', [buildLinkedPlayer('Alex')], {
        start: parseClockTime('09:10'),
        sets: [2, 1],
      }),
    ];

    expect(computeStats('Blair', sessions).sets).toEqual({ won: 2, lost: 1 });
  });

  test('worked case 17: 31 January 18:30 in Los Angeles keeps its time and month', () => {
    const start = parseZonedTime('2027-01-31T18:30', 'America/Los_Angeles');
    const history = buildHistory('Alex', [buildSession('Alex', [], { start, sets: [2, 1] })]);
    const { trend } = computeRangeStats(
      history,
      '30days',
      parseZonedTime('2027-02-02T08:00', timeZone),
    );

    expect(toWallClockMs(history.entries[0].start)).toBe(Date.parse('2027-01-31T18:30Z'));
    expect(listHistoryMonths(history)).toMatchObject([{ monthIndex: JANUARY_2027 }]);
    expect(getMonthTotals(history, JANUARY_2027).sessionCount).toBe(1);
    expect(trend).toEqual([
      { monthIndex: JANUARY_2027, sessionCount: 1, sets: { won: 2, lost: 1 } },
      { monthIndex: JANUARY_2027 + 1, sessionCount: 0, sets: null },
    ]);
  });

  test('worked case 18: two players who each log a session see one row for the other', () => {
    const sessions = [
      buildSession('Alex', [buildLinkedPlayer('Blair')], {
        start: parseZonedTime(`${previousDate}T09:00`, timeZone),
      }),
      buildSession('Blair', [buildLinkedPlayer('Alex')], { start: parseClockTime('09:00') }),
    ];

    expect(listSessionCounts(buildHistory('Alex', sessions))).toEqual([['Blair', 2]]);
    expect(listSessionCounts(buildHistory('Blair', sessions))).toEqual([['Alex', 2]]);
  });
});

describe('during a clock change', () => {
  function countOutings(firstStart, secondStart): number {
    return buildHistory('Alex', [
      buildSession('Alex', [buildLinkedPlayer('Blair')], { start: firstStart }),
      buildSession('Blair', [buildLinkedPlayer('Alex')], { start: secondStart }),
    ]).outings.length;
  }

  test('worked case 16: 01:50 and 03:00 are ten minutes apart when the clocks go forward', () => {
    const beforeChange = parseZonedTime('2027-03-14T01:50', 'America/Los_Angeles');
    const afterChange = parseZonedTime('2027-03-14T03:00', 'America/Los_Angeles');

    expect(countOutings(beforeChange, afterChange)).toBe(1);
  });

  test('worked case 16: the repeated 02:00 holds two sessions when the clocks go back', () => {
    const beforeChange = { epochMs: Date.parse('2026-10-25T02:00+02:00'), utcOffsetMin: 120 };
    const afterChange = { epochMs: Date.parse('2026-10-25T02:00+01:00'), utcOffsetMin: 60 };

    expect(countOutings(beforeChange, afterChange)).toBe(2);
  });
});
