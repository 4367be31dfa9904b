import { RefusalError, type WriteResult } from '@dinkbook/core';

import { openUserWriter } from '../accounts/userWriter';
import { createBatcher } from '../db/createBatcher';
import type { ServerDependencies } from '../dependencies';
import { openAliasWriter } from '../partners/aliasWriter';
import { openPartnerWriter } from '../partners/partnerWriter';
import { openSessionWriter } from '../sessions/sessionWriter';
import { runChangeTransaction } from './changes';
import { lockForWrites } from './lockForWrites';
import { getOperations, toRefusal, type ParsedWrite } from './parseWrites';
import { reserveWriteIds } from './writeIds';
import type { CallerScope, CallerWrite, TableWrite, Writer, WriteScope } from './writer';

type OpenWriter<Write extends CallerWrite = CallerWrite> = (
  scope: CallerScope,
  writes: Write[],
) => Writer<Write> | Promise<Writer<Write>>;

/** Consecutive writes that share a writer. Invalid writes have none. */
interface WriteGroup {
  openWriter?: OpenWriter;
  callerId: string;
  writes: ParsedWrite[];
}

const WRITER_BY_TABLE: { [Table in CallerWrite['table']]: OpenWriter<TableWrite<Table>> } = {
  users: openUserWriter,
  partners: openPartnerWriter,
  sessions: openSessionWriter,
  session_players: openSessionWriter,
  person_aliases: openAliasWriter,
};

const MAX_WRITES_IN_SHARED_TRANSACTION = 5;

function groupWrites(writes: readonly ParsedWrite[]): WriteGroup[] {
  const groups: WriteGroup[] = [];
  for (const write of writes) {
    const { callerId, operation } = write;
    const openWriter = operation && (WRITER_BY_TABLE[operation.table] as OpenWriter);
    const group = groups.at(-1);
    const servesCaller = openWriter === openSessionWriter || callerId === group?.callerId;
    if (group && group.openWriter === openWriter && servesCaller) group.writes.push(write);
    else groups.push({ openWriter, callerId, writes: [write] });
  }
  return groups;
}

async function applyInOrder(scope: WriteScope, writes: readonly ParsedWrite[]) {
  await lockForWrites(scope, writes);
  const writeIds = await reserveWriteIds(scope, writes);
  const results: WriteResult[] = [];

  for (const group of groupWrites(writes)) {
    const callerScope = { ...scope, callerId: group.callerId };
    const writer = await group.openWriter?.(callerScope, getOperations(group.writes));
    for (const write of group.writes) {
      try {
        if (!writeIds.isApplied(write)) {
          if (write.refusal) throw new RefusalError(write.refusal);
          await writer?.applyWrite(write.operation);
          writeIds.markApplied(write);
        }
        results.push({ id: write.id, ok: true });
      } catch (error) {
        results.push({ id: write.id, ok: false, ...toRefusal(error) });
      }
    }
    await writer?.flushWrites?.();
  }

  await writeIds.releaseUnapplied();
  return results;
}

/** The returned function applies one call's writes in order, and resolves after their commit. */
export function createWriteApplier({ database, clock }: ServerDependencies) {
  const applyInTransaction = (writes: ParsedWrite[]) =>
    runChangeTransaction(database, (scope) =>
      applyInOrder({ ...scope, now: new Date(clock.getNowMs()) }, writes),
    );

  const applyInSharedTransaction = createBatcher(async (calls: ParsedWrite[][]) => {
    const results = await applyInTransaction(calls.flat());
    return calls.map((writes) => results.splice(0, writes.length));
  });

  // Nearly every call is one score or one session, whose cost is mostly that of the transaction.
  // Other calls can be slow or wait for wider locks, so they would hold up those sharing it.
  return function applyWrites(writes: ParsedWrite[]): Promise<WriteResult[]> {
    const canShare =
      writes.length <= MAX_WRITES_IN_SHARED_TRANSACTION &&
      writes.every((write) => write.operation?.table === 'sessions');
    return canShare ? applyInSharedTransaction(writes) : applyInTransaction(writes);
  };
}
