import type { Session } from '@dinkbook/core';
import type { WhereOptions } from 'sequelize';

import { createRowBatch, findRows, indexById, insertRowBatches } from '../db/rows';
import type { SessionPlayerRow } from '../db/models/sessions';
import type { TransactionScope } from '../db/queries';
import { toSessionRecord } from './sessionRecord';
import { getViewerIds, type StoredSession } from './storedSession';

/** Returns the sessions that have a player row matching `where`. */
export async function findSessionIds(
  { database, transaction }: TransactionScope,
  where: WhereOptions<SessionPlayerRow>,
): Promise<string[]> {
  const players = await database.SessionPlayer.findAll({
    attributes: ['sessionId'],
    where,
    raw: true,
    transaction,
  });
  return players.map((player) => player.sessionId);
}

/** Returns the sessions that exist among `sessionIds`, by id. */
export async function findStoredSessions(
  scope: TransactionScope,
  sessionIds: readonly string[],
): Promise<Map<string, StoredSession>> {
  const { Session, SessionPlayer, RoundRobin, Match } = scope.database;
  const bySessionId = new Map<string, StoredSession>();
  const byRoundRobinId = new Map<string, StoredSession>();
  for (const session of await findRows(scope, Session, 'id', sessionIds)) {
    bySessionId.set(session.id, { session, players: [], roundRobin: null, matches: [] });
  }
  for (const player of await findRows(scope, SessionPlayer, 'sessionId', sessionIds)) {
    bySessionId.get(player.sessionId)?.players.push(player);
  }
  for (const roundRobin of await findRows(scope, RoundRobin, 'sessionId', sessionIds)) {
    const stored = bySessionId.get(roundRobin.sessionId);
    if (!stored) continue;
    stored.roundRobin = roundRobin;
    byRoundRobinId.set(roundRobin.id, stored);
  }
  for (const match of await findRows(scope, Match, 'roundRobinId', [...byRoundRobinId.keys()])) {
    byRoundRobinId.get(match.roundRobinId)?.matches.push(match);
  }
  return bySessionId;
}

/** Returns the sessions among `sessionIds` in which `viewerId` is a player. */
export async function findVisibleSessions(
  scope: TransactionScope,
  viewerId: string,
  sessionIds: readonly string[],
): Promise<Session[]> {
  const { User, Partner, Court } = scope.database;
  const storedSessions = [...(await findStoredSessions(scope, sessionIds)).values()].filter(
    (stored) => getViewerIds(stored).includes(viewerId),
  );
  const players = storedSessions.flatMap((stored) => stored.players);
  const userIds = players.map((player) => player.userId);
  const partnerIds = players.map((player) => player.partnerId);
  const courtIds = storedSessions.map(({ session }) => session.courtId);
  const names = {
    users: indexById(await findRows(scope, User, 'id', userIds)),
    partners: indexById(await findRows(scope, Partner, 'id', partnerIds)),
    courts: indexById(await findRows(scope, Court, 'id', courtIds)),
  };
  return storedSessions.map((stored) => toSessionRecord(stored, viewerId, names));
}

export function insertStoredSessions(
  scope: TransactionScope,
  storedSessions: readonly StoredSession[],
): Promise<void> {
  const { Session, SessionPlayer, RoundRobin, Match } = scope.database;
  const sessions = storedSessions.map((stored) => stored.session);
  const players = storedSessions.flatMap((stored) => stored.players);
  const roundRobins = storedSessions.flatMap((stored) => stored.roundRobin ?? []);
  const matches = storedSessions.flatMap((stored) => stored.matches);
  return insertRowBatches(scope, [
    createRowBatch(Session, sessions),
    createRowBatch(SessionPlayer, players),
    createRowBatch(RoundRobin, roundRobins),
    createRowBatch(Match, matches),
  ]);
}
