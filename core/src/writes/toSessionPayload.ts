import type { Session } from '../wire/records';
import type { SessionPayload } from '../wire/sync';

/** Returns the payload that, when put, leaves `session` unchanged. */
export function toSessionPayload(session: Session): SessionPayload {
  return {
    id: session.id,
    kind: session.kind,
    courtId: session.courtId,
    courtText: session.courtText,
    startedAt: session.startedAt,
    utcOffsetMin: session.utcOffsetMin,
    durationMin: session.durationMin,
    setsWon: session.setsWon,
    setsLost: session.setsLost,
    players: session.players.map(({ id, partnerId, userId, opponent }) => ({
      id,
      partnerId,
      // The server alone decides which account a partner's row is linked to.
      userId: partnerId ? null : userId,
      opponent,
    })),
    roundRobin: session.roundRobin,
  };
}
