import { DEFAULT_VIEWER_STATE, NO_LINK } from '@dinkbook/core';
import { Op } from 'sequelize';

import { deletePendingCourts } from '../courts/deletePendingCourts';
import { acquireAdvisoryLock } from '../db/queries';
import { findRows } from '../db/rows';
import type { ServerDependencies } from '../dependencies';
import { describeError } from '../logger';
import { deleteAliases } from '../partners/aliasWriter';
import { findSessionIds } from '../sessions/sessionQueries';
import {
  findSessionChanges,
  getOwnerChanges,
  runChangeTransaction,
  type ChangeScope,
} from '../sync/changes';
import { findLinkingOwnerIds, lockAccounts } from '../sync/locks';
import { saveTombstones } from '../sync/tombstones';

/** Deletes the account's own sessions, and makes it "Former player" in those of others. */
async function removeFromSessions(scope: ChangeScope, userId: string): Promise<void> {
  const { database, transaction } = scope;
  const changes = await findSessionChanges(scope, await findSessionIds(scope, { userId }));
  scope.addChanges(changes.filter((change) => change.userId !== userId));
  const ownSessionIds = await findSessionIds(scope, { userId, partnerId: null });
  await saveTombstones(scope, 'sessions', ownSessionIds);
  await database.Session.destroy({ where: { creatorId: userId }, transaction });
  await database.SessionPlayer.update(
    { userId: null, partnerId: null, ...DEFAULT_VIEWER_STATE },
    { where: { userId }, transaction },
  );
}

/** Ends the links of others' partners to the account, and others' aliases of its partners. */
async function removeFromPartners(scope: ChangeScope, userId: string): Promise<void> {
  const { database, transaction } = scope;
  const [, unlinkedPartners] = await database.Partner.update(NO_LINK, {
    where: { linkedUserId: userId },
    returning: true,
    transaction,
  });
  scope.addChanges(getOwnerChanges('partners', unlinkedPartners));
  const ownPartners = await findRows(scope, database.Partner, 'ownerId', [userId]);
  await deleteAliases(scope, {
    fromPartnerId: ownPartners.map((partner) => partner.id),
    ownerId: { [Op.ne]: userId },
  });
}

export async function deleteAccount(
  { database, apple, logger }: ServerDependencies,
  userId: string,
): Promise<void> {
  const { appleRefreshToken } = await runChangeTransaction(database, async (scope) => {
    const { transaction } = scope;
    await acquireAdvisoryLock(scope, 'links', 'exclusive');
    await lockAccounts(scope, [userId], await findLinkingOwnerIds(scope, [userId]));
    await removeFromSessions(scope, userId);
    await removeFromPartners(scope, userId);
    await deletePendingCourts(scope, { addedBy: userId });
    const user = await database.User.findByPk(userId, { rejectOnEmpty: true, transaction });
    await user.destroy({ transaction });
    return user;
  });

  // An outage at Apple must not keep a user from deleting their account.
  try {
    if (appleRefreshToken) await apple?.revokeToken(appleRefreshToken);
  } catch (error) {
    logger.error({ error: describeError(error) }, 'Apple token revocation failed');
  }
}
