import {
  array,
  boolean,
  BooleanSchema,
  number,
  NumberSchema,
  object,
  string,
  StringSchema,
  type ISchema,
  type ObjectShape,
} from 'yup';

import { normalizeText } from '../contacts';

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const TIMESTAMP_PATTERN = /^[12]\d{3}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:\d\d)$/;
// PostgreSQL cannot store NUL or an unpaired surrogate.
const UNSTORABLE_CHARACTER_PATTERN = /[\u0000-\u001f\u007f\ud800-\udfff]/u;

// Unicode normalisation is quadratic in a run of combining marks. Longer text fails any limit.
const MAX_NORMALIZED_LENGTH = 2000;

/** Disables yup's type coercion. Its `strict()` would disable default values as well. */
function keepInput(_cast: unknown, input: unknown): unknown {
  return input;
}

/** Unlike yup's `string()`, it refuses other types instead of casting them. */
export function createStringSchema(normalize: (text: string) => string | null) {
  return string()
    .typeError('${path} must be a string')
    .transform((_cast, input: unknown) => (typeof input === 'string' ? normalize(input) : input));
}

/** Single-line text. Blank input becomes null, and the length counts code points. */
export function createTextSchema(maxLength: number) {
  return createStringSchema((text) =>
    text.length > MAX_NORMALIZED_LENGTH ? text : normalizeText(text) || null,
  )
    .test({
      name: 'max-length',
      message: `Use ${maxLength} characters or fewer.`,
      test: (text) => !text || (text.length <= 2 * maxLength && [...text].length <= maxLength),
    })
    .test({
      name: 'storable',
      message: 'This text has a hidden character. Type it again.',
      test: (text) => !text || !UNSTORABLE_CHARACTER_PATTERN.test(text),
    });
}

export function createEnumSchema<const Value extends string>(values: readonly Value[]) {
  return string().transform(keepInput).typeError('${path} must be a string').oneOf(values);
}

export function createIntegerSchema(min: number, max: number, message: string) {
  return number()
    .transform(keepInput)
    .typeError(message)
    .test({
      name: 'integer-range',
      message,
      skipAbsent: true,
      test: (value = NaN) => Number.isInteger(value) && value >= min && value <= max,
    });
}

export function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** yup converts any input of a scalar field to a string, which throws for `{ "toString": 1 }`. */
function sanitizeField(schema: unknown, input: unknown): unknown {
  const isScalar =
    schema instanceof StringSchema ||
    schema instanceof NumberSchema ||
    schema instanceof BooleanSchema;
  return isScalar && isObject(input) ? {} : input;
}

/** Unknown keys are dropped before yup reads them: it throws on keys such as "constructor". */
export function createObjectSchema<Shape extends ObjectShape>(shape: Shape) {
  const fields = Object.entries(shape);
  return object(shape)
    .typeError('${path} must be an object')
    .transform((input: unknown) => {
      if (!isObject(input) || Array.isArray(input)) return input;
      const knownFields: Record<string, unknown> = {};
      for (const [key, schema] of fields) {
        if (Object.hasOwn(input, key)) knownFields[key] = sanitizeField(schema, input[key]);
      }
      return knownFields;
    });
}

/** An oversized array is cut to `maxLength + 1` items, so it is refused without a full scan. */
export function createArraySchema<Item>(item: ISchema<Item>, maxLength: number, message: string) {
  return array(item)
    .typeError('${path} must be an array')
    .transform((input: unknown) =>
      Array.isArray(input)
        ? input.slice(0, maxLength + 1).map((value) => sanitizeField(item, value))
        : input,
    )
    .max(maxLength, message);
}

export function isUuid(value: unknown): boolean {
  return typeof value === 'string' && UUID_PATTERN.test(value);
}

function isTimestamp(text: string): boolean {
  if (!TIMESTAMP_PATTERN.test(text) || Number.isNaN(Date.parse(text))) return false;
  // Date.parse rolls a day such as February 30 over into the next month.
  const dateText = text.slice(0, 10);
  return new Date(dateText).toISOString().startsWith(dateText);
}

export const booleanSchema = boolean().transform(keepInput).typeError('${path} must be a boolean');

export const uuidSchema = createStringSchema((text) => text.toLowerCase()).matches(
  UUID_PATTERN,
  '${path} must be a UUID',
);

export const timestampSchema = createStringSchema((text) =>
  isTimestamp(text) ? new Date(text).toISOString() : text,
).test({
  name: 'timestamp',
  message: '${path} must be an ISO 8601 timestamp with a UTC offset',
  skipAbsent: true,
  test: (text = '') => isTimestamp(text),
});
