import type { WriteRefusal } from '../wire/sync';

/** Input that a rule rejects. The server answers it as a 4xx; a form shows it beside `field`. */
export class RefusalError extends Error {
  readonly refusal: WriteRefusal;

  constructor(refusal: WriteRefusal) {
    super(refusal.message);
    this.name = 'RefusalError';
    this.refusal = refusal;
  }
}

export function createInvalidInputError(message: string, field?: string): RefusalError {
  return new RefusalError({ status: 422, error: 'invalid_input', message, field });
}

/** The write names a record, or reuses an id, that belongs to another account or record. */
export function createForbiddenError(field?: string): RefusalError {
  const message = 'Only the player who added this can change it.';
  return new RefusalError({ status: 403, error: 'forbidden', message, field });
}

export function createDeletedError(recordName: string): RefusalError {
  const message = `This ${recordName} has been deleted.`;
  return new RefusalError({ status: 410, error: 'deleted', message });
}

export function createMissingRecordError(recordName: string, field: string): RefusalError {
  const message = `This needs a ${recordName} that couldn’t be found.`;
  return new RefusalError({ status: 424, error: 'missing_record', message, field });
}

/** The error code of `/history` for a cursor that it cannot continue from. */
export const INVALID_CURSOR = 'invalid_cursor';

/** The error code of a 401 for a token whose account has been deleted. */
export const ACCOUNT_DELETED = 'account_deleted';
