import {
  createPairings,
  DAY_MS,
  getWinningScore,
  HOUR_MS,
  isValidPlayerCount,
  MINUTE_MS,
  type PlayHistoryInput,
  type RoundRobin,
  type Session,
  type SessionPlayer,
} from '@dinkbook/core';

import { createSeededRandom, type SeededRandom } from './seededRandom';

const NAMES =
  'Alex Dana Marco Priya Sam Lee Noor Tomás Yuki Ingrid Kwame Rosa Omar Mei Felix Zoë Hank Bea';
const COURT_NAMES = ['Riverside Park', 'Eastside Rec Center', 'Lincoln High', 'Maple Grove Club'];
const UTC_OFFSET_MIN = -480;
const MAX_DEFAULT_DAY_COUNT = 1800;

interface HistoryOptions {
  seed: number;
  sessionCount: number;
  /** Every session ends before this instant. */
  nowMs?: number;
  /** The days that the sessions cover. By default three per session, and at most 60 months. */
  dayCount?: number;
  /** The viewer's account id. */
  userId?: string;
}

interface ClubMember {
  name: string;
  userId: string | null;
  /** This member's partner record id for each other member. */
  partnerIdByName: Map<string, string>;
}

/** The first member is the viewer. Every third member after them has an account. */
function createMembers(random: SeededRandom, viewerId: string): ClubMember[] {
  const names = NAMES.split(' ');
  const members = names.map((name, index) => ({
    name,
    userId: index % 3 === 1 ? random.nextUuid() : null,
    partnerIdByName: new Map(names.map((partnerName) => [partnerName, random.nextUuid()])),
  }));
  members[0].userId = viewerId;
  return members;
}

/** Favours the first items, as a player has regular partners and a usual court. */
function pickFavourite<Item>(random: SeededRandom, items: readonly Item[]): Item {
  return items[Math.floor(random.nextFloat() ** 2.5 * items.length)];
}

function pickGroup(random: SeededRandom, [viewer, ...others]: ClubMember[]): ClubMember[] {
  const playerCount = random.pickItem([2, 3, 4, 4, 4, 4, 4, 6]);
  const group = new Set([viewer]);
  while (group.size < playerCount) group.add(pickFavourite(random, others));
  return [...group];
}

function createPlayers(random: SeededRandom, creator: ClubMember, group: ClubMember[]) {
  return [creator, ...group.filter((member) => member !== creator)].map(
    (member): SessionPlayer => ({
      id: random.nextUuid(),
      name: member.name,
      partnerId: member === creator ? null : creator.partnerIdByName.get(member.name),
      userId: member.userId,
      partnerDeleted: false,
      opponent: false,
    }),
  );
}

function createRoundRobin(random: SeededRandom, players: SessionPlayer[], lastScoredAt: string) {
  const pairings = createPairings(players.map((player) => player.id));
  const isAbandoned = random.nextBoolean(0.05);
  const schedule = random.nextBoolean(0.2) ? [...pairings, ...pairings] : pairings;
  const matches = schedule.map((pairing, index) => {
    const losingScore = random.nextInteger(2, 11);
    const isUnscored = isAbandoned && index === schedule.length - 1;
    const [scoreA, scoreB] = isUnscored
      ? [null, null]
      : random.shuffleItems([losingScore, getWinningScore(losingScore, 11)]);
    return { id: random.nextUuid(), order: index + 1, ...pairing, scoreA, scoreB };
  });
  const state = isAbandoned ? 'abandoned' : 'finished';
  return { id: random.nextUuid(), state, lastScoredAt, matches } satisfies RoundRobin;
}

function createSession(
  random: SeededRandom,
  creator: ClubMember,
  { group, startMs, courtName }: { group: ClubMember[]; startMs: number; courtName: string },
): Session {
  const players = createPlayers(random, creator, group);
  const durationMin = random.pickItem([45, 60, 60, 90, 90, 120]);
  const endedAt = new Date(startMs + durationMin * MINUTE_MS).toISOString();
  const isRoundRobin = isValidPlayerCount(players.length) && random.nextBoolean(0.6);
  const hasSets = !isRoundRobin && random.nextBoolean(0.7);
  if (hasSets) players.slice(players.length / 2).forEach((player) => (player.opponent = true));
  return {
    id: random.nextUuid(),
    kind: isRoundRobin ? 'round_robin' : 'casual',
    courtId: null,
    courtText: courtName,
    startedAt: new Date(startMs).toISOString(),
    utcOffsetMin: UTC_OFFSET_MIN,
    durationMin,
    setsWon: hasSets ? random.nextInteger(1, 4) : null,
    setsLost: hasSets ? random.nextInteger(0, 4) : null,
    roundRobin: isRoundRobin ? createRoundRobin(random, players, endedAt) : null,
    creatorId: creator.userId,
    courtName,
    createdAt: endedAt,
    updatedAt: endedAt,
    players,
    hidden: creator !== group[0] && random.nextBoolean(0.02),
    healthWritten: false,
    healthOptOut: false,
    healthWorkoutId: null,
    healthWorkoutInterval: null,
  };
}

/** Maps `position`, from 0 to 1, to a start between 07:00 and 19:00 on a day before today. */
function getStartMs(position: number, nowMs: number, dayCount: number): number {
  const offsetMs = UTC_OFFSET_MIN * MINUTE_MS;
  const todayMs = Math.floor((nowMs + offsetMs) / DAY_MS) * DAY_MS - offsetMs;
  const elapsedDays = position * dayCount;
  const startHour = 7 + Math.round((elapsedDays % 1) * 48) / 4;
  return todayMs - (dayCount - Math.floor(elapsedDays)) * DAY_MS + startHour * HOUR_MS;
}

/**
 * Generates one account's records as `/history` sends them, oldest first. About half are round
 * robins, a third are logged by someone else, and a few are hidden, abandoned or logged twice.
 */
export function generateHistory(options: HistoryOptions): PlayHistoryInput {
  const { seed, sessionCount, nowMs = Date.now() } = options;
  const dayCount = options.dayCount ?? Math.min(sessionCount * 3, MAX_DEFAULT_DAY_COUNT);
  const random = createSeededRandom(seed);
  const members = createMembers(random, options.userId ?? random.nextUuid());
  const [viewer, ...others] = members;

  const endedSessions: Session[] = [];
  while (endedSessions.length < sessionCount) {
    const position = (endedSessions.length + random.nextFloat() / 2) / sessionCount;
    const outing = {
      group: pickGroup(random, members),
      startMs: getStartMs(position, nowMs, dayCount),
      courtName: pickFavourite(random, COURT_NAMES),
    };
    const accountHolders = random.shuffleItems(outing.group.filter((member) => member.userId));
    for (const creator of accountHolders.slice(0, random.nextBoolean(0.08) ? 2 : 1)) {
      endedSessions.push(createSession(random, creator, outing));
      outing.startMs += random.nextInteger(0, 10) * MINUTE_MS;
    }
  }

  const unlinkedMembers = others.filter((member) => !member.userId);
  return {
    user: {
      id: viewer.userId,
      displayName: viewer.name,
      email: 'alex@example.com',
      phone: null,
      phoneVerified: false,
      canVerifyPhone: false,
      healthSync: false,
      hiddenCreatorIds: [],
    },
    partners: others.map(({ name, userId }, index) => ({
      id: viewer.partnerIdByName.get(name),
      name,
      email: userId ? `partner${index}@example.com` : null,
      phone: null,
      linkedUserId: userId,
      linkSource: userId ? 'email' : null,
    })),
    personAliases: others
      .filter((member) => member.userId)
      .flatMap((creator) =>
        unlinkedMembers.map(({ name }) => ({
          id: random.nextUuid(),
          fromPartnerId: creator.partnerIdByName.get(name),
          toPartnerId: viewer.partnerIdByName.get(name),
        })),
      ),
    endedSessions: endedSessions.slice(0, sessionCount),
  };
}
