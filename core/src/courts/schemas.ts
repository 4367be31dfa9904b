import { MAX_URL_LENGTH } from '../limits';
import { courtTextSchema } from '../schemas/fields';
import { createEnumSchema, createObjectSchema, createStringSchema } from '../schemas/primitives';
import type { CourtSetting } from '../wire/records';

export const DEFAULT_COURT_RADIUS_KM = 25;
export const MAX_COURT_RADIUS_KM = 200;
export const MAX_COURT_RESULTS = 50;

export const COURT_SETTINGS: readonly CourtSetting[] = ['unknown', 'outdoor', 'indoor', 'both'];

// A pattern, because React Native's URL class accepts any string. It refuses credentials
// ("https://a.com@b.com"), whitespace and control characters.
const HTTPS_URL_PATTERN =
  /^https:\/\/[\p{L}\p{N}_-]+(\.[\p{L}\p{N}_-]+)+(:\d{1,5})?([/?#][^\s\p{C}]*)?$/u;
const URL_SCHEME_PATTERN = /^[a-z][a-z0-9+-]*:/i;

export function isHttpsUrl(text: string): boolean {
  return text.length <= MAX_URL_LENGTH && HTTPS_URL_PATTERN.test(text);
}

/** Lower-cases the scheme, and supplies https where `text` has none, as in "example.com/book". */
function normalizeUrl(text: string): string | null {
  const url = text.trim();
  if (!url) return null;
  return URL_SCHEME_PATTERN.test(url)
    ? url.replace(URL_SCHEME_PATTERN, (scheme) => scheme.toLowerCase())
    : `https://${url}`;
}

export const bookingUrlSchema = createStringSchema(normalizeUrl)
  .max(MAX_URL_LENGTH, `Use ${MAX_URL_LENGTH} characters or fewer.`)
  .test({
    name: 'https-url',
    message: 'Enter a full link that starts with https://',
    test: (url) => !url || isHttpsUrl(url),
  })
  .nullable()
  .default(null);

export const courtSuggestionSchema = createObjectSchema({
  name: courtTextSchema.required('Enter the court’s name.'),
  address: courtTextSchema.required('Enter the street and town.'),
  bookingUrl: bookingUrlSchema,
  indoor: createEnumSchema(COURT_SETTINGS).default('unknown'),
}).required('The suggestion must be a JSON object');
