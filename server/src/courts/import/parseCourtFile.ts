import { CommandError } from '../CommandError';
import { buildVenues } from './buildVenues';
import { parseSourceRows } from './parseSourceRows';
import { readCsvRows } from './readCsvRows';
import { readOverpassRows } from './readOverpassRows';
import type { ParsedCourtFile } from './types';

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new CommandError('The file is not UTF-8 text. Save it as "CSV UTF-8" or UTF-8 JSON.', {
      cause: error,
    });
  }
}

/** Parses a CSV or Overpass JSON file. It throws a CommandError if the whole file is unreadable. */
export function parseCourtFile(fileName: string, bytes: Uint8Array): ParsedCourtFile {
  const text = decodeText(bytes);
  const isJson = /\.json$/i.test(fileName) || text.trimStart().startsWith('{');
  const rows = isJson ? readOverpassRows(text) : readCsvRows(text);
  if (rows.length === 0) throw new CommandError('The file lists no pickleball courts.');

  const parsedRows = parseSourceRows(rows);
  const { venues, problems } = buildVenues(parsedRows.records);
  return {
    venues,
    problems: [...parsedRows.problems, ...problems],
    privateCount: parsedRows.privateCount,
  };
}
