import type { DeletableTable } from '@dinkbook/core';

import type { TransactionScope } from '../db/queries';

/** Makes a delete final: a later put with one of `recordIds` is refused. */
export async function saveTombstones(
  { database, transaction }: TransactionScope,
  tableName: DeletableTable,
  recordIds: readonly string[],
): Promise<void> {
  const tombstones = recordIds.map((recordId) => ({ tableName, recordId }));
  await database.Tombstone.bulkCreate(tombstones, { ignoreDuplicates: true, transaction });
}
