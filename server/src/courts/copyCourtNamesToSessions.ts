import { queryRows } from '../db/queries';
import { findSessionChanges, type ChangeScope } from '../sync/changes';

const COPY_NAMES_SQL = `
  UPDATE sessions SET court_text = courts.name
  FROM courts
  WHERE courts.id = sessions.court_id AND courts.id = ANY($courtIds)
  RETURNING sessions.id`;

/**
 * Sets `court_text` of the sessions at `courtIds` to the court's name. Any account can own such a
 * session or be about to save one, so the caller must have called `lockAllAccounts`.
 */
export async function copyCourtNamesToSessions(
  scope: ChangeScope,
  courtIds: string[],
): Promise<void> {
  const sessions = await queryRows<{ id: string }>(scope, COPY_NAMES_SQL, { courtIds });
  const sessionIds = sessions.map((session) => session.id);
  scope.addChanges(await findSessionChanges(scope, sessionIds));
}
