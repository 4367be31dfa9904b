import { indexById } from '../db/batches';
import { queryRows } from '../db/queries';
import type { WriteScope } from '../sync/writer';
import { findStoredSessions } from './sessionQueries';
import { getSessionId, type SessionState, type SessionWrite } from './sessionState';

interface Reference {
  kind: 'session' | 'tombstone' | 'court' | 'partner' | 'player' | 'roundRobin' | 'match';
  id: string;
  linkedUserId: string | null;
}

const REFERENCES_SQL = `
  SELECT 'partner' AS kind, id, linked_user_id AS "linkedUserId" FROM partners
    WHERE id = ANY($partnerIds) AND owner_id = $callerId
  UNION ALL SELECT 'court', id, NULL FROM courts
    WHERE id = ANY($courtIds) AND (status = 'approved' OR added_by = $callerId)
  UNION ALL SELECT 'tombstone', record_id, NULL FROM tombstones
    WHERE record_id = ANY($sessionIds) AND table_name = 'sessions'
  UNION ALL SELECT 'session', id, NULL FROM sessions WHERE id = ANY($sessionIds)
  UNION ALL SELECT 'player', id, NULL FROM session_players WHERE id = ANY($playerIds)
  UNION ALL SELECT 'roundRobin', id, NULL FROM round_robins WHERE id = ANY($roundRobinIds)
  UNION ALL SELECT 'match', id, NULL FROM matches WHERE id = ANY($matchIds)`;

/** Loads every record that `writes` name. New sessions alone cost one query. */
export async function loadSessionState(
  scope: WriteScope,
  writes: readonly SessionWrite[],
): Promise<SessionState> {
  const payloads = writes.flatMap((write) =>
    write.table === 'sessions' && write.op === 'put' ? write.payload : [],
  );
  const players = payloads.flatMap((payload) => payload.players);
  const roundRobins = payloads.flatMap((payload) => payload.roundRobin ?? []);
  const references = await queryRows<Reference>(scope, REFERENCES_SQL, {
    callerId: scope.callerId,
    sessionIds: writes.map(getSessionId),
    courtIds: payloads.flatMap((payload) => payload.courtId ?? []),
    partnerIds: [...new Set(players.flatMap((player) => player.partnerId ?? []))],
    playerIds: players.map((player) => player.id),
    roundRobinIds: roundRobins.map((roundRobin) => roundRobin.id),
    matchIds: roundRobins.flatMap(({ matches }) => matches.map((match) => match.id)),
  });

  const selectReferences = (...kinds: Reference['kind'][]) =>
    references.filter(({ kind }) => kinds.includes(kind));
  const selectIds = (kind: Reference['kind']) => selectReferences(kind).map(({ id }) => id);
  return {
    sessions: await findStoredSessions(scope, selectIds('session')),
    deletedSessionIds: new Set(selectIds('tombstone')),
    nestedKeys: new Set(
      selectReferences('player', 'roundRobin', 'match').map(({ kind, id }) => `${kind}:${id}`),
    ),
    courtIds: new Set(selectIds('court')),
    partners: indexById(selectReferences('partner')),
  };
}
