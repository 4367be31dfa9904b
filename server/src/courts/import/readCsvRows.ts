import { CsvError, parse, type Options } from 'csv-parse/sync';

import { CommandError } from '../CommandError';
import { isPrivateAccess, SOURCE_FIELD_NAMES, type SourceRow } from './parseSourceRows';

interface CsvRecord {
  lineNumber: number;
  cells: string[];
}

interface CsvHeader {
  lineNumber: number;
  delimiter: string;
  columnNames: string[];
}

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_LINE_NUMBER = 20;
const CSV_OPTIONS: Options = { relax_column_count: true, relax_quotes: true, ltrim: true };

const COLUMN_SYNONYMS = new Map([
  ['latitude', 'lat'],
  ['lon', 'lng'],
  ['longitude', 'lng'],
  ['state', 'region'],
  ['town', 'city'],
]);

/** What spreadsheets and database exports write for a missing value. */
const MISSING_VALUE_PATTERN = /^(#?n\/a|null|\\N|[-–—])$/i;

function removeSeparators(name: string): string {
  return name.toLowerCase().replace(/[\s_-]/g, '');
}

/** Maps a heading such as "Booking URL" or "Latitude" to its column name. */
function getColumnName(heading: string): string {
  const key = removeSeparators(heading);
  const fieldName = SOURCE_FIELD_NAMES.find((name) => removeSeparators(name) === key);
  return fieldName ?? COLUMN_SYNONYMS.get(key) ?? key;
}

/** The header is the first line with lat and lng columns. A title may stand above it. */
function findHeader(lines: readonly string[]): CsvHeader {
  for (const [index, line] of lines.slice(0, MAX_HEADER_LINE_NUMBER).entries()) {
    for (const delimiter of DELIMITERS) {
      const [cells = []] = parse(line, {
        ...CSV_OPTIONS,
        delimiter,
        skip_records_with_error: true,
      });
      const columnNames = cells.map(getColumnName);
      if (columnNames.includes('lat') && columnNames.includes('lng')) {
        return { lineNumber: index + 1, delimiter, columnNames };
      }
    }
  }
  throw new CommandError(
    `Found no header row with lat and lng. The columns are ${SOURCE_FIELD_NAMES.join(', ')}.`,
  );
}

function assertValidHeader({ lineNumber, columnNames }: CsvHeader): void {
  // Under an unknown heading, every name would silently be replaced by a generated one.
  if (!columnNames.includes('name')) {
    throw new CommandError(`line ${lineNumber}: the header has no name column.`);
  }
  for (const name of SOURCE_FIELD_NAMES) {
    if (columnNames.indexOf(name) !== columnNames.lastIndexOf(name)) {
      throw new CommandError(`line ${lineNumber}: the header has two ${name} columns.`);
    }
  }
}

function readRecords(lines: readonly string[], header: CsvHeader): CsvRecord[] {
  const records: CsvRecord[] = [];
  let lineNumber = header.lineNumber + 1;
  try {
    parse(lines.slice(header.lineNumber).join('\n'), {
      ...CSV_OPTIONS,
      delimiter: header.delimiter,
      on_record: (cells, { lines: parsedLineCount }) => {
        records.push({ lineNumber, cells: cells.map((cell) => cell.trim()) });
        lineNumber = header.lineNumber + parsedLineCount + 1;
        return null;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new CommandError(`line ${lineNumber}: a quotation mark is not closed.`, { cause: error });
  }
  return records;
}

function createSourceRow({ lineNumber, cells }: CsvRecord, { columnNames }: CsvHeader): SourceRow {
  const values = cells.map((cell) => cell.replace(MISSING_VALUE_PATTERN, ''));
  const fields = Object.fromEntries(columnNames.map((name, index) => [name, values[index]]));
  const hasExtraCells = cells.slice(columnNames.length).some(Boolean);
  return {
    fileLocation: `line ${lineNumber}`,
    fields,
    isPrivate: isPrivateAccess(fields.access),
    syntaxError: hasExtraCells
      ? `${cells.length} cells for ${columnNames.length} columns; quote a value that contains the delimiter`
      : undefined,
  };
}

export function readCsvRows(text: string): SourceRow[] {
  const lines = text.split(/\r\n|\r|\n/);
  const header = findHeader(lines);
  assertValidHeader(header);
  return readRecords(lines, header)
    .filter(({ cells }) => cells.some(Boolean))
    .map((record) => createSourceRow(record, header));
}
