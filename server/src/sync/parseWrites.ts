import {
  createInvalidInputError,
  createObjectSchema,
  MAX_WRITES_PER_SYNC,
  parseInput,
  parseWriteOperation,
  RefusalError,
  uuidSchema,
  type WriteRefusal,
} from '@dinkbook/core';

import type { CallerWrite } from './writer';

/** `id` is as the client sent it. `writeId` is its stored form, or null when it is no UUID. */
export type ParsedWrite = { id: string; callerId: string } & (
  | { writeId: string; operation: CallerWrite; refusal?: undefined }
  | { writeId: string | null; operation?: undefined; refusal: WriteRefusal }
);

type UncheckedWrite = Record<string, unknown> | null;

const envelopeSchema = createObjectSchema({ id: uuidSchema.required() }).label('A write');

/** Returns the refusal of a RefusalError, and rethrows any other error. */
export function toRefusal(error: unknown): WriteRefusal {
  if (error instanceof RefusalError) return error.refusal;
  throw error;
}

function parseWrite(input: UncheckedWrite, callerId: string, nowMs: number): ParsedWrite {
  const id = typeof input?.id === 'string' ? input.id : '';
  let writeId: string | null = null;
  try {
    writeId = parseInput(envelopeSchema, input).id;
    const operation = { ...parseWriteOperation(input ?? {}, nowMs), callerId };
    return { id, callerId, writeId, operation };
  } catch (error) {
    return { id, callerId, writeId, refusal: toRefusal(error) };
  }
}

/** Throws a RefusalError for a bad `body`. A bad write within it only carries its refusal. */
export function parseWrites(body: unknown, callerId: string, nowMs: number): ParsedWrite[] {
  if (!Array.isArray(body)) throw createInvalidInputError('The body must be an array of writes');
  if (body.length > MAX_WRITES_PER_SYNC) {
    const message = `A call takes at most ${MAX_WRITES_PER_SYNC} writes`;
    throw new RefusalError({ status: 413, error: 'too_large', message });
  }
  return body.map((input: UncheckedWrite) => parseWrite(input, callerId, nowMs));
}

export function getOperations(writes: readonly ParsedWrite[]): CallerWrite[] {
  return writes.flatMap((write) => write.operation ?? []);
}
