import { Op } from 'sequelize';

import { queryRows, type TransactionScope } from '../db/queries';
import type { ParsedWrite } from './parseWrites';

const RESERVE_WRITE_IDS_SQL = `
  INSERT INTO applied_writes (user_id, write_id)
  SELECT * FROM unnest($userIds::uuid[], $writeIds::uuid[]) AS ids (user_id, write_id)
  WHERE write_id IS NOT NULL
  ON CONFLICT DO NOTHING
  RETURNING user_id AS "userId", write_id AS "writeId"`;

/** Records the ids of `writes` as applied, and learns in the same query which already were. */
export async function reserveWriteIds(scope: TransactionScope, writes: readonly ParsedWrite[]) {
  const rows = await queryRows<{ userId: string; writeId: string }>(scope, RESERVE_WRITE_IDS_SQL, {
    userIds: writes.map((write) => write.callerId),
    writeIds: writes.map((write) => write.writeId),
  });
  const unappliedRows = new Map(rows.map((row) => [`${row.userId} ${row.writeId}`, row]));
  const getKey = (write: ParsedWrite) => `${write.callerId} ${write.writeId}`;

  return {
    isApplied: (write: ParsedWrite) => write.writeId !== null && !unappliedRows.has(getKey(write)),
    markApplied: (write: ParsedWrite) => unappliedRows.delete(getKey(write)),

    /** Lets a refused write be sent again under its id, once its dependency is fixed. */
    async releaseUnapplied(): Promise<void> {
      if (unappliedRows.size === 0) return;
      await scope.database.AppliedWrite.destroy({
        where: { [Op.or]: [...unappliedRows.values()] },
        transaction: scope.transaction,
      });
    },
  };
}
