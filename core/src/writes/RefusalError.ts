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
