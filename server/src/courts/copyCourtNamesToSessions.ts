import { acquireAdvisoryLock, queryRows, type TransactionScope } from '../db/queries';

const COPY_NAMES_SQL = `
  UPDATE sessions SET court_text = courts.name
  FROM courts
  WHERE courts.id = sessions.court_id AND courts.id = ANY($courtIds)
  RETURNING sessions.id`;

/** Sets `court_text` of the sessions at these courts to the court's name, and returns their ids. */
export async function copyCourtNamesToSessions(
  scope: TransactionScope,
  courtIds: string[],
): Promise<string[]> {
  if (courtIds.length === 0) return [];
  // Every session write and every new link takes this lock, so none can add a session or a
  // viewer between this update and the commit.
  await acquireAdvisoryLock(scope, 'links', 'exclusive');
  const sessions = await queryRows<{ id: string }>(scope, COPY_NAMES_SQL, { courtIds });
  return sessions.map((session) => session.id);
}
