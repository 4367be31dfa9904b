import {
  getPlayerName,
  type RoundRobin,
  type Session,
  type SessionPlayer,
  type ViewerSessionState,
} from '@dinkbook/core';

import type { SessionPlayerRow } from '../db/models/sessions';
import type { StoredSession } from './storedSession';

/** The named records that sessions refer to, by id. */
interface NameSources {
  users: ReadonlyMap<string | null, { displayName: string | null }>;
  partners: ReadonlyMap<string | null, { name: string | null }>;
  courts: ReadonlyMap<string | null, { name: string }>;
}

/** A row added after the viewer's last put has the defaults, so any other value is the latest. */
function mergeViewerState(rows: readonly SessionPlayerRow[]): ViewerSessionState {
  return {
    hidden: rows.some((row) => row.hidden),
    healthWritten: rows.some((row) => row.healthWritten),
    healthOptOut: rows.some((row) => row.healthOptOut),
    healthWorkoutId: rows.map((row) => row.healthWorkoutId).find(Boolean) ?? null,
    healthWorkoutInterval: rows.map((row) => row.healthWorkoutInterval).find(Boolean) ?? null,
  };
}

function toPlayerRecord(
  row: SessionPlayerRow,
  names: NameSources,
  isViewerCreator: boolean,
): SessionPlayer {
  const { id, partnerId, userId, opponent } = row;
  const displayName = names.users.get(userId)?.displayName ?? null;
  const partnerName = names.partners.get(partnerId)?.name ?? null;
  const name = getPlayerName(row, { displayName, partnerName }, isViewerCreator);
  const partnerDeleted = partnerId !== null && partnerName === null;
  return { id, name, partnerId, userId, partnerDeleted, opponent };
}

function toRoundRobinRecord({ roundRobin, matches }: StoredSession): RoundRobin | null {
  if (!roundRobin) return null;
  return {
    id: roundRobin.id,
    state: roundRobin.state,
    lastScoredAt: roundRobin.lastScoredAt?.toISOString() ?? null,
    matches: matches
      .map(({ id, order, sideA, sideB, scoreA, scoreB }) => ({
        id,
        order,
        sideA,
        sideB,
        scoreA,
        scoreB,
      }))
      .sort((left, right) => left.order - right.order),
  };
}

/** Returns the session as `viewerId` receives it. */
export function toSessionRecord(
  stored: StoredSession,
  viewerId: string,
  names: NameSources,
): Session {
  const { session, players } = stored;
  return {
    ...session,
    ...mergeViewerState(players.filter((row) => row.userId === viewerId)),
    courtName: names.courts.get(session.courtId)?.name ?? session.courtText,
    startedAt: session.startedAt.toISOString(),
    createdAt: session.createdAt.toISOString(),
    updatedAt: session.updatedAt.toISOString(),
    players: players
      .filter((row) => row.position !== null)
      .sort((left, right) => Number(left.position) - Number(right.position))
      .map((row) => toPlayerRecord(row, names, session.creatorId === viewerId)),
    roundRobin: toRoundRobinRecord(stored),
  };
}
