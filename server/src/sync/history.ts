import {
  INVALID_CURSOR,
  MAX_HISTORY_PAGE_SIZE,
  RefusalError,
  type DeletableTable,
  type HistoryPage,
} from '@dinkbook/core';
import { Op, Transaction } from 'sequelize';

import { findRows } from '../db/rows';
import type { Database } from '../db/database';
import type { TransactionScope } from '../db/queries';
import type { Caller } from '../http/authenticate';
import { toPartnerRecord } from '../partners/partnerState';
import { findVisibleSessions } from '../sessions/sessionQueries';

type ChangedRecords = Omit<HistoryPage, 'user'>;

const FIRST_CURSOR = '0';

/** A cursor is the last version received. One ahead of `latestVersion` predates a restore. */
export function parseCursor(since: unknown, latestVersion: string): string {
  if (since === undefined || since === '') return FIRST_CURSOR;
  if (typeof since === 'string' && /^\d{1,15}$/.test(since)) {
    if (Number(since) <= Number(latestVersion)) return since;
  }
  const message = 'since must be a cursor that this account received';
  throw new RefusalError({ status: 422, error: INVALID_CURSOR, message, field: 'since' });
}

async function readPage(
  scope: TransactionScope,
  userId: string,
  cursor: string,
): Promise<ChangedRecords> {
  const { Change, Partner, PersonAlias } = scope.database;
  const candidates = await Change.findAll({
    where: { userId, version: { [Op.gt]: cursor } },
    order: ['version'],
    limit: MAX_HISTORY_PAGE_SIZE + 1,
    raw: true,
    transaction: scope.transaction,
  });
  const changes = candidates.slice(0, MAX_HISTORY_PAGE_SIZE);
  const getChangedIds = (table: DeletableTable) =>
    changes.flatMap((change) => (change.tableName === table ? change.recordId : []));

  const partnerRows = await findRows(scope, Partner, 'id', getChangedIds('partners'));
  const aliasRows = await findRows(scope, PersonAlias, 'id', getChangedIds('person_aliases'));
  const isOwn = (row: { ownerId: string }) => row.ownerId === userId;
  const partners = partnerRows.filter(isOwn).flatMap((row) => toPartnerRecord(row) ?? []);
  const personAliases = aliasRows
    .filter(isOwn)
    .map(({ id, fromPartnerId, toPartnerId }) => ({ id, fromPartnerId, toPartnerId }));
  const sessions = await findVisibleSessions(scope, userId, getChangedIds('sessions'));

  function getRemoved(table: DeletableTable, visibleRecords: readonly { id: string }[]) {
    const visibleIds = new Set(visibleRecords.map((record) => record.id));
    return getChangedIds(table).flatMap((id) => (visibleIds.has(id) ? [] : { table, id }));
  }

  return {
    cursor: changes.at(-1)?.version ?? cursor,
    more: candidates.length > changes.length,
    partners,
    sessions,
    personAliases,
    removed: [
      ...getRemoved('partners', partners),
      ...getRemoved('sessions', sessions),
      ...getRemoved('person_aliases', personAliases),
    ],
  };
}

/** Returns the next page of the records that changed for `caller`, read in one snapshot. */
export async function readChangedRecords(
  database: Database,
  caller: Caller,
  since: unknown,
): Promise<ChangedRecords> {
  const cursor = parseCursor(since, caller.changeVersion);
  if (cursor === caller.changeVersion) {
    return { cursor, more: false, partners: [], sessions: [], personAliases: [], removed: [] };
  }
  return database.sequelize.transaction(
    { isolationLevel: Transaction.ISOLATION_LEVELS.REPEATABLE_READ },
    (transaction) => readPage({ database, transaction }, caller.id, cursor),
  );
}
