import { randomInt, randomUUID } from 'node:crypto';

import { createRoundRobin } from '@dinkbook/core';

const START = { epochMs: Date.parse('2025-03-01T17:00:00Z'), utcOffsetMin: -480 };

export const createPhone = () => `+1202${randomInt(2_000_000, 10_000_000)}`;

export function buildPartner(overrides = {}) {
  const id = randomUUID();
  return { id, name: `Partner ${id.slice(0, 13)}`, email: null, phone: null, ...overrides };
}

export function buildPlayer(overrides) {
  return { id: randomUUID(), userId: null, partnerId: null, opponent: false, ...overrides };
}

export function buildCasualSession(creatorId: string, partnerIds: string[] = [], overrides = {}) {
  return {
    id: randomUUID(),
    kind: 'casual',
    courtId: null,
    courtText: 'Riverside Park',
    startedAt: new Date(START.epochMs).toISOString(),
    utcOffsetMin: START.utcOffsetMin,
    durationMin: 60,
    setsWon: null,
    setsLost: null,
    players: [
      buildPlayer({ userId: creatorId }),
      ...partnerIds.map((partnerId) => buildPlayer({ partnerId })),
    ],
    roundRobin: null,
    ...overrides,
  };
}

/** Builds a round robin in progress, with no score. */
export function buildRoundRobin(creatorId: string, partnerIds: string[]) {
  const setup = { creatorId, partnerIds, courtId: null, courtText: 'Riverside Park', start: START };
  return createRoundRobin(setup, randomUUID);
}

export function finishRoundRobin(session) {
  const matches = session.roundRobin.matches.map((match) => ({ ...match, scoreA: 11, scoreB: 7 }));
  return { ...session, roundRobin: { ...session.roundRobin, state: 'finished', matches } };
}
