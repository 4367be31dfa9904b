import type { Database } from '../db/database';
import type { CourtRow } from '../db/models/courts';
import { runTransaction, type TransactionScope } from '../db/queries';
import { runChangeTransaction } from '../sync/changes';
import { lockAllAccounts } from '../sync/locks';
import { CommandError } from './CommandError';
import type { Coordinates } from './coordinates';
import { copyCourtNamesToSessions } from './copyCourtNamesToSessions';
import { deletePendingCourts } from './deletePendingCourts';
import { findNearestTown, MAX_TOWN_DISTANCE_KM } from './gazetteer';
import { buildLocalityColumns } from './localityColumns';
import { buildSearchColumns } from './searchKeys';

export function listPendingCourts(database: Database): Promise<CourtRow[]> {
  return database.Court.findAll({ where: { status: 'pending' }, order: ['createdAt'] });
}

async function lockPendingCourt({ database, transaction }: TransactionScope, courtId: string) {
  const court = await database.Court.findByPk(courtId, { transaction, lock: true });
  if (court?.status !== 'pending')
    throw new CommandError(`No pending court has the id ${courtId}.`);
  return court;
}

export async function approveCourt(
  database: Database,
  courtId: string,
  { lat, lng }: Coordinates,
): Promise<CourtRow> {
  const town = findNearestTown({ lat, lng });
  if (!town) {
    throw new CommandError(`No town is within ${MAX_TOWN_DISTANCE_KM} km of ${lat}, ${lng}.`);
  }
  const localityColumns = buildLocalityColumns(town);
  return runTransaction(database, async (scope) => {
    const court = await lockPendingCourt(scope, courtId);
    const { name, address } = court;
    const searchColumns = buildSearchColumns({ name, address, ...localityColumns });
    return court.update(
      { ...localityColumns, ...searchColumns, status: 'approved', lat, lng },
      { transaction: scope.transaction },
    );
  });
}

/** Deletes the suggestion. Sessions logged there keep its name as free text. */
export function rejectCourt(database: Database, courtId: string): Promise<CourtRow> {
  return runChangeTransaction(database, async (scope) => {
    await lockAllAccounts(scope);
    const court = await lockPendingCourt(scope, courtId);
    await copyCourtNamesToSessions(scope, [courtId]);
    await deletePendingCourts(scope, { id: courtId });
    return court;
  });
}
