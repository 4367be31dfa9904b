// Every transaction takes its locks in this order, which is why none deadlocks:
//
// 1. The advisory lock "links". A write of a partner or an alias holds it shared. A change of an
//    account's identity (a new contact, a new name, deletion) holds it exclusively, so it sees
//    every partner that concerns it and no other can appear.
// 2. Rows of `users`, in id order. Sessions and partners change only under their owner's lock.
// 3. Rows of `change_counters`, in id order, in the last statement.

import { queryRows, type TransactionScope } from '../db/queries';
import { createUnauthorizedError } from '../http/errors';

const LOCK_ACCOUNTS_SQL = 'SELECT id FROM users WHERE id = ANY($ids) ORDER BY id FOR NO KEY UPDATE';

/** Throws a 401 RefusalError when the account `userId` was deleted in the meantime. */
export async function lockAccounts(
  scope: TransactionScope,
  userId: string,
  otherUserIds: readonly string[],
): Promise<void> {
  const ids = [userId, ...otherUserIds];
  const users = await queryRows<{ id: string }>(scope, LOCK_ACCOUNTS_SQL, { ids });
  if (!users.some((user) => user.id === userId)) throw createUnauthorizedError();
}

/** Returns the other accounts that can log a session with `userId`. */
export async function findLinkingOwnerIds(
  { database, transaction }: TransactionScope,
  userId: string,
): Promise<string[]> {
  const partners = await database.Partner.findAll({
    attributes: ['ownerId'],
    where: { linkedUserId: userId },
    transaction,
  });
  return partners.map((partner) => partner.ownerId);
}
