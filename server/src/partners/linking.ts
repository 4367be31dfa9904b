import { isReplacedByLink, type Contact } from '@dinkbook/core';
import { Op } from 'sequelize';

import { queryRows } from '../db/queries';
import { findSessionIds } from '../sessions/sessionQueries';
import {
  findSessionChanges,
  getOwnerChanges,
  type Change,
  type ChangeScope,
} from '../sync/changes';
import { lockAccounts } from '../sync/locks';

// The state that the previous account kept on the row must not reach the next one.
const RELINK_PLAYERS_SQL = `
  WITH relinked AS (
    UPDATE session_players
    SET user_id = linked_user_id, hidden = DEFAULT, health_written = DEFAULT,
      health_opt_out = DEFAULT, health_workout_id = DEFAULT, health_workout_interval = DEFAULT
    FROM partners
    WHERE partners.id = partner_id AND partner_id = ANY($partnerIds)
      AND user_id IS DISTINCT FROM linked_user_id
    RETURNING user_id, session_id, position
  )
  SELECT user_id AS "userId", 'sessions' AS "tableName", session_id AS "recordId"
  FROM relinked WHERE user_id IS NOT NULL AND position IS NOT NULL`;

/** Carries the stored names and links of `partners` into their past sessions. */
export async function updatePartnerSessions(
  scope: ChangeScope,
  partners: readonly { id: string }[],
): Promise<void> {
  if (partners.length === 0) return;
  const partnerIds = partners.map((partner) => partner.id);
  const sessionIds = await findSessionIds(scope, { partnerId: partnerIds });
  // Read before the update, so that an account that loses the sessions is told as well.
  scope.addChanges(await findSessionChanges(scope, sessionIds));
  scope.addChanges(await queryRows<Change>(scope, RELINK_PLAYERS_SQL, { partnerIds }));
}

/**
 * Links the partners that have `contact` to the account that has verified it, and locks that
 * account. The caller must hold the "links" lock exclusively.
 */
export async function linkPartners(
  scope: ChangeScope,
  userId: string,
  contact: Contact,
): Promise<void> {
  const { database, transaction } = scope;
  const linkSource = 'email' in contact ? 'email' : 'phone';
  const candidates = await database.Partner.findAll({
    where: { ...contact, ownerId: { [Op.ne]: userId } },
    transaction,
  });
  const partners = candidates.filter((partner) =>
    isReplacedByLink(partner, { linkedUserId: userId, linkSource }),
  );
  const ownerIds = partners.map((partner) => partner.ownerId);
  await lockAccounts(scope, [userId], ownerIds);
  if (partners.length === 0) return;

  await database.Partner.update(
    { linkedUserId: userId, linkSource },
    { where: { id: partners.map((partner) => partner.id) }, transaction },
  );
  scope.addChanges(getOwnerChanges('partners', partners));
  await updatePartnerSessions(scope, partners);
}
