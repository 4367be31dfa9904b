import type { Database } from '../db/database';
import type { ChangeRow } from '../db/models/sync';
import { queryRows, runTransaction, type TransactionScope } from '../db/queries';

/** Tells `userId` to read a record again. The record may be gone, or no longer visible to them. */
export type Change = Omit<ChangeRow, 'version'>;

export interface ChangeScope extends TransactionScope {
  addChanges: (changes: readonly Change[]) => void;
}

// The upsert locks each counter until the commit, so an account's versions become visible in
// ascending order and a cursor cannot skip one. Locking in id order rules out a deadlock.
const SAVE_CHANGES_SQL = `
  WITH pending AS (
    SELECT DISTINCT *
    FROM json_to_recordset($changes) AS ("userId" uuid, "tableName" synced_table, "recordId" uuid)
  ), counters AS (
    INSERT INTO change_counters (user_id, version)
    SELECT "userId", count(*) FROM pending GROUP BY "userId" ORDER BY "userId"
    ON CONFLICT (user_id) DO UPDATE SET version = change_counters.version + excluded.version
    RETURNING user_id, version
  )
  INSERT INTO changes (user_id, table_name, record_id, version)
  SELECT user_id, "tableName", "recordId",
    version + 1 - row_number() OVER (PARTITION BY user_id ORDER BY "tableName" DESC)
  FROM pending JOIN counters ON user_id = "userId"
  ON CONFLICT (record_id, table_name, user_id) DO UPDATE SET version = excluded.version`;

const SESSION_VIEWERS_SQL = `
  SELECT user_id AS "userId", 'sessions' AS "tableName", session_id AS "recordId"
  FROM session_players
  WHERE session_id = ANY($sessionIds) AND user_id IS NOT NULL AND position IS NOT NULL`;

async function saveChanges(scope: TransactionScope, changes: readonly Change[]): Promise<void> {
  if (changes.length === 0) return;
  await queryRows(scope, SAVE_CHANGES_SQL, { changes: JSON.stringify(changes) });
}

export function getOwnerChanges(
  tableName: Change['tableName'],
  rows: readonly { id: string; ownerId: string }[],
): Change[] {
  return rows.map((row) => ({ userId: row.ownerId, tableName, recordId: row.id }));
}

/** Returns a change of each session for each account that is now one of its players. */
export function findSessionChanges(scope: TransactionScope, sessionIds: readonly string[]) {
  return queryRows<Change>(scope, SESSION_VIEWERS_SQL, { sessionIds });
}

/** Like `runTransaction`, and saves the added changes in one statement before the commit. */
export function runChangeTransaction<Result>(
  database: Database,
  operation: (scope: ChangeScope) => Promise<Result>,
): Promise<Result> {
  return runTransaction(database, async (scope) => {
    const changeLists: (readonly Change[])[] = [];
    const result = await operation({
      ...scope,
      addChanges: (changes) => changeLists.push(changes),
    });
    await saveChanges(scope, changeLists.flat());
    return result;
  });
}
