import {
  bookingUrlSchema,
  COURT_SETTINGS,
  courtTextSchema,
  createEnumSchema,
  createObjectSchema,
} from '@dinkbook/core';
import { ValidationError } from 'yup';

import { createDecimalSchema, latitudeSchema, longitudeSchema } from '../coordinates';
import type { ImportProblem, SourceRecord } from './types';

/** One row of either file format, not yet validated. `fields` is keyed by CSV column name. */
export interface SourceRow {
  fileLocation: string;
  fields: Record<string, unknown>;
  isPrivate: boolean;
  isFacility?: boolean;
  /** Set when the row is malformed as a whole. */
  syntaxError?: string;
}

const MAX_COURTS_COUNT = 999;
const MAX_QUOTED_VALUE_LENGTH = 60;

/** Spreadsheets often hold the indoor column as a yes/no value. */
const SETTING_SYNONYMS = new Map([
  ['', 'unknown'],
  ['yes', 'indoor'],
  ['true', 'indoor'],
  ['no', 'outdoor'],
  ['false', 'outdoor'],
]);

function normalizeSetting(input: unknown): unknown {
  if (typeof input !== 'string') return input;
  const setting = input.trim().toLowerCase();
  return SETTING_SYNONYMS.get(setting) ?? setting;
}

/** Returns null for a country's name, so that the nearest town supplies the code. */
function parseCountryCode(text: string | null): string | null {
  return text && /^[a-z]{2}$/i.test(text) ? text.toUpperCase() : null;
}

const optionalTextSchema = courtTextSchema.nullable().default(null);

const fieldsSchema = createObjectSchema({
  source_id: optionalTextSchema,
  name: optionalTextSchema,
  street: optionalTextSchema,
  city: optionalTextSchema,
  region: optionalTextSchema,
  country: optionalTextSchema,
  lat: latitudeSchema.required('${path} is required'),
  lng: longitudeSchema.required('${path} is required'),
  courts_count: createDecimalSchema(0, MAX_COURTS_COUNT).integer(),
  indoor: createEnumSchema(COURT_SETTINGS).transform(normalizeSetting).default('unknown'),
  booking_url: bookingUrlSchema,
});

export const SOURCE_FIELD_NAMES = Object.keys(fieldsSchema.fields);

export function isPrivateAccess(access: string | undefined): boolean {
  return ['private', 'no', 'residents'].includes(access?.toLowerCase() ?? '');
}

function parseSourceRow(row: SourceRow): SourceRecord {
  if (row.syntaxError) throw new ValidationError(row.syntaxError);
  const fields = fieldsSchema.validateSync(row.fields);
  return {
    fileLocation: row.fileLocation,
    sourceIds: [fields.source_id ?? `point:${fields.lat.toFixed(5)}_${fields.lng.toFixed(5)}`],
    name: fields.name,
    street: fields.street,
    city: fields.city,
    region: fields.region,
    country: parseCountryCode(fields.country),
    lat: fields.lat,
    lng: fields.lng,
    courtsCount: fields.courts_count || null,
    isFacility: row.isFacility ?? false,
    indoor: fields.indoor,
    bookingUrl: fields.booking_url,
  };
}

function describeValidationError({ path, message }: ValidationError, row: SourceRow): string {
  if (!path) return message;
  const quotedValue = JSON.stringify(row.fields[path] ?? '').slice(0, MAX_QUOTED_VALUE_LENGTH);
  return `${path} is ${quotedValue}: ${message}`;
}

/** Validates `rows`. An invalid row becomes a problem and does not stop the others. */
export function parseSourceRows(rows: readonly SourceRow[]) {
  const publicRows = rows.filter((row) => !row.isPrivate);
  const recordsBySourceId = new Map<string, SourceRecord>();
  const problems: ImportProblem[] = [];
  for (const row of publicRows) {
    try {
      const record = parseSourceRow(row);
      const sourceId = record.sourceIds.join();
      const earlierRecord = recordsBySourceId.get(sourceId);
      if (earlierRecord) {
        throw new ValidationError(`source_id "${sourceId}" repeats ${earlierRecord.fileLocation}`);
      }
      recordsBySourceId.set(sourceId, record);
    } catch (error) {
      if (!(error instanceof ValidationError)) throw error;
      problems.push({ fileLocation: row.fileLocation, cause: describeValidationError(error, row) });
    }
  }
  return {
    records: [...recordsBySourceId.values()],
    problems,
    privateCount: rows.length - publicRows.length,
  };
}
