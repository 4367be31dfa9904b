import type { SessionKind } from '@dinkbook/core';

import { deriveFraction, deriveOrder } from './hashing';
import {
  ACCOUNT_HOLDERS,
  ALEX,
  DANA,
  GUESTS,
  LATE_JOINER,
  MARCO,
  PRIYA,
  type SamplePlayer,
} from './players';

export interface SampleOuting {
  key: string;
  kind: SessionKind;
  start: Date;
  daysAgo: number;
  creator: SamplePlayer;
  partners: SamplePlayer[];
}

interface WeeklyGame {
  kind: SessionKind;
  hour: number;
  probability: number;
  playerCount: number;
  regulars: SamplePlayer[];
  substitutes: SamplePlayer[];
}

export const SAMPLE_DAY_COUNT = 365;

const DOUBLES_ROUND_ROBIN: WeeklyGame = {
  kind: 'round_robin',
  hour: 9,
  probability: 0.85,
  playerCount: 4,
  regulars: [ALEX, DANA],
  substitutes: [MARCO, PRIYA, LATE_JOINER],
};

const SINGLES_ROUND_ROBIN: WeeklyGame = {
  kind: 'round_robin',
  hour: 17,
  probability: 0.3,
  playerCount: 3,
  regulars: [ALEX, MARCO],
  substitutes: [DANA, PRIYA],
};

const CASUAL_DOUBLES: WeeklyGame = {
  kind: 'casual',
  hour: 18,
  probability: 0.7,
  playerCount: 4,
  regulars: [ALEX],
  substitutes: [DANA, MARCO, PRIYA, ...GUESTS],
};

const CASUAL_SINGLES: WeeklyGame = {
  kind: 'casual',
  hour: 10,
  probability: 0.45,
  playerCount: 2,
  regulars: [],
  substitutes: [...ACCOUNT_HOLDERS],
};

/** By `Date.getDay()`. */
const GAMES_BY_WEEKDAY: Partial<Record<number, WeeklyGame>> = {
  0: CASUAL_SINGLES,
  2: CASUAL_DOUBLES,
  4: SINGLES_ROUND_ROBIN,
  6: DOUBLES_ROUND_ROBIN,
};

function planOuting(now: Date, daysAgo: number): SampleOuting | null {
  const key = `outing/${daysAgo}`;
  const start = new Date(now.getFullYear(), now.getMonth(), now.getDate() - daysAgo);
  // To populate Home, yesterday has a round robin of Alex's and the last week skips no game.
  const isYesterday = daysAgo === 1;
  const game = isYesterday ? DOUBLES_ROUND_ROBIN : GAMES_BY_WEEKDAY[start.getDay()];
  if (!game || (daysAgo > 7 && deriveFraction(key) > game.probability)) return null;

  start.setHours(game.hour, 15 * Math.floor(deriveFraction(`${key}/minute`) * 3));
  const candidates = [...game.regulars, ...deriveOrder(`${key}/players`, game.substitutes)];
  const players = candidates.slice(0, game.playerCount);
  const isLoggedByAlex = isYesterday || players.some((player) => GUESTS.includes(player));
  const [creator = ALEX] = isLoggedByAlex ? [ALEX] : deriveOrder(`${key}/creator`, players);
  const partners = players.filter((player) => player !== creator);
  return { key, kind: game.kind, start, daysAgo, creator, partners };
}

/** Returns a year of play up to the day before `now` in the local time zone, oldest first. */
export function planOutings(now: Date): SampleOuting[] {
  return Array.from({ length: SAMPLE_DAY_COUNT }, (_, index) =>
    planOuting(now, SAMPLE_DAY_COUNT - index),
  ).filter((outing) => outing !== null);
}
