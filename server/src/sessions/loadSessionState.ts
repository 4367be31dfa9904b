import { indexById } from '../db/rows';
import { queryRows } from '../db/queries';
import type { WriteScope } from '../sync/writer';
import { findStoredSessions } from './sessionQueries';
import { getSessionId, type SessionState, type SessionWrite } from './sessionState';

interface Reference {
  kind:
    | 'session'
    | 'deletedSession'
    | 'court'
    | 'deletedCourt'
    | 'partner'
    | 'player'
    | 'roundRobin'
    | 'match';
  id: string;
  ownerId: string | null;
  linkedUserId: string | null;
}

const REFERENCES_SQL = `
  SELECT 'partner' AS kind, id, owner_id AS "ownerId", linked_user_id AS "linkedUserId"
    FROM partners WHERE id = ANY($partnerIds)
  UNION ALL SELECT 'court', id, CASE status WHEN 'pending' THEN added_by END, NULL
    FROM courts WHERE id = ANY($courtIds)
  UNION ALL SELECT 'deletedCourt', record_id, NULL, NULL
    FROM tombstones WHERE record_id = ANY($courtIds) AND table_name = 'courts'
  UNION ALL SELECT 'deletedSession', record_id, NULL, NULL
    FROM tombstones WHERE record_id = ANY($sessionIds) AND table_name = 'sessions'
  UNION ALL SELECT 'session', id, NULL, NULL FROM sessions WHERE id = ANY($sessionIds)
  UNION ALL SELECT 'player', id, NULL, NULL FROM session_players WHERE id = ANY($playerIds)
  UNION ALL SELECT 'roundRobin', id, NULL, NULL FROM round_robins WHERE id = ANY($roundRobinIds)
  UNION ALL SELECT 'match', id, NULL, NULL FROM matches WHERE id = ANY($matchIds)`;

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
    deletedSessionIds: new Set(selectIds('deletedSession')),
    nestedKeys: new Set(
      selectReferences('player', 'roundRobin', 'match').map(({ kind, id }) => `${kind}:${id}`),
    ),
    courts: indexById(selectReferences('court')),
    deletedCourtIds: new Set(selectIds('deletedCourt')),
    partners: indexById(selectReferences('partner')),
  };
}
