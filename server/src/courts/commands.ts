import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';

import { createObjectSchema, parseInput, uuidSchema } from '@dinkbook/core';

import type { Database } from '../db/database';
import { CommandError } from './CommandError';
import { latitudeSchema, longitudeSchema } from './coordinates';
import { importVenues } from './import/importVenues';
import { parseCourtFile } from './import/parseCourtFile';
import { approveCourt, listPendingCourts, rejectCourt } from './reviewSuggestions';

interface CommandContext {
  database: Database;
  /** The base of a relative file path. */
  workingDirectory: string;
  output: Pick<Console, 'log' | 'error'>;
}

type Command = (context: CommandContext) => Promise<void>;

export const USAGE = `Usage: npm run courts -- COMMAND

  import FILE         Add and update courts from a CSV or Overpass JSON file
  pending             List the suggestions that await review
  approve ID LAT LNG  Publish a suggestion at these coordinates
  reject ID           Delete a suggestion

DATABASE_URL names the database.`;

const courtIdSchema = uuidSchema.required().label('id');
const approvalSchema = createObjectSchema({
  id: courtIdSchema,
  lat: latitudeSchema.required(),
  lng: longitudeSchema.required(),
});

async function importFile({ database, workingDirectory, output }: CommandContext, path: string) {
  const absolutePath = resolve(workingDirectory, path);
  output.log(`Reading ${absolutePath}`);
  const bytes = await readFile(absolutePath).catch((error: Error) => {
    throw new CommandError(`Cannot read the file: ${error.message}`);
  });
  const { venues, problems, privateCount } = parseCourtFile(path, bytes);
  for (const { fileLocation, cause } of problems) output.error(`${fileLocation}: ${cause}`);
  output.log(`Venues: ${venues.length}. Private rows skipped: ${privateCount}.`);

  const counts = await importVenues(database, venues, (savedCount, totalCount) =>
    output.log(`Saved ${savedCount} of ${totalCount}`),
  );
  output.log(
    `${counts.addedCount} added, ${counts.updatedCount} updated, ${counts.unchangedCount} unchanged.`,
  );
  if (problems.length > 0) {
    throw new CommandError(`Bad rows skipped: ${problems.length}. Correct them and import again.`);
  }
}

async function printPendingCourts({ database, output }: CommandContext) {
  const courts = await listPendingCourts(database);
  for (const { id, name, address, indoor, bookingUrl, createdAt } of courts) {
    output.log(`${id}  ${name}
  Address:    ${address}
  Type:       ${indoor}
  Link:       ${bookingUrl ?? 'none'}
  Suggested:  ${createdAt.toISOString()}
`);
  }
  output.log(`${courts.length} pending.`);
}

async function approveSuggestion({ database, output }: CommandContext, operands: string[]) {
  // Maps copy a position as "39.799, -89.644".
  const [id, lat, lng, ...extraValues] = operands.join(' ').split(/[\s,]+/);
  if (lng === undefined || extraValues.length > 0) throw new CommandError(USAGE);
  const approval = parseInput(approvalSchema, { id, lat, lng });
  const court = await approveCourt(database, approval.id, approval);
  output.log(`Approved "${court.name}", near ${court.locality}.`);
}

async function rejectSuggestion({ database, output }: CommandContext, id: string) {
  const court = await rejectCourt(database, parseInput(courtIdSchema, id));
  output.log(`Rejected "${court.name}".`);
}

export function parseCommand([name, ...operands]: string[]): Command {
  const onlyOperand = operands.length === 1 ? operands[0] : undefined;
  if (name === 'import' && onlyOperand) return (context) => importFile(context, onlyOperand);
  if (name === 'pending' && operands.length === 0) return printPendingCourts;
  if (name === 'approve') return (context) => approveSuggestion(context, operands);
  if (name === 'reject' && onlyOperand) return (context) => rejectSuggestion(context, onlyOperand);
  throw new CommandError(USAGE);
}
