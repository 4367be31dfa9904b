import { parseInput } from '../schemas/parseInput';
import {
  deletePayloadSchema,
  partnerPayloadSchema,
  personAliasPayloadSchema,
  userPayloadSchema,
  viewerSessionPayloadSchema,
} from '../schemas/payloads';
import type { WriteOperation } from '../wire/sync';
import { parseSessionPayload } from './parseSessionPayload';
import { createInvalidInputError } from './RefusalError';

interface UncheckedWrite {
  table?: unknown;
  op?: unknown;
  payload?: unknown;
}

function parsePut({ table, payload }: UncheckedWrite, nowMs: number): WriteOperation {
  switch (table) {
    case 'users':
      return { table, op: 'put', payload: parseInput(userPayloadSchema, payload) };
    case 'partners':
      return { table, op: 'put', payload: parseInput(partnerPayloadSchema, payload) };
    case 'sessions':
      return { table, op: 'put', payload: parseSessionPayload(payload, nowMs) };
    case 'session_players':
      return { table, op: 'put', payload: parseInput(viewerSessionPayloadSchema, payload) };
    case 'person_aliases':
      return { table, op: 'put', payload: parseInput(personAliasPayloadSchema, payload) };
    default:
      throw createInvalidInputError(
        'table must be users, partners, sessions, session_players or person_aliases',
      );
  }
}

function parseDelete({ table, payload }: UncheckedWrite): WriteOperation {
  if (table !== 'partners' && table !== 'sessions' && table !== 'person_aliases') {
    throw createInvalidInputError('table must be partners, sessions or person_aliases in a delete');
  }
  return { table, op: 'delete', payload: parseInput(deletePayloadSchema, payload) };
}

/** Validates and normalises a write, identically on phone and server. Throws a RefusalError. */
export function parseWriteOperation(write: UncheckedWrite, nowMs: number): WriteOperation {
  if (write.op === 'put') return parsePut(write, nowMs);
  if (write.op === 'delete') return parseDelete(write);
  throw createInvalidInputError('op must be "put" or "delete"');
}
