import {
  assertSessionEditAllowed,
  DEFAULT_VIEWER_STATE,
  getPlayerName,
  NO_LINK,
  RefusalError,
  resolveSessionPlayers,
  type Session,
  type SessionPayload,
  type SessionPlayer,
  type SessionPlayerPayload,
} from '@dinkbook/core';

import { hasDeletion, type PendingWrite } from '../pendingWrites';
import { replayPartner, replayPartnerPuts } from './replayPartner';
import type { ReplaySource } from './ReplaySource';
import { replayUser } from './replayUser';

/** Builds the viewer's own row, or the row of one of their partners. */
function buildPlayer(source: ReplaySource, player: SessionPlayerPayload): SessionPlayer {
  const { id, partnerId, opponent } = player;
  const partner = partnerId ? replayPartner(source, partnerId) : undefined;
  const link = partnerId ? replayPartnerPuts(source, partnerId) : undefined;
  const identity = { partnerId, userId: link ? link.linkedUserId : player.userId };
  const names = { displayName: replayUser(source).displayName, partnerName: partner?.name ?? null };
  return {
    id,
    name: getPlayerName(identity, names, true),
    ...identity,
    partnerDeleted: partnerId !== null && !partner,
    opponent,
  };
}

/** Returns the session as the server would store it. Throws the RefusalError that it would give. */
export function applySessionPut(
  source: ReplaySource,
  session: Session | undefined,
  payload: SessionPayload,
  savedAt: string,
): Session {
  if (session) assertSessionEditAllowed(payload, session);
  const creatorId = source.serverCopy.user.id;
  const players = resolveSessionPlayers(payload.players, {
    creatorId,
    storedPlayers: session?.players ?? [],
    // The server copy holds no deleted partners, and the server accepts those.
    findPartner: (partnerId) => replayPartnerPuts(source, partnerId) ?? NO_LINK,
  });
  const keepsDirectoryCourt = payload.courtId !== null && payload.courtId === session?.courtId;
  return {
    ...DEFAULT_VIEWER_STATE,
    creatorId,
    createdAt: savedAt,
    ...session,
    ...payload,
    courtName: keepsDirectoryCourt ? session.courtName : payload.courtText,
    updatedAt: savedAt,
    players: players.map((player) => buildPlayer(source, player)),
  };
}

function replayPuts(source: ReplaySource, sessionId: string): Session | undefined {
  let session = source.serverCopy.sessions.getRecord(sessionId);
  for (const { write, queuedAt } of source.queue.getRecordWrites(sessionId)) {
    if (write.table !== 'sessions' || write.op !== 'put') continue;
    try {
      session = applySessionPut(source, session, write.payload, queuedAt);
    } catch (error) {
      // A pull has made the write impossible, as when another device ended the round robin.
      if (!(error instanceof RefusalError)) throw error;
    }
  }
  return session;
}

function applyViewerChanges(session: Session, { write }: PendingWrite): Session {
  if (write.table !== 'session_players') return session;
  const { sessionId: id, ...changes } = write.payload;
  return { ...session, ...changes, id };
}

/** Shows a queued change of a partner, or of the viewer's name, in a stored row. */
function replayPlayer(source: ReplaySource, player: SessionPlayer): SessionPlayer {
  const isQueued = (id: string | null) => id !== null && source.queue.hasRecordWrites(id);
  if (isQueued(player.partnerId)) return buildPlayer(source, player);
  if (!isQueued(player.userId)) return player;
  return { ...player, name: replayUser(source).displayName ?? player.name };
}

function applyPlayerChanges(source: ReplaySource, session: Session): Session {
  if (session.players.every((player) => replayPlayer(source, player) === player)) return session;
  return { ...session, players: session.players.map((player) => replayPlayer(source, player)) };
}

export function replaySession(source: ReplaySource, sessionId: string): Session | undefined {
  const writes = source.queue.getRecordWrites(sessionId);
  const session = hasDeletion(writes) ? undefined : replayPuts(source, sessionId);
  // The viewer's changes come after every put, because a replacing put moves behind them.
  return session && applyPlayerChanges(source, writes.reduce(applyViewerChanges, session));
}
