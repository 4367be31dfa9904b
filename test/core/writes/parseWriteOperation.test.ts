import { randomUUID } from 'node:crypto';

import { addRound, HOUR_MS, parseWriteOperation, RefusalError } from '@dinkbook/core';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { buildCasualSession, buildPartner, buildRoundRobin } from '../../support/apiClientPayloads';

const NOW_MS = Date.parse('2026-01-01T12:00:00Z');

const createIds = (length) => Array.from({ length }, () => randomUUID());
const parsePut = (table, payload) =>
  parseWriteOperation({ table, op: 'put', payload }, NOW_MS).payload;
const casualSession = buildCasualSession(randomUUID(), createIds(1));
const roundRobinSession = buildRoundRobin(randomUUID(), createIds(3));

function expectRefusal(table, payload, field) {
  expect(() => parsePut(table, payload)).toThrow(
    expect.objectContaining({
      refusal: expect.objectContaining({ status: 422, field: expect.stringContaining(field) }),
    }),
  );
}

function changeFirstMatch(changes) {
  const { roundRobin } = roundRobinSession;
  const matches = roundRobin.matches.with(0, { ...roundRobin.matches[0], ...changes });
  return { ...roundRobinSession, roundRobin: { ...roundRobin, matches } };
}

describe('parseWriteOperation', () => {
  it.each([casualSession, roundRobinSession])(
    'leaves a valid $kind session unchanged',
    (session) => {
      expect(parsePut('sessions', session)).toEqual(session);
    },
  );

  it('lower-cases nested ids', () => {
    const json = JSON.stringify(roundRobinSession).replace(/[\da-f-]{36}/g, (id) =>
      id.toUpperCase(),
    );
    expect(parsePut('sessions', JSON.parse(json))).toEqual(roundRobinSession);
  });

  it('drops unknown keys', () => {
    expect(parsePut('users', { healthSync: true, id: 'x', constructor: 1 })).toEqual({
      healthSync: true,
    });
  });

  it('takes 0 for the set count that was not entered', () => {
    expect(parsePut('sessions', { ...casualSession, setsWon: 3 })).toMatchObject({
      setsWon: 3,
      setsLost: 0,
    });
  });

  it('normalises a partner’s name and contacts', () => {
    const partner = buildPartner({ name: ' Sam  Lee ', email: ' Sam@Example.COM', phone: '' });
    expect(parsePut('partners', partner)).toMatchObject({
      name: 'Sam Lee',
      email: 'sam@example.com',
      phone: null,
    });
  });

  it.each([
    ['durationMin', 5, 4],
    ['durationMin', 600, 601],
    ['durationMin', 60, '60'],
    ['setsWon', 99, 100],
    ['utcOffsetMin', 840, 841],
    ['courtText', '🏓'.repeat(200), 'x'.repeat(201)],
    ['courtText', 'Elm\nPark', 'Elm\0Park'],
    [
      'startedAt',
      new Date(NOW_MS + HOUR_MS).toISOString(),
      new Date(NOW_MS + HOUR_MS + 1).toISOString(),
    ],
    ['startedAt', '2024-02-29T10:00:00Z', '2025-02-29T10:00:00Z'],
    ['startedAt', '2025-02-01T10:00+01:00', '2025-02-01T10:00'],
  ])('bounds %s, case %$', (field, validValue, invalidValue) => {
    expect(() => parsePut('sessions', { ...casualSession, [field]: validValue })).not.toThrow();
    expectRefusal('sessions', { ...casualSession, [field]: invalidValue }, field);
  });

  it('bounds the players at 50', () => {
    expect(
      parsePut('sessions', buildCasualSession(randomUUID(), createIds(49))).players,
    ).toHaveLength(50);
    expectRefusal('sessions', buildCasualSession(randomUUID(), createIds(50)), 'players');
  });

  it('bounds the matches at 30', () => {
    const tenRounds = createIds(9).reduce(
      (session) => addRound(session, randomUUID),
      roundRobinSession,
    );
    expect(parsePut('sessions', tenRounds).roundRobin.matches).toHaveLength(30);
    expectRefusal('sessions', addRound(tenRounds, randomUUID), 'roundRobin.matches');
  });

  it.each([
    ['name', ' '],
    ['name', 'x'.repeat(41)],
    ['email', 'sam@example'],
    ['email', 'sam@example.com, eve@example.com'],
    ['phone', '555 0100'],
  ])('refuses a partner whose %s is "%s"', (field, value) => {
    expectRefusal('partners', buildPartner({ [field]: value }), field);
  });

  it('refuses very long text without normalising it', () => {
    const normalize = vi.spyOn(String.prototype, 'normalize');
    onTestFinished(() => normalize.mockRestore());
    expectRefusal('partners', buildPartner({ name: '\u0301\u0316'.repeat(5000) }), 'name');
    expect(normalize).not.toHaveBeenCalled();
  });

  it('refuses a partner who is in a session twice', () => {
    const partnerId = randomUUID();
    expectRefusal('sessions', buildCasualSession(randomUUID(), [partnerId, partnerId]), 'players');
  });

  it.each([
    ['equal scores', { scoreA: 11, scoreB: 11 }],
    ['a score of 100', { scoreA: 100, scoreB: 3 }],
    ['a fractional score', { scoreA: 7.5, scoreB: 11 }],
    ['a score as text', { scoreA: '7', scoreB: 11 }],
    ['one score', { scoreA: 11 }],
    ['a side from outside the session', { sideA: createIds(2) }],
    ['a repeated order', { order: 2 }],
  ])('refuses a match with %s', (_name, changes) => {
    expectRefusal('sessions', changeFirstMatch(changes), 'roundRobin.matches');
  });

  it('refuses a finished round robin with an unscored match', () => {
    const roundRobin = { ...roundRobinSession.roundRobin, state: 'finished' };
    expectRefusal('sessions', { ...roundRobinSession, roundRobin }, 'roundRobin.state');
  });

  it('refuses a kind that disagrees with roundRobin', () => {
    expectRefusal('sessions', { ...roundRobinSession, kind: 'casual' }, 'roundRobin');
  });

  it.each(Object.keys(casualSession))(
    'refuses an object that has no string form as %s',
    (field) => {
      const session = { ...casualSession, [field]: { toString: 1, valueOf: 1 } };
      expect(() => parsePut('sessions', session)).toThrow(RefusalError);
    },
  );
});
