import { ValidationError, type AnySchema, type InferType } from 'yup';

import { createInvalidInputError } from '../writes/RefusalError';

/** Returns `input` normalised by `schema`, or throws a RefusalError for an invalid field. */
export function parseInput<Schema extends AnySchema>(
  schema: Schema,
  input: unknown,
): InferType<Schema> {
  try {
    return schema.validateSync(input ?? null);
  } catch (error) {
    if (error instanceof ValidationError) {
      throw createInvalidInputError(error.message, error.path || undefined);
    }
    throw error;
  }
}
