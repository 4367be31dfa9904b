import {
  MINUTE_MS,
  addRound,
  createRoundRobin,
  getWinningScore,
  recordScore,
  type Court,
  type MatchScore,
  type RoundRobinSetup,
  type SessionPayload,
} from '@dinkbook/core';
import { systemClock } from '@dinkbook/mobile/src/platform/clock';

import { deriveFraction, deriveId } from './hashing';
import { ALEX, type SamplePlayer } from './players';
import { SAMPLE_DAY_COUNT, type SampleOuting } from './schedule';

const MATCH_DURATION_MIN = 15;
const WINTER_MONTH_INDEXES = [10, 11, 0, 1, 2];

// Gives the monthly trend something to show.
const ALEX_YEARLY_SKILL_GAIN = 0.35;

export function getPartnerId(owner: SamplePlayer, partner: SamplePlayer): string {
  return deriveId(`partner/${owner.name}/${partner.name}`);
}

function sumSkill({ daysAgo }: SampleOuting, side: readonly SamplePlayer[]): number {
  const futureGain = side.includes(ALEX)
    ? (ALEX_YEARLY_SKILL_GAIN * daysAgo) / SAMPLE_DAY_COUNT
    : 0;
  return side.reduce((sum, player) => sum + player.skill, 0) - futureGain;
}

function deriveScore(key: string, skillLeadOfA: number): MatchScore {
  const losingScore = 2 + Math.floor(deriveFraction(`${key}/score`) ** 0.7 * 9.5);
  const winningScore = getWinningScore(losingScore, 11);
  return deriveFraction(`${key}/winner`) < 0.5 + skillLeadOfA
    ? { scoreA: winningScore, scoreB: losingScore }
    : { scoreA: losingScore, scoreB: winningScore };
}

function buildRoundRobin(outing: SampleOuting, setup: RoundRobinSetup): SessionPayload {
  let idCount = 0;
  const createId = () => deriveId(`${outing.key}/round-robin/${idCount++}`);
  let session = createRoundRobin(setup, createId);
  if (deriveFraction(`${outing.key}/rounds`) < 0.4) session = addRound(session, createId);

  const roster = [outing.creator, ...outing.partners];
  const playerIds = session.players.map((player) => player.id);
  const getSideSkill = (side: string[]) =>
    sumSkill(
      outing,
      side.flatMap((playerId) => roster[playerIds.indexOf(playerId)] ?? []),
    );

  for (const { id, order, sideA, sideB } of session.roundRobin.matches) {
    const elapsedMin = order * (MATCH_DURATION_MIN + 3 * deriveFraction(id));
    const score = deriveScore(id, getSideSkill(sideA) - getSideSkill(sideB));
    session = recordScore(session, id, score, setup.start.epochMs + elapsedMin * MINUTE_MS);
  }
  return { ...session, roundRobin: { ...session.roundRobin, state: 'finished' } };
}

function buildCasualSession({ key }: SampleOuting, setup: RoundRobinSetup): SessionPayload {
  const setCount = 3 + Math.floor(deriveFraction(`${key}/sets`) * 3);
  const setsWon = Math.round(setCount * (0.2 + 0.7 * deriveFraction(`${key}/won`)));
  const hasSets = deriveFraction(`${key}/counted`) < 0.7;
  const teammateCount = Math.floor(setup.partnerIds.length / 2);
  const players = [
    { userId: setup.creatorId, partnerId: null, opponent: false },
    ...setup.partnerIds.map((partnerId, index) => ({
      userId: null,
      partnerId,
      opponent: hasSets && index >= teammateCount,
    })),
  ];
  return {
    id: deriveId(`${key}/casual`),
    kind: 'casual',
    courtId: setup.courtId,
    courtText: setup.courtText,
    startedAt: new Date(setup.start.epochMs).toISOString(),
    utcOffsetMin: setup.start.utcOffsetMin,
    durationMin: 30 * (setCount - 1),
    setsWon: hasSets ? setsWon : null,
    setsLost: hasSets ? setCount - setsWon : null,
    players: players.map((player, index) => ({ id: deriveId(`${key}/${index}`), ...player })),
    roundRobin: null,
  };
}

/** Prefers the nearest of `courts` that suits the season. */
function pickCourt({ key, start }: SampleOuting, courts: readonly Court[]): Court | undefined {
  const excludedSetting = WINTER_MONTH_INDEXES.includes(start.getMonth()) ? 'outdoor' : 'indoor';
  const [nearest, secondNearest] = courts.filter((court) => court.indoor !== excludedSetting);
  return deriveFraction(`${key}/court`) < 0.75 ? nearest : secondNearest;
}

export function buildSampleSession(
  outing: SampleOuting,
  creatorId: string,
  nearbyCourts: readonly Court[],
): SessionPayload {
  const court = pickCourt(outing, nearbyCourts);
  const epochMs = outing.start.getTime();
  const setup = {
    creatorId,
    partnerIds: outing.partners.map((partner) => getPartnerId(outing.creator, partner)),
    courtId: court?.id ?? null,
    courtText: court?.name ?? null,
    start: { epochMs, utcOffsetMin: systemClock.getUtcOffsetMin(epochMs) },
  };
  return outing.kind === 'casual'
    ? buildCasualSession(outing, setup)
    : buildRoundRobin(outing, setup);
}
