import { MATCHES_PER_ROUND } from '../limits';
import type { Match } from '../wire/records';

export type Pairing = Pick<Match, 'sideA' | 'sideB'>;

export const MIN_ROUND_ROBIN_PLAYERS = 3;
export const MAX_ROUND_ROBIN_PLAYERS = 4;

export function isValidPlayerCount(playerCount: number): boolean {
  return playerCount >= MIN_ROUND_ROBIN_PLAYERS && playerCount <= MAX_ROUND_ROBIN_PLAYERS;
}

/** Returns one round: three doubles pairings for 4 players, three singles pairings for 3. */
export function createPairings(playerIds: readonly string[]): Pairing[] {
  const [a, b, c, d] = playerIds;
  if (!a || !b || !c || !isValidPlayerCount(playerIds.length)) {
    throw new RangeError(`playerIds must hold 3 or 4 ids, received ${playerIds.length}`);
  }
  if (!d) {
    return [
      { sideA: [a], sideB: [b] },
      { sideA: [a], sideB: [c] },
      { sideA: [b], sideB: [c] },
    ];
  }
  return [
    { sideA: [a, b], sideB: [c, d] },
    { sideA: [a, c], sideB: [b, d] },
    { sideA: [a, d], sideB: [b, c] },
  ];
}

export function findByePlayerId(playerIds: readonly string[], pairing: Pairing): string | null {
  return playerIds.find((id) => !pairing.sideA.includes(id) && !pairing.sideB.includes(id)) ?? null;
}

export function splitIntoRounds<Item>(matches: readonly Item[]): Item[][] {
  const rounds: Item[][] = [];
  for (let index = 0; index < matches.length; index += MATCHES_PER_ROUND) {
    rounds.push(matches.slice(index, index + MATCHES_PER_ROUND));
  }
  return rounds;
}

function getPairingKey({ sideA, sideB }: Pairing): string {
  const sideKeys = [sideA, sideB].map((side) => [...side].sort().join('&'));
  return sideKeys.sort().join(' v ');
}

function getRoundKey(pairings: readonly Pairing[]): string {
  return pairings.map(getPairingKey).sort().join();
}

/** Checks that `matches` are numbered from 1 and that each round holds every pairing once. */
export function isCompleteSchedule(playerIds: readonly string[], matches: readonly Match[]) {
  if (!isValidPlayerCount(playerIds.length) || matches.length === 0) return false;
  const expectedRoundKey = getRoundKey(createPairings(playerIds));
  return (
    matches.every((match, index) => match.order === index + 1) &&
    splitIntoRounds(matches).every((round) => getRoundKey(round) === expectedRoundKey)
  );
}
