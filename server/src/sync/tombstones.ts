import type { TombstoneRow } from '../db/models/sync';
import type { TransactionScope } from '../db/queries';

/** Lets a later write distinguish the deleted `recordIds` from ids that never existed. */
export async function saveTombstones(
  { database, transaction }: TransactionScope,
  tableName: TombstoneRow['tableName'],
  recordIds: readonly string[],
): Promise<void> {
  const tombstones = recordIds.map((recordId) => ({ tableName, recordId }));
  await database.Tombstone.bulkCreate(tombstones, { ignoreDuplicates: true, transaction });
}
