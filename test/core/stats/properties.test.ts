import {
  buildPlayHistory,
  computePersonStats,
  computeRangeStats,
  findRecordLeader,
  getMonthTotals,
  listHistoryMonths,
  listPlayedCourts,
  rankOpponents,
} from '@dinkbook/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { arbitraryInput, arbitraryNow, arbitrarySession } from './arbitraryHistory';
import * as reference from './referenceStats';

const RUN_OPTIONS = { seed: 20270108, numRuns: 200 };
const DAY_COUNT_BY_RANGE = { '30days': 30, '90days': 90, '1year': 365, all: null };

const countSets = ({ won, lost }) => won + lost;
const sortDescending = (values: number[]) => [...values].sort((left, right) => right - left);

function formatMonth(monthIndex: number): string {
  return `${Math.floor(monthIndex / 12)}-${String((monthIndex % 12) + 1).padStart(2, '0')}`;
}

function countMonth(outings, monthIndex: number) {
  return reference.countTotals(
    outings.filter(({ date }) => date.startsWith(formatMonth(monthIndex))),
  );
}

function toComparableTotals({
  sessionCount,
  durationMin,
  firstPlayed,
  lastPlayed,
  together,
  against,
}) {
  return {
    sessionCount,
    durationMin,
    firstPlayedMs: firstPlayed.epochMs,
    lastPlayedMs: lastPlayed.epochMs,
    together,
    against,
  };
}

function checkHistories(assertProperty: (history, outings) => void): void {
  const property = fc.property(arbitraryInput, (input) => {
    assertProperty(buildPlayHistory(input), reference.listOutings(input));
  });
  fc.assert(property, RUN_OPTIONS);
}

function checkRanges(assertProperty: (stats, outings, previousOutings) => void): void {
  const property = fc.property(arbitraryInput, arbitraryNow, (input, now) => {
    const history = buildPlayHistory(input);
    const outings = reference.listOutings(input);
    for (const [range, dayCount] of Object.entries(DAY_COUNT_BY_RANGE)) {
      const firstDate = reference.getFirstDate(now, dayCount);
      const previousFirstDate = reference.getFirstDate(now, dayCount && dayCount * 2);
      assertProperty(
        computeRangeStats(history, range, now),
        outings.filter(({ date }) => date >= firstDate),
        outings.filter(({ date }) => date >= previousFirstDate && date < firstDate),
      );
    }
  });
  fc.assert(property, RUN_OPTIONS);
}

test.each([
  ['hidden entries', (history) => history.hiddenEntries.length > 0],
  [
    'abandoned round robins',
    ({ entries }) => entries.some(({ session }) => session.roundRobin?.state === 'abandoned'),
  ],
  ['outings of three entries', ({ outings }) => outings.some(({ entries }) => entries.length > 2)],
  [
    'outings of several round robins',
    ({ outings }) => outings.some(({ creditedEntries }) => creditedEntries.length > 1),
  ],
  [
    'merged people',
    ({ entries }) =>
      entries
        .flatMap((entry) => entry.participants)
        .some(
          ({ person, player }) =>
            !player.userId && person.ownPartnerId && person.key !== player.partnerId,
        ),
  ],
])('a tenth or more of the random histories have %s', (_name, hasCase) => {
  const histories = fc.sample(arbitraryInput, RUN_OPTIONS).map((input) => buildPlayHistory(input));

  expect(histories.filter(hasCase).length).toBeGreaterThanOrEqual(RUN_OPTIONS.numRuns / 10);
});

test('the entries equal the reference, newest first', () => {
  checkHistories(({ input, entries }, outings) => {
    const expected = reference.listVisibleSessions(input).map((session) => ({
      id: session.id,
      sets: reference.countEntrySets(input, session),
      isCountedOnce: outings.find(({ sessions }) => sessions.includes(session)).sessions.length > 1,
    }));

    expect(
      entries.map(({ session, sets, isCountedOnce }) => ({ id: session.id, sets, isCountedOnce })),
    ).toEqual(expected.reverse());
  });
});

test('each range’s totals equal the reference', () => {
  checkRanges(({ sessionCount, sets, durationMin }, outings) => {
    expect({ sessionCount, sets }).toEqual(reference.countTotals(outings));
    expect(durationMin).toBe(reference.sumDurations(outings));
  });
});

test('each range’s change in win percentage equals the reference', () => {
  checkRanges((stats, outings, previousOutings) => {
    const [current, previous] = [outings, previousOutings]
      .map((period) => reference.countTotals(period).sets)
      .map((sets) =>
        sets && countSets(sets) >= 5 ? Math.round((sets.won * 100) / countSets(sets)) : null,
      );

    expect(stats.winPercentageChange).toBe(
      current === null || previous === null ? null : current - previous,
    );
  });
});

test('each range’s trend holds every session in consecutive months', () => {
  checkRanges(({ trend }, outings) => {
    const monthIndexes = trend.map((_month, index) => trend[0].monthIndex + index);

    expect(trend).toEqual(
      monthIndexes.map((monthIndex) => ({ monthIndex, ...countMonth(outings, monthIndex) })),
    );
    expect(trend.reduce((sum, month) => sum + month.sessionCount, 0)).toBe(outings.length);
  });
});

test('each range’s people equal the reference, one row each', () => {
  checkRanges(({ people }, outings) => {
    const rows = people.map((totals) => [totals.person.key, toComparableTotals(totals)]);

    expect(rows.sort()).toEqual(Object.entries(reference.countPeople(outings)).sort());
  });
});

test('top partners and top opponents are in the order of the reference counts', () => {
  checkRanges(({ people }, outings) => {
    const expected = Object.values(reference.countPeople(outings));
    const listSessionCounts = (rows) => rows.map((row) => row.sessionCount);
    const listSetCounts = (rows) => rows.map((row) => countSets(row.against));

    expect(listSessionCounts(people)).toEqual(sortDescending(listSessionCounts(expected)));
    expect(listSetCounts(rankOpponents(people))).toEqual(
      sortDescending(listSetCounts(expected)).filter(Boolean),
    );
  });
});

test.each([
  { kind: 'together', result: 'won' },
  { kind: 'against', result: 'lost' },
])(
  'the leader of the record $kind has the highest share $result over five sets or more',
  ({ kind, result }) => {
    checkRanges(({ people }, outings) => {
      const getShare = (totals) => totals[kind][result] / countSets(totals[kind]);
      const candidates = Object.values(reference.countPeople(outings)).filter(
        (totals) => countSets(totals[kind]) >= 5,
      );
      const leader = findRecordLeader(people, kind);

      expect(leader && getShare(leader)).toBe(sortDescending(candidates.map(getShare))[0]);
    });
  },
);

test('the month totals of Home and History equal the reference', () => {
  checkHistories((history, outings) => {
    for (const { monthIndex, sessionCount, sets } of listHistoryMonths(history)) {
      expect({ sessionCount, sets }).toEqual(countMonth(outings, monthIndex));
      expect(getMonthTotals(history, monthIndex)).toEqual({ sessionCount, sets });
    }
  });
});

test('each person’s figures equal the reference', () => {
  checkHistories((history, outings) => {
    for (const [personKey, expected] of Object.entries(reference.countPeople(outings))) {
      const stats = computePersonStats(history, personKey);
      const shared = outings.filter(({ personKeys }) => personKeys.includes(personKey));
      const matchSets = shared
        .flatMap(({ sets }) => sets)
        .filter((set) => set.score && set.opponents.includes(personKey));

      expect(toComparableTotals(stats)).toEqual(expected);
      expect(stats.recentSets.map((set) => [set.ownScore, set.opposingScore])).toEqual(
        matchSets
          .slice(-5)
          .map((set) => set.score)
          .reverse(),
      );
      expect(stats.usualCourt?.sessionCount).toBe(
        sortDescending(Object.values(reference.countCourts(shared)))[0],
      );
    }
  });
});

test('History’s partner filter agrees with the Person screen and the reference', () => {
  checkHistories((history, outings) => {
    for (const [personKey, expected] of Object.entries(reference.countPeople(outings))) {
      const months = listHistoryMonths(history, { personKey });
      const listIds = (entries) => entries.map((entry) => entry.session.id).sort();
      const expectedIds = reference
        .listVisibleSessions(history.input)
        .filter((session) => reference.listPersonKeys(history.input, session).includes(personKey))
        .map((session) => session.id)
        .sort();

      expect(listIds(months.flatMap((month) => month.entries))).toEqual(expectedIds);
      expect(listIds(computePersonStats(history, personKey).entries)).toEqual(expectedIds);
      expect(months.reduce((sum, month) => sum + month.sessionCount, 0)).toBe(
        expected.sessionCount,
      );
    }
  });
});

test('the sessions of each court equal the reference', () => {
  checkHistories((history, outings) => {
    const counts = listPlayedCourts(history).map((court) => [court.key, court.sessionCount]);

    expect(Object.fromEntries(counts)).toEqual(reference.countCourts(outings));
  });
});

test('a rebuild after saves, edits and deletes equals a build from scratch in another order', () => {
  const arbitrarySplice = fc.tuple(
    fc.nat(30),
    fc.nat(2),
    fc.array(arbitrarySession, { maxLength: 2 }),
  );
  const arbitraryChanges = fc.array(fc.array(arbitrarySplice, { minLength: 1, maxLength: 2 }), {
    maxLength: 4,
  });
  const serializeHistory = (history) => JSON.stringify({ ...history, input: null });

  const property = fc.property(arbitraryInput, arbitraryChanges, (input, changes) => {
    let history = buildPlayHistory(input);
    for (const splices of changes) {
      const endedSessions = [...history.input.endedSessions];
      for (const [index, deleteCount, added] of splices)
        endedSessions.splice(index, deleteCount, ...added);
      history = buildPlayHistory({ ...input, endedSessions }, history);
      const expected = buildPlayHistory({ ...input, endedSessions: endedSessions.toReversed() });

      expect(serializeHistory(history)).toBe(serializeHistory(expected));
    }
  });
  fc.assert(property, RUN_OPTIONS);
});
