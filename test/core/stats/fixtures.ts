import {
  buildPlayHistory,
  computeRangeStats,
  createPairings,
  DEFAULT_VIEWER_STATE,
  listPeople,
  MINUTE_MS,
} from '@dinkbook/core';

// An account's id is its display name, and a partner's id is "<owner>/<name>".

let sessionCount = 0;

function getUtcOffsetMin(epochMs: number, timeZone: string): number {
  const wallClock = new Date(epochMs).toLocaleString('sv', { timeZone });
  return (Date.parse(`${wallClock}Z`) - epochMs) / MINUTE_MS;
}

/** Converts a wall-clock time in an IANA time zone, such as "2027-01-31T18:30". */
export function parseZonedTime(wallClock: string, timeZone = 'UTC') {
  const wallClockMs = Date.parse(`${wallClock}Z`);
  const estimateMs = wallClockMs - getUtcOffsetMin(wallClockMs, timeZone) * MINUTE_MS;
  const utcOffsetMin = getUtcOffsetMin(estimateMs, timeZone);
  return { epochMs: wallClockMs - utcOffsetMin * MINUTE_MS, utcOffsetMin };
}

export const NOW = parseZonedTime('2027-06-15T12:00');

export const buildLinkedPlayer = (name: string, overrides = {}) => ({
  name,
  userId: name,
  ...overrides,
});

export const buildOpponent = (name: string) => buildLinkedPlayer(name, { opponent: true });

export function buildPartner(name: string, linkedUserId: string | null = null, owner = 'Alex') {
  return { id: `${owner}/${name}`, name, email: null, phone: null, linkedUserId, linkSource: null };
}

export function buildAlias(fromPartnerId: string, toPartnerId: string) {
  return { id: `alias/${fromPartnerId}`, fromPartnerId, toPartnerId };
}

function buildRoundRobin(sessionId: string, players, scores) {
  const pairings = createPairings(players.map((player) => player.id));
  const matches = scores.map((score, index) => ({
    id: `${sessionId}/match${index}`,
    order: index + 1,
    ...pairings[index % pairings.length],
    scoreA: score?.[0] ?? null,
    scoreB: score?.[1] ?? null,
  }));
  const state = scores.includes(null) ? 'abandoned' : 'finished';
  return { id: `${sessionId}/roundRobin`, state, lastScoredAt: null, matches };
}

/**
 * The creator is the first player. Each of `others` is an unlinked partner's name, or the fields of
 * a player row. `scores` makes it a round robin. Sessions are created in the order of the calls.
 */
export function buildSession(creator: string, others, options = {}) {
  const { start = parseZonedTime('2027-06-10T09:00'), sets, scores, court, ...overrides } = options;
  sessionCount += 1;
  const id = `session${sessionCount}`;
  const players = [buildLinkedPlayer(creator, { partnerId: null }), ...others]
    .map((player) => (typeof player === 'string' ? { name: player } : player))
    .map((player, index) => ({
      id: `${id}/player${index}`,
      partnerId: `${creator}/${player.name}`,
      userId: null,
      partnerDeleted: false,
      opponent: false,
      ...player,
    }));
  return {
    id,
    kind: scores ? 'round_robin' : 'casual',
    creatorId: creator,
    courtId: null,
    courtText: court ?? null,
    courtName: court ?? null,
    startedAt: new Date(start.epochMs).toISOString(),
    utcOffsetMin: start.utcOffsetMin,
    durationMin: 60,
    setsWon: sets?.[0] ?? null,
    setsLost: sets?.[1] ?? null,
    roundRobin: scores ? buildRoundRobin(id, players, scores) : null,
    createdAt: new Date(sessionCount).toISOString(),
    updatedAt: new Date(sessionCount).toISOString(),
    players,
    ...DEFAULT_VIEWER_STATE,
    ...overrides,
  };
}

export function buildInput(viewer: string, endedSessions, options = {}) {
  const { partners = [], personAliases = [], hiddenCreatorIds = [] } = options;
  const user = { id: viewer, displayName: viewer, hiddenCreatorIds };
  return { user, partners, personAliases, endedSessions };
}

function listOwnPartners(viewer: string, sessions) {
  const partners = sessions
    .filter((session) => session.creatorId === viewer)
    .flatMap((session) => session.players)
    .filter((player) => player.partnerId && !player.partnerDeleted)
    .map((player) => buildPartner(player.name, player.userId, viewer));
  return [...new Map(partners.map((partner) => [partner.id, partner])).values()];
}

/** Unless `options.partners` is given, the viewer's partners are those of their own sessions. */
export function buildHistory(viewer: string, sessions, options = {}) {
  const partners = listOwnPartners(viewer, sessions);
  return buildPlayHistory(buildInput(viewer, sessions, { partners, ...options }));
}

export function computeAllTimeStats(viewer: string, sessions, options = {}) {
  return computeRangeStats(buildHistory(viewer, sessions, options), 'all', NOW);
}

export function listSessionCounts(history) {
  return listPeople(history).map(({ person, sessionCount }) => [person.name, sessionCount]);
}

export const listNames = (people) => people.map(({ person }) => person.name);

/** Returns the options of a session that starts at 09:00 UTC on `date`. */
export const buildDateOptions = (date: string) => ({ start: parseZonedTime(`${date}T09:00`) });

/** Returns the options of a session on the default date. */
export function buildTimeOptions(clockTime: string, durationMin: number) {
  return { start: parseZonedTime(`2027-06-10T${clockTime}`), durationMin };
}

/** Parses "11-7 9-11 -" into score pairs. A lone "-" is an unscored match. */
export function parseScores(text: string) {
  return text.split(' ').map((score) => (score === '-' ? null : score.split('-').map(Number)));
}
