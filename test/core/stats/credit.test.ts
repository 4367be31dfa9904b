import { buildPlayHistory, findSameOutingEntry, isSessionHidden } from '@dinkbook/core';
import { describe, expect, test } from 'vitest';

import {
  buildHistory,
  buildLinkedPlayer,
  buildOpponent,
  buildSession,
  computeAllTimeStats,
  listNames,
  parseScores,
  buildTimeOptions,
  buildDateOptions,
} from './fixtures';

const [alex, blair, casey] = ['Alex', 'Blair', 'Casey'].map((name) => buildLinkedPlayer(name));

describe('set credit', () => {
  test('an abandoned round robin counts its scored matches', () => {
    const session = buildSession('Alex', ['B', 'C', 'D'], { scores: parseScores('11-7 - 4-11') });

    expect(computeAllTimeStats('Alex', [session]).sets).toEqual({ won: 1, lost: 1 });
  });

  test('an abandoned round robin with no score is discarded', () => {
    const session = buildSession('Alex', ['B', 'C'], { scores: parseScores('- - -') });

    expect(buildHistory('Alex', [session]).entries).toEqual([]);
  });

  test('a player who sat out the only scored match has a session without sets', () => {
    const session = buildSession('Alex', [blair, casey], { scores: parseScores('11-5 - -') });

    expect(computeAllTimeStats('Casey', [session])).toMatchObject({ sessionCount: 1, sets: null });
  });

  test('an account with two rows in a session is credited once', () => {
    const players = [blair, { name: 'B. Jones', userId: 'Blair' }, 'Drew'];
    const session = buildSession('Alex', players, { scores: parseScores('11-7 11-9 6-11') });

    expect(computeAllTimeStats('Blair', [session]).sets).toEqual({ won: 2, lost: 1 });
  });

  test('a marked opponent has a record against the creator only', () => {
    const session = buildSession('Alex', [buildOpponent('Blair'), casey], { sets: [3, 2] });

    expect(computeAllTimeStats('Blair', [session]).people).toMatchObject([
      { person: { name: 'Alex' }, against: { won: 2, lost: 3 } },
      { person: { name: 'Casey' }, against: { won: 0, lost: 0 }, together: { won: 0, lost: 0 } },
    ]);
  });
});

describe('hiding', () => {
  test('a hidden entry leaves the history and can be listed for restoring', () => {
    const session = buildSession('Blair', [alex], { hidden: true });
    const history = buildHistory('Alex', [session]);

    expect(history).toMatchObject({ entries: [], outings: [], hiddenEntries: [{ session }] });
    expect(isSessionHidden(session, history.input.user)).toBe(true);
  });

  test('hiding a creator hides their entries, but not those of others with them', () => {
    const sessions = [buildSession('Blair', [alex]), buildSession('Casey', [alex, blair])];
    const history = buildHistory('Alex', sessions, { hiddenCreatorIds: ['Blair'] });

    expect(history).toMatchObject({ entries: [{ session: sessions[1] }], hiddenEntries: [] });
    expect(isSessionHidden(sessions[0], history.input.user)).toBe(true);
  });
});

describe('one outing logged twice', () => {
  const countSessions = (sessions) => computeAllTimeStats('Alex', sessions).sessionCount;

  test.each([
    { clockTime: '09:30', expectedCount: 1 },
    { clockTime: '09:31', expectedCount: 2 },
  ])(
    'an hour from 09:00 and two from $clockTime count $expectedCount',
    ({ clockTime, expectedCount }) => {
      const sessions = [
        buildSession('Alex', [blair], buildTimeOptions('09:00', 60)),
        buildSession('Blair', [alex], buildTimeOptions(clockTime, 120)),
      ];

      expect(countSessions(sessions)).toBe(expectedCount);
    },
  );

  test('two entries of one creator are two sessions', () => {
    expect(countSessions([buildSession('Alex', [blair]), buildSession('Alex', [blair])])).toBe(2);
  });

  test('two entries are two sessions unless both creators are in both', () => {
    expect(countSessions([buildSession('Alex', [casey]), buildSession('Blair', [alex])])).toBe(2);
  });

  test('entries joined through a third are one session with everyone in any of them', () => {
    const sessions = [
      buildSession('Blair', [alex, 'Drew']),
      buildSession('Casey', [alex]),
      buildSession('Alex', [blair, casey]),
    ];
    const stats = computeAllTimeStats('Alex', sessions);

    expect(stats.sessionCount).toBe(1);
    expect(listNames(stats.people)).toEqual(['Blair', 'Casey', 'Drew']);
  });

  test('a round robin that two players scored counts once, in whatever order they picked', () => {
    const sessions = [
      buildSession('Alex', [blair, 'C', 'D'], { scores: parseScores('11-7 11-9 6-11') }),
      buildSession('Blair', ['D', 'C', alex], { scores: parseScores('9-11 11-6 11-7') }),
    ];

    expect(computeAllTimeStats('Alex', sessions)).toMatchObject({
      sessionCount: 1,
      sets: { won: 2, lost: 1 },
    });
  });

  test('two round robins with different scores are two sessions', () => {
    const sessions = [
      buildSession('Alex', [blair, 'C'], { scores: parseScores('11-7 11-9 6-11') }),
      buildSession('Blair', [alex, 'C'], { scores: parseScores('11-7 11-9 5-11') }),
    ];

    expect(countSessions(sessions)).toBe(2);
  });

  test('a casual entry that spans two round robins keeps the sets of both', () => {
    const sessions = [
      buildSession('Alex', [blair, 'C'], {
        ...buildTimeOptions('09:00', 50),
        scores: parseScores('11-1 11-2 11-3'),
      }),
      buildSession('Alex', [blair, 'C'], {
        ...buildTimeOptions('10:00', 50),
        scores: parseScores('4-11 11-5 11-6'),
      }),
      buildSession('Blair', [buildOpponent('Alex')], {
        ...buildTimeOptions('09:00', 120),
        sets: [9, 9],
      }),
    ];

    expect(computeAllTimeStats('Alex', sessions)).toMatchObject({
      sessionCount: 1,
      sets: { won: 3, lost: 1 },
    });
  });

  test('the viewer’s own sets are preferred to a partner’s earlier entry', () => {
    const sessions = [
      buildSession('Blair', [buildOpponent('Alex')], { sets: [3, 0] }),
      buildSession('Alex', [blair], { sets: [1, 2] }),
    ];

    expect(computeAllTimeStats('Alex', sessions).sets).toEqual({ won: 1, lost: 2 });
  });

  test('without own sets, the first created entry that gives the viewer sets counts', () => {
    const sessions = [
      buildSession('Alex', [blair, casey]),
      buildSession('Casey', [buildOpponent('Alex'), blair], {
        ...buildTimeOptions('09:10', 60),
        sets: [1, 4],
      }),
      buildSession('Blair', [buildOpponent('Alex'), casey], { sets: [3, 0] }),
    ];

    expect(computeAllTimeStats('Alex', sessions).sets).toEqual({ won: 4, lost: 1 });
  });

  test('an entry is no longer tagged once its duplicate is deleted', () => {
    const sessions = [buildSession('Alex', [blair]), buildSession('Blair', [alex])];
    const history = buildHistory('Alex', sessions);
    const rebuilt = buildPlayHistory({ ...history.input, endedSessions: [sessions[0]] }, history);

    expect(history.entries).toMatchObject([{ isCountedOnce: true }, { isCountedOnce: true }]);
    expect(rebuilt.entries).toMatchObject([{ isCountedOnce: false }]);
  });
});

describe('findSameOutingEntry', () => {
  const sharedSession = buildSession('Blair', [alex], buildTimeOptions('09:00', 60));

  test.each([
    {
      name: 'finds the entry of a picked partner',
      clockTime: '09:15',
      userIds: ['Blair'],
      expected: sharedSession,
    },
    { name: 'ignores a partner who is not picked', clockTime: '09:15', userIds: ['Casey'] },
    { name: 'ignores an overlap of less than half', clockTime: '09:45', userIds: ['Blair'] },
  ])('$name', ({ clockTime, userIds, expected }) => {
    const startMs = buildTimeOptions(clockTime, 60).start.epochMs;
    const draft = { sessionId: null, startMs, durationMin: 60, userIds };

    expect(findSameOutingEntry(buildHistory('Alex', [sharedSession]), draft)?.session).toBe(
      expected,
    );
  });
});

describe('rebuilding', () => {
  const history = buildHistory('Alex', [
    buildSession('Alex', [blair], buildDateOptions('2027-06-01')),
  ]);

  test('unchanged records return the previous history', () => {
    expect(buildPlayHistory({ ...history.input }, history)).toBe(history);
  });

  test('a saved session leaves the other entries identical', () => {
    const endedSessions = [...history.input.endedSessions, buildSession('Alex', [blair])];

    expect(buildPlayHistory({ ...history.input, endedSessions }, history).entries[1]).toBe(
      history.entries[0],
    );
  });
});
