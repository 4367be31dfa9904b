import type { Database } from '../../db/database';
import { queryRows, type TransactionScope } from '../../db/queries';
import { runChangeTransaction } from '../../sync/changes';
import { lockAllAccounts } from '../../sync/locks';
import { copyCourtNamesToSessions } from '../copyCourtNamesToSessions';
import { buildSearchColumns } from '../searchKeys';
import { planImport, type StoredVenue } from './planImport';
import type { Venue } from './types';

interface ImportCounts {
  addedCount: number;
  updatedCount: number;
  unchangedCount: number;
}

const BATCH_SIZE = 1000;

const VENUE_ATTRIBUTES: (keyof Venue)[] = [
  'sourceIds',
  'name',
  'hasGeneratedName',
  'address',
  'locality',
  'regionAliases',
  'lat',
  'lng',
  'courtsCount',
  'indoor',
  'bookingUrl',
];

async function loadStoredVenues({ database, transaction }: TransactionScope) {
  const rows = await database.Court.findAll({
    attributes: ['id', ...VENUE_ATTRIBUTES],
    where: { status: 'approved' },
    order: ['id'],
    raw: true,
    transaction,
  });
  // An approved court has coordinates and a locality.
  return rows as StoredVenue[];
}

async function upsertVenues({ database, transaction }: TransactionScope, venues: StoredVenue[]) {
  await database.Court.bulkCreate(
    venues.map((venue) => ({ ...venue, ...buildSearchColumns(venue), status: 'approved' })),
    {
      updateOnDuplicate: [
        ...VENUE_ATTRIBUTES,
        'nameKey',
        'localityKey',
        'wordPrefixes',
        'typoKeys',
      ],
      returning: false,
      transaction,
    },
  );
}

/** Adds and updates approved courts in one transaction. It deletes none. */
export async function importVenues(
  database: Database,
  venues: readonly Venue[],
  onProgress?: (savedCount: number, totalCount: number) => void,
): Promise<ImportCounts> {
  const counts = await runChangeTransaction(database, async (scope) => {
    // This mode excludes a second import, and blocks neither searches nor suggestions.
    await queryRows(scope, 'LOCK TABLE courts IN SHARE UPDATE EXCLUSIVE MODE');
    const plan = planImport(venues, await loadStoredVenues(scope));
    const changedCount = plan.addedVenues.length + plan.updatedVenues.length;
    let savedCount = 0;

    async function saveInBatches(changedVenues: StoredVenue[]): Promise<void> {
      for (let offset = 0; offset < changedVenues.length; offset += BATCH_SIZE) {
        const batch = changedVenues.slice(offset, offset + BATCH_SIZE);
        await upsertVenues(scope, batch);
        savedCount += batch.length;
        onProgress?.(savedCount, changedCount);
      }
    }

    // No other transaction can wait for a new row, so additions do not need the accounts locked.
    await saveInBatches(plan.addedVenues);
    if (plan.renamedCourtIds.length > 0) await lockAllAccounts(scope);
    await saveInBatches(plan.updatedVenues);
    await copyCourtNamesToSessions(scope, plan.renamedCourtIds);
    return {
      addedCount: plan.addedVenues.length,
      updatedCount: plan.updatedVenues.length,
      unchangedCount: venues.length - changedCount,
    };
  });
  // Searches are slow until the GIN pending lists are merged and the planner has statistics.
  await queryRows({ database }, 'VACUUM ANALYZE courts');
  return counts;
}
