import type { WriteOperation } from '@dinkbook/core';

import { findRows } from '../db/batches';
import { acquireAdvisoryLock } from '../db/queries';
import { findLinkingOwnerIds, lockAccounts } from './locks';
import type { WriteScope } from './writer';

/** Takes every lock that `writes` need before the first is applied, in the order of locks.ts. */
export async function lockForWrites(
  scope: WriteScope,
  writes: readonly WriteOperation[],
): Promise<void> {
  const renamesCaller = writes.some(
    (write) => write.table === 'users' && write.payload.displayName,
  );
  if (renamesCaller) {
    await acquireAdvisoryLock(scope, 'links', 'exclusive');
  } else if (writes.some(({ table }) => table === 'partners' || table === 'person_aliases')) {
    await acquireAdvisoryLock(scope, 'links', 'shared');
  }

  const viewedSessionIds = writes.flatMap((write) =>
    write.table === 'session_players' ? write.payload.sessionId : [],
  );
  const viewedSessions = await findRows(scope, scope.database.Session, 'id', viewedSessionIds);
  await lockAccounts(scope, scope.callerId, [
    ...viewedSessions.map((session) => session.creatorId),
    ...(renamesCaller ? await findLinkingOwnerIds(scope, scope.callerId) : []),
  ]);
}
