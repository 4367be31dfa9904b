import { importVenues } from '@dinkbook/server/src/courts/import/importVenues';
import { parseCourtFile } from '@dinkbook/server/src/courts/import/parseCourtFile';

/** Imports `csvText` as the import command does, and rejects if it has a bad row. */
export async function importCsv(database, csvText: string) {
  const { venues, problems } = parseCourtFile('courts.csv', Buffer.from(csvText));
  if (problems.length > 0) throw new Error(`Bad row: ${JSON.stringify(problems[0])}`);
  return importVenues(database, venues);
}
