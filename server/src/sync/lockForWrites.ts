import { acquireAdvisoryLock, type TransactionScope } from '../db/queries';
import { findRows } from '../db/rows';
import { findLinkingOwnerIds, lockAccounts } from './locks';
import { getOperations, type ParsedWrite } from './parseWrites';

/** Takes every lock that `writes` need before the first is applied, in the order of locks.ts. */
export async function lockForWrites(
  scope: TransactionScope,
  writes: readonly ParsedWrite[],
): Promise<void> {
  const operations = getOperations(writes);
  const renamedUserIds = operations.flatMap((operation) =>
    operation.table === 'users' && operation.payload.displayName ? operation.callerId : [],
  );
  if (renamedUserIds.length > 0) {
    await acquireAdvisoryLock(scope, 'links', 'exclusive');
  } else if (operations.some(({ table }) => table === 'partners' || table === 'person_aliases')) {
    await acquireAdvisoryLock(scope, 'links', 'shared');
  }

  const viewedSessionIds = operations.flatMap((operation) =>
    operation.table === 'session_players' ? operation.payload.sessionId : [],
  );
  const viewedSessions = await findRows(scope, scope.database.Session, 'id', viewedSessionIds);
  const callerIds = [...new Set(writes.map((write) => write.callerId))];
  await lockAccounts(scope, callerIds, [
    ...viewedSessions.map((session) => session.creatorId),
    ...(await findLinkingOwnerIds(scope, renamedUserIds)),
  ]);
}
