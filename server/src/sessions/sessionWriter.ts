import { saveTombstones } from '../sync/tombstones';
import type { Writer, WriteScope } from '../sync/writer';
import { loadSessionState } from './loadSessionState';
import { insertStoredSessions } from './sessionQueries';
import { applySessionWrite, getSessionId, type SessionWrite } from './sessionState';

export async function openSessionWriter(
  scope: WriteScope,
  writes: readonly SessionWrite[],
): Promise<Writer<SessionWrite>> {
  const { database, transaction } = scope;
  const state = await loadSessionState(scope, writes);
  const loadedIds = [...state.sessions.keys()];
  const changedIds = new Set<string>();

  return {
    applyWrite(write) {
      const recordId = getSessionId(write);
      const viewerIds = applySessionWrite(state, write, scope.now);
      changedIds.add(recordId);
      scope.addChanges(viewerIds.map((userId) => ({ userId, tableName: 'sessions', recordId })));
    },

    // A changed session is deleted and inserted whole. An upsert could overwrite a row that
    // another account committed under the same id a moment ago; an insert fails and is retried.
    async flushWrites() {
      const outdatedIds = loadedIds.filter((id) => changedIds.has(id));
      if (outdatedIds.length > 0) {
        await database.Session.destroy({ where: { id: outdatedIds }, transaction });
      }
      const changedSessions = [...changedIds].flatMap((id) => state.sessions.get(id) ?? []);
      await insertStoredSessions(scope, changedSessions);
      await saveTombstones(scope, 'sessions', [...state.deletedSessionIds]);
    },
  };
}
