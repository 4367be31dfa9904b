import { normalizeEmail, normalizePhone } from '../contacts';
import {
  MAX_COURT_TEXT_LENGTH,
  MAX_DURATION_MIN,
  MAX_EMAIL_LENGTH,
  MAX_NAME_LENGTH,
  MAX_SET_COUNT,
  MIN_DURATION_MIN,
  SIGN_IN_CODE_LENGTH,
} from '../limits';
import { createIntegerSchema, createStringSchema, createTextSchema } from './primitives';

const EMAIL_MESSAGE = 'Enter an e-mail like name@example.com.';

export const nameSchema = createTextSchema(MAX_NAME_LENGTH).required('Enter a name.');

export const emailSchema = createStringSchema((text) => normalizeEmail(text) || null)
  .max(MAX_EMAIL_LENGTH, EMAIL_MESSAGE)
  .email(EMAIL_MESSAGE)
  // yup accepts a domain without a dot, which is nearly always a typing error.
  .matches(/\.[a-z0-9-]{2,63}$/, EMAIL_MESSAGE);

/** Without `regionCode`, as on the server, a number must start with its country code. */
export function createPhoneSchema(regionCode?: string | null) {
  return createStringSchema(
    (text) => normalizePhone(text, regionCode) ?? (text.trim() || null),
  ).test({
    name: 'phone',
    message: 'Enter the full phone number, with its area or country code.',
    test: (phone) => !phone || normalizePhone(phone) === phone,
  });
}

export const signInCodeSchema = createStringSchema((text) => text.replace(/[\s-]/g, ''))
  .matches(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), 'Enter the six digits of the code.')
  .required('Enter the six digits of the code.');

export const courtTextSchema = createTextSchema(MAX_COURT_TEXT_LENGTH);

const DURATION_MESSAGE = `Enter a duration from ${MIN_DURATION_MIN} to ${MAX_DURATION_MIN} minutes.`;

export const durationSchema = createIntegerSchema(
  MIN_DURATION_MIN,
  MAX_DURATION_MIN,
  DURATION_MESSAGE,
).required(DURATION_MESSAGE);

export const setCountSchema = createIntegerSchema(
  0,
  MAX_SET_COUNT,
  `Sets are whole numbers from 0 to ${MAX_SET_COUNT}.`,
);
