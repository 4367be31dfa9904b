import { FORMER_PARTNER_NAME, FORMER_PLAYER_NAME } from '../contacts';
import type { RoundRobin, SessionKind, ViewerSessionState } from '../wire/records';
import type { SessionPayload, SessionPlayerPayload } from '../wire/sync';
import {
  createForbiddenError,
  createInvalidInputError,
  createMissingRecordError,
  RefusalError,
} from './RefusalError';

export type PlayerIdentity = Pick<SessionPlayerPayload, 'partnerId' | 'userId'>;

export interface PlayerResolutionContext {
  creatorId: string;
  storedPlayers: readonly (PlayerIdentity & { id: string })[];
  /** Finds one of the creator's partners, deleted ones included. */
  findPartner: (partnerId: string) => { linkedUserId: string | null } | undefined;
}

interface PlayerNames {
  /** The linked account's display name. */
  displayName: string | null;
  /** The creator's name for the partner, or null once that partner is deleted. */
  partnerName: string | null;
}

export const ROUND_ROBIN_ENDED = 'round_robin_ended';

export const DEFAULT_VIEWER_STATE: ViewerSessionState = {
  hidden: false,
  healthWritten: false,
  healthOptOut: false,
  healthWorkoutId: null,
  healthWorkoutInterval: null,
};

/** Refuses an edit that changes a session's kind or reopens an ended round robin. */
export function assertSessionEditAllowed(
  payload: SessionPayload,
  stored: { kind: SessionKind; roundRobin: Pick<RoundRobin, 'state'> | null },
): void {
  if (payload.kind !== stored.kind) {
    throw createInvalidInputError(`kind must stay "${stored.kind}"`, 'kind');
  }
  if (payload.roundRobin?.state === 'in_progress' && stored.roundRobin?.state !== 'in_progress') {
    throw new RefusalError({
      status: 409,
      error: ROUND_ROBIN_ENDED,
      message: 'This round robin has already ended.',
      field: 'roundRobin.state',
    });
  }
}

function resolveIdentity(
  { id, partnerId, userId }: SessionPlayerPayload,
  { creatorId, storedPlayers, findPartner }: PlayerResolutionContext,
): PlayerIdentity {
  const stored = storedPlayers.find((player) => player.id === id);
  if (stored) return { partnerId: stored.partnerId, userId: stored.userId };
  if (partnerId) {
    const partner = findPartner(partnerId);
    if (!partner) throw createMissingRecordError('partner', 'players');
    return { partnerId, userId: partner.linkedUserId };
  }
  if (!userId) throw createInvalidInputError('A new player needs userId or partnerId', 'players');
  if (userId !== creatorId) throw createForbiddenError('players');
  return { partnerId: null, userId };
}

/** Returns `players` with the ids to store: a stored row keeps its own, whatever was sent. */
export function resolveSessionPlayers(
  players: readonly SessionPlayerPayload[],
  context: PlayerResolutionContext,
): SessionPlayerPayload[] {
  const resolved = players.map((player) => ({ ...player, ...resolveIdentity(player, context) }));
  if (!resolved.some((player) => player.userId === context.creatorId)) {
    throw createInvalidInputError('players must include the creator', 'players');
  }
  if (hasDuplicates(resolved.map((player) => player.partnerId ?? player.userId))) {
    throw createInvalidInputError('A player can be in a session only once.', 'players');
  }
  return resolved;
}

export function hasDuplicates(ids: readonly (string | null)[]): boolean {
  const presentIds = ids.filter((id) => id !== null);
  return new Set(presentIds).size < presentIds.length;
}

/** The creator never receives a partner's display name, which a guessed e-mail would reveal. */
export function getPlayerName(
  { partnerId, userId }: PlayerIdentity,
  { displayName, partnerName }: PlayerNames,
  isViewerCreator: boolean,
): string | null {
  if (!partnerId) return userId ? displayName : FORMER_PLAYER_NAME;
  const creatorsName = partnerName ?? FORMER_PARTNER_NAME;
  return isViewerCreator ? creatorsName : (displayName ?? creatorsName);
}
