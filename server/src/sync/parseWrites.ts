import {
  createInvalidInputError,
  createObjectSchema,
  MAX_WRITES_PER_SYNC,
  parseInput,
  parseWriteOperation,
  RefusalError,
  uuidSchema,
  type WriteOperation,
  type WriteRefusal,
} from '@dinkbook/core';

/** `id` is as the client sent it. `writeId` is its stored form, or null when it is no UUID. */
export type ParsedWrite =
  | { id: string; writeId: string; operation: WriteOperation; refusal?: undefined }
  | { id: string; writeId: string | null; operation?: undefined; refusal: WriteRefusal };

const envelopeSchema = createObjectSchema({ id: uuidSchema.required() }).label('A write');

/** Returns the refusal of a RefusalError, and rethrows any other error. */
export function toRefusal(error: unknown): WriteRefusal {
  if (error instanceof RefusalError) return error.refusal;
  throw error;
}

function parseWrite(input: Record<string, unknown> | null, nowMs: number): ParsedWrite {
  const id = typeof input?.id === 'string' ? input.id : '';
  let writeId: string | null = null;
  try {
    writeId = parseInput(envelopeSchema, input).id;
    return { id, writeId, operation: parseWriteOperation(input ?? {}, nowMs) };
  } catch (error) {
    return { id, writeId, refusal: toRefusal(error) };
  }
}

/** Throws a RefusalError for a bad `body`. A bad write within it only carries its refusal. */
export function parseWrites(body: unknown, nowMs: number): ParsedWrite[] {
  if (!Array.isArray(body)) throw createInvalidInputError('The body must be an array of writes');
  if (body.length > MAX_WRITES_PER_SYNC) {
    const message = `A call takes at most ${MAX_WRITES_PER_SYNC} writes`;
    throw new RefusalError({ status: 413, error: 'too_large', message });
  }
  return body.map((input: Record<string, unknown> | null) => parseWrite(input, nowMs));
}

export function getOperations(writes: readonly ParsedWrite[]): WriteOperation[] {
  return writes.flatMap((write) => write.operation ?? []);
}
