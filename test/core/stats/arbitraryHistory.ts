import { DAY_MS, MINUTE_MS } from '@dinkbook/core';
import fc from 'fast-check';

import { buildAlias, buildInput, buildPartner, buildSession, parseScores } from './fixtures';

const VIEWER = 'Alex';
const ACCOUNTS = [VIEWER, 'Blair', 'Casey', 'Drew'];
const UTC_OFFSETS_MIN = [-600, -480, 0, 330, 780];

/** Midnight UTC at the start of a month, so that the offsets spread sessions over two months. */
const BASE_MS = Date.parse('2027-03-01T00:00Z');
// Few days, on the edges of the ranges, so that many entries overlap.
const AGES_IN_DAYS = [0, 0, 0, 0, 29, 30, 89, 90, 365];
const SCORE_TEXTS = [
  '11-7 11-9 6-11',
  '9-11 11-6 11-7',
  '11-7 - -',
  '- 7-11 -',
  '- - -',
  '11-2 3-11 11-4 5-11 11-6 7-11',
];

/** Every creator has these partners. "B. Jones" is a second record for Blair's account. */
const PLAYERS = [
  ...ACCOUNTS.map((name) => ({ name, userId: name })),
  { name: 'B. Jones', userId: 'Blair' },
  { name: 'Marco', userId: null },
  { name: 'Priya', userId: null },
];
const FORMER_PLAYERS = [
  { name: 'Former player', partnerId: null },
  { name: 'Former partner', partnerDeleted: true },
];

const arbitraryPlayers = fc.uniqueArray(
  fc.record({ player: fc.constantFrom(...PLAYERS, ...FORMER_PLAYERS), opponent: fc.boolean() }),
  { selector: ({ player }) => player.name, minLength: 1, maxLength: 4 },
);

const arbitraryStart = fc
  .tuple(
    fc.constantFrom(...AGES_IN_DAYS),
    fc.integer({ min: -3, max: 3 }),
    fc.constantFrom(...UTC_OFFSETS_MIN),
  )
  .map(([ageInDays, halfHours, utcOffsetMin]) => ({
    epochMs: BASE_MS - ageInDays * DAY_MS + halfHours * 30 * MINUTE_MS,
    utcOffsetMin,
  }));

function createSession({
  creator,
  players,
  isViewerOpponent,
  scoreText,
  sets,
  hidden,
  ...options
}) {
  const others = players
    .map(({ player, opponent }) => ({ ...player, opponent }))
    .filter((player) => player.userId !== creator);
  if (creator !== VIEWER && !others.some((player) => player.userId === VIEWER)) {
    others.push({ name: VIEWER, userId: VIEWER, opponent: isViewerOpponent });
  }
  const isRoundRobin = scoreText !== null && [2, 3].includes(others.length);
  return buildSession(creator, others, {
    ...options,
    ...(isRoundRobin ? { scores: parseScores(scoreText) } : { sets }),
    hidden: hidden && creator !== VIEWER,
  });
}

export const arbitrarySession = fc
  .record({
    creator: fc.constantFrom(...ACCOUNTS),
    players: arbitraryPlayers,
    isViewerOpponent: fc.boolean(),
    start: arbitraryStart,
    durationMin: fc.constantFrom(30, 60, 120, 600),
    scoreText: fc.option(fc.constantFrom(...SCORE_TEXTS)),
    sets: fc.option(fc.tuple(fc.nat(4), fc.nat(4))),
    court: fc.constantFrom(null, 'Riverside', 'RIVERSIDE', 'Eastside'),
    hidden: fc.constantFrom(false, false, false, false, true),
  })
  .map(createSession);

const OWN_PARTNERS = PLAYERS.slice(1).map(({ name, userId }) => buildPartner(name, userId));

const arbitraryAliases = fc.uniqueArray(
  fc
    .tuple(
      fc.constantFrom(
        'Blair/Marco',
        'Casey/Marco',
        'Blair/Priya',
        'Alex/Priya',
        'Blair/Casey',
        'Drew/Former partner',
      ),
      fc.constantFrom('Alex/Marco', 'Alex/Drew'),
    )
    .map(([fromPartnerId, toPartnerId]) => buildAlias(fromPartnerId, toPartnerId)),
  { selector: (alias) => alias.fromPartnerId, maxLength: 4 },
);

export const arbitraryInput = fc
  .record({
    sessions: fc.array(arbitrarySession, { maxLength: 30, size: 'max' }),
    partners: fc.shuffledSubarray(OWN_PARTNERS, { minLength: 3 }),
    personAliases: arbitraryAliases,
    hiddenCreatorIds: fc.constantFrom([], [], ['Drew']),
  })
  .map(({ sessions, ...options }) => buildInput(VIEWER, sessions, options));

export const arbitraryNow = fc
  .constantFrom(...UTC_OFFSETS_MIN)
  .map((utcOffsetMin) => ({ epochMs: BASE_MS + 120 * MINUTE_MS, utcOffsetMin }));
