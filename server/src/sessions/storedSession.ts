import {
  assertSessionEditAllowed,
  DEFAULT_VIEWER_STATE,
  isScored,
  resolveSessionPlayers,
  type PlayerResolutionContext,
  type SessionPayload,
  type ViewerSessionPayload,
} from '@dinkbook/core';

import type { MatchRow, RoundRobinRow, SessionPlayerRow, SessionRow } from '../db/models/sessions';

/** All the rows of one session. */
export interface StoredSession {
  session: SessionRow;
  players: SessionPlayerRow[];
  roundRobin: RoundRobinRow | null;
  matches: MatchRow[];
}

interface SessionPutContext extends Omit<PlayerResolutionContext, 'storedPlayers'> {
  now: Date;
}

export function getViewerIds({ players }: StoredSession): string[] {
  return players.flatMap(({ userId, position }) => (userId && position !== null ? userId : []));
}

/** A removed row stays when it holds something that adding the player again must not undo. */
function isRetainedAfterRemoval({ hidden, partnerId, userId }: SessionPlayerRow): boolean {
  return hidden || (partnerId === null && userId === null);
}

function createPlayerRows(
  payload: SessionPayload,
  storedPlayers: readonly SessionPlayerRow[],
  context: SessionPutContext,
): SessionPlayerRow[] {
  const players = resolveSessionPlayers(payload.players, { ...context, storedPlayers });
  const currentRows = players.map((player, position) => ({
    ...(storedPlayers.find(({ id }) => id === player.id) ?? DEFAULT_VIEWER_STATE),
    ...player,
    sessionId: payload.id,
    position,
  }));
  const removedRows = storedPlayers
    .filter((row) => isRetainedAfterRemoval(row) && !players.some(({ id }) => id === row.id))
    .map((row) => ({ ...row, position: null }));
  return [...currentRows, ...removedRows];
}

/** Returns the rows that a put leaves. Throws a RefusalError. */
export function applySessionPut(
  payload: SessionPayload,
  stored: StoredSession | undefined,
  context: SessionPutContext,
): StoredSession {
  const { creatorId, now } = context;
  if (stored) {
    assertSessionEditAllowed(payload, { kind: stored.session.kind, roundRobin: stored.roundRobin });
  }
  const { players, roundRobin, ...fields } = payload;
  return {
    session: {
      ...fields,
      creatorId,
      startedAt: new Date(fields.startedAt),
      createdAt: stored?.session.createdAt ?? now,
      updatedAt: now,
    },
    players: createPlayerRows(payload, stored?.players ?? [], context),
    roundRobin: roundRobin && {
      id: roundRobin.id,
      sessionId: payload.id,
      playerCount: players.length,
      state: roundRobin.state,
      lastScoredAt: roundRobin.lastScoredAt ? new Date(roundRobin.lastScoredAt) : null,
    },
    matches:
      roundRobin?.matches.map((match) => ({
        ...match,
        roundRobinId: roundRobin.id,
        state: isScored(match) ? 'scored' : 'pending',
      })) ?? [],
  };
}

/** Sets the viewer's state on each of their rows, removed ones included. */
export function applyViewerPut(
  payload: ViewerSessionPayload,
  stored: StoredSession,
  viewerId: string,
): StoredSession {
  return {
    ...stored,
    players: stored.players.map((row) => (row.userId === viewerId ? { ...row, ...payload } : row)),
  };
}
