// Players and matches hold most of a session's fields, and no form edits them one by one. Each is
// a single yup type, because a schema for every field was half the cost of syncing a backlog.
// parseSessionPayload checks their values: the scores, the order and the pairings.

import { mixed } from 'yup';

import type { Match } from '../wire/records';
import type { SessionPlayerPayload } from '../wire/sync';
import { isObject, isUuid } from './primitives';

function normalizeId(id: unknown): unknown {
  return typeof id === 'string' ? id.toLowerCase() : (id ?? null);
}

function isSide(side: unknown): side is unknown[] {
  return Array.isArray(side) && side.length <= 2;
}

function normalizePlayer(input: unknown): unknown {
  if (!isObject(input)) return input;
  const { id, userId, partnerId, opponent = false } = input;
  return {
    id: normalizeId(id),
    userId: normalizeId(userId),
    partnerId: normalizeId(partnerId),
    opponent,
  };
}

function isPlayer(value: unknown): value is SessionPlayerPayload {
  return (
    isObject(value) &&
    isUuid(value.id) &&
    [value.userId, value.partnerId].every((id) => id === null || isUuid(id)) &&
    typeof value.opponent === 'boolean'
  );
}

function normalizeMatch(input: unknown): unknown {
  if (!isObject(input)) return input;
  const { id, order, scoreA = null, scoreB = null } = input;
  const [sideA, sideB] = [input.sideA, input.sideB].map((side) =>
    isSide(side) ? side.map(normalizeId) : side,
  );
  return { id: normalizeId(id), order, sideA, sideB, scoreA, scoreB };
}

function isMatch(value: unknown): value is Match {
  return (
    isObject(value) &&
    isUuid(value.id) &&
    typeof value.order === 'number' &&
    [value.sideA, value.sideB].every((side) => isSide(side) && side.every(isUuid)) &&
    [value.scoreA, value.scoreB].every((score) => score === null || typeof score === 'number')
  );
}

export const playerSchema = mixed(isPlayer)
  .transform(normalizePlayer)
  .typeError(
    '${path} needs a UUID id, a UUID or null for userId and partnerId, a boolean opponent',
  );

export const matchSchema = mixed(isMatch)
  .transform(normalizeMatch)
  .typeError('${path} needs a UUID id, numbers for order and scores, and 1 or 2 player ids a side');
