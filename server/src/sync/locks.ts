// Every transaction takes its locks in this order, which is why none deadlocks:
//
// 1. The advisory lock "links". A write of a partner or an alias holds it shared. A change of an
//    account's identity (a new contact, a new name, deletion) holds it exclusively, so it sees
//    every partner that concerns it and no other can appear.
// 2. Rows of `users`, in id order, or the whole table.
// 3. Rows of other tables. Sessions and partners change only under their owner's lock.
// 4. Rows of `change_counters`, in id order, in the last statement.

import { queryRows, type TransactionScope } from '../db/queries';
import { findRows, indexById } from '../db/rows';
import { createAccountDeletedError } from '../http/errors';

const LOCK_ACCOUNTS_SQL = 'SELECT id FROM users WHERE id = ANY($ids) ORDER BY id FOR NO KEY UPDATE';

/** Throws a 401 RefusalError when one of `callerIds` was deleted in the meantime. */
export async function lockAccounts(
  scope: TransactionScope,
  callerIds: readonly string[],
  otherUserIds: readonly string[],
): Promise<void> {
  const ids = [...callerIds, ...otherUserIds];
  const users = indexById(await queryRows<{ id: string }>(scope, LOCK_ACCOUNTS_SQL, { ids }));
  if (!callerIds.every((id) => users.has(id))) throw createAccountDeletedError();
}

/** Waits for every running write and blocks new ones until the commit. Reads continue. */
export async function lockAllAccounts(scope: TransactionScope): Promise<void> {
  await queryRows(scope, 'LOCK TABLE users IN EXCLUSIVE MODE');
}

/** Returns the other accounts that can log a session with one of `userIds`. */
export async function findLinkingOwnerIds(
  scope: TransactionScope,
  userIds: readonly string[],
): Promise<string[]> {
  const partners = await findRows(scope, scope.database.Partner, 'linkedUserId', userIds);
  return partners.map((partner) => partner.ownerId);
}
