import { RefusalError, type WriteOperation, type WriteResult } from '@dinkbook/core';

import { openUserWriter } from '../accounts/userWriter';
import { queryRows } from '../db/queries';
import type { ServerDependencies } from '../dependencies';
import { openAliasWriter } from '../partners/aliasWriter';
import { openPartnerWriter } from '../partners/partnerWriter';
import { openSessionWriter } from '../sessions/sessionWriter';
import { runChangeTransaction } from './changes';
import { lockForWrites } from './lockForWrites';
import { getOperations, toRefusal, type ParsedWrite } from './parseWrites';
import type { TableWrite, Writer, WriteScope } from './writer';

type OpenWriter<Write extends WriteOperation = WriteOperation> = (
  scope: WriteScope,
  writes: Write[],
) => Writer<Write> | Promise<Writer<Write>>;

/** Consecutive writes that share a writer, with the invalid writes that lie among them. */
interface WriteGroup {
  openWriter?: OpenWriter;
  writes: ParsedWrite[];
}

const WRITER_BY_TABLE: { [Table in WriteOperation['table']]: OpenWriter<TableWrite<Table>> } = {
  users: openUserWriter,
  partners: openPartnerWriter,
  sessions: openSessionWriter,
  session_players: openSessionWriter,
  person_aliases: openAliasWriter,
};

const RESERVE_WRITE_IDS_SQL = `
  INSERT INTO applied_writes (user_id, write_id) SELECT $callerId, unnest($writeIds::uuid[])
  ON CONFLICT DO NOTHING
  RETURNING write_id AS "writeId"`;

function groupWrites(writes: readonly ParsedWrite[]): WriteGroup[] {
  const groups: WriteGroup[] = [];
  for (const write of writes) {
    const openWriter = write.operation && (WRITER_BY_TABLE[write.operation.table] as OpenWriter);
    const lastGroup = groups.at(-1);
    if (lastGroup && (!openWriter || openWriter === lastGroup.openWriter)) {
      lastGroup.writes.push(write);
    } else {
      groups.push({ openWriter, writes: [write] });
    }
  }
  return groups;
}

/** Marks the writes as applied, and returns the ids of those that were not so already. */
async function reserveWriteIds(scope: WriteScope, writes: readonly ParsedWrite[]) {
  const rows = await queryRows<{ writeId: string }>(scope, RESERVE_WRITE_IDS_SQL, {
    callerId: scope.callerId,
    writeIds: writes.flatMap((write) => write.writeId ?? []),
  });
  return new Set(rows.map((row) => row.writeId));
}

async function applyInOrder(scope: WriteScope, writes: readonly ParsedWrite[]) {
  await lockForWrites(scope, getOperations(writes));
  const unappliedIds = await reserveWriteIds(scope, writes);
  const results: WriteResult[] = [];

  for (const group of groupWrites(writes)) {
    const writer = await group.openWriter?.(scope, getOperations(group.writes));
    for (const { id, writeId, operation, refusal } of group.writes) {
      try {
        if (writeId === null || unappliedIds.has(writeId)) {
          if (refusal) throw new RefusalError(refusal);
          await writer?.applyWrite(operation);
          unappliedIds.delete(writeId);
        }
        results.push({ id, ok: true });
      } catch (error) {
        results.push({ id, ok: false, ...toRefusal(error) });
      }
    }
    await writer?.flushWrites?.();
  }

  // A refused write may be sent again under its id, once the write that it depends on is fixed.
  if (unappliedIds.size > 0) {
    await scope.database.AppliedWrite.destroy({
      where: { userId: scope.callerId, writeId: [...unappliedIds] },
      transaction: scope.transaction,
    });
  }
  return results;
}

/** Applies `writes` in order, in one transaction, and returns one result for each. */
export function applyWrites(
  { database, clock }: ServerDependencies,
  callerId: string,
  writes: readonly ParsedWrite[],
): Promise<WriteResult[]> {
  return runChangeTransaction(database, (scope) =>
    applyInOrder({ ...scope, callerId, now: new Date(clock.getNowMs()) }, writes),
  );
}
