import { acquireAdvisoryLock, queryRows, type TransactionScope } from '../db/queries';

const LOCK_COURTS_SQL = 'SELECT id FROM courts WHERE id = ANY($courtIds) FOR UPDATE';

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
  // Until the commit, the first lock keeps a new link from adding a viewer, and the second, which
  // conflicts with foreign key checks, keeps a write from adding a session at these courts.
  await acquireAdvisoryLock(scope, 'links', 'exclusive');
  await queryRows(scope, LOCK_COURTS_SQL, { courtIds });
  const sessions = await queryRows<{ id: string }>(scope, COPY_NAMES_SQL, { courtIds });
  return sessions.map((session) => session.id);
}
