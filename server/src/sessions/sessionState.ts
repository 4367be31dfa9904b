import {
  createDeletedError,
  createForbiddenError,
  createMissingRecordError,
  type SessionPayload,
} from '@dinkbook/core';

import type { TableWrite } from '../sync/writer';
import { applySessionPut, applyViewerPut, getViewerIds, type StoredSession } from './storedSession';

export type SessionWrite = TableWrite<'sessions' | 'session_players'>;

/** The stored records that session writes read and change, held in memory. */
export interface SessionState {
  sessions: Map<string, StoredSession>;
  deletedSessionIds: Set<string>;
  /** The nested ids in use: `player:<id>`, `roundRobin:<id>` and `match:<id>`. */
  nestedKeys: Set<string>;
  /** `ownerId` is set while a court is pending, and so visible to its author alone. */
  courts: ReadonlyMap<string, { ownerId: string | null }>;
  deletedCourtIds: ReadonlySet<string>;
  /** Deleted partners included. */
  partners: ReadonlyMap<string, { ownerId: string | null; linkedUserId: string | null }>;
}

export function getSessionId(write: SessionWrite): string {
  return write.table === 'session_players' ? write.payload.sessionId : write.payload.id;
}

function getNestedKeys(stored: StoredSession | undefined): string[] {
  if (!stored) return [];
  return [
    ...stored.players.map(({ id }) => `player:${id}`),
    ...(stored.roundRobin ? [`roundRobin:${stored.roundRobin.id}`] : []),
    ...stored.matches.map(({ id }) => `match:${id}`),
  ];
}

/**
 * A client can hold the id of a suggestion that was deleted since, or that it received in another
 * account's session. Such a session is stored with `courtText` alone.
 */
function resolveCourt(
  state: SessionState,
  payload: SessionPayload,
  callerId: string,
): SessionPayload {
  if (!payload.courtId) return payload;
  const court = state.courts.get(payload.courtId);
  if (court && (!court.ownerId || court.ownerId === callerId)) return payload;
  const isKnownId = court !== undefined || state.deletedCourtIds.has(payload.courtId);
  if (!isKnownId || !payload.courtText) throw createMissingRecordError('court', 'courtId');
  return { ...payload, courtId: null };
}

/** Returns the session as `write` leaves it, or undefined for a delete. */
function getNextSession(state: SessionState, write: SessionWrite, now: Date) {
  const { callerId } = write;
  const stored = state.sessions.get(getSessionId(write));
  if (write.table === 'sessions' && stored && stored.session.creatorId !== callerId) {
    throw createForbiddenError();
  }
  if (write.op === 'delete') return undefined;
  if (state.deletedSessionIds.has(getSessionId(write))) throw createDeletedError('session');

  if (write.table === 'session_players') {
    if (!stored || !getViewerIds(stored).includes(callerId)) {
      throw createMissingRecordError('session', 'sessionId');
    }
    return applyViewerPut(write.payload, stored, callerId);
  }
  return applySessionPut(resolveCourt(state, write.payload, callerId), stored, {
    creatorId: callerId,
    now,
    findPartner(partnerId) {
      const partner = state.partners.get(partnerId);
      return partner?.ownerId === callerId ? partner : undefined;
    },
  });
}

/**
 * Applies `write` to `state`, and returns the accounts whose view of the session changes.
 * Throws a RefusalError before it changes anything.
 */
export function applySessionWrite(state: SessionState, write: SessionWrite, now: Date): string[] {
  const sessionId = getSessionId(write);
  const stored = state.sessions.get(sessionId);
  const next = getNextSession(state, write, now);
  const storedKeys = getNestedKeys(stored);
  const nextKeys = getNestedKeys(next);
  if (nextKeys.some((key) => state.nestedKeys.has(key) && !storedKeys.includes(key))) {
    throw createForbiddenError();
  }

  for (const key of storedKeys) state.nestedKeys.delete(key);
  for (const key of nextKeys) state.nestedKeys.add(key);
  if (next) {
    state.sessions.set(sessionId, next);
  } else {
    state.sessions.delete(sessionId);
    state.deletedSessionIds.add(sessionId);
  }
  if (write.table === 'session_players') return [write.callerId];
  return [stored, next].flatMap((version) => (version ? getViewerIds(version) : []));
}
