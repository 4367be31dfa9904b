import type { SetRecord } from './stats/types';
import type { Session, SessionPlayer } from './wire/records';

/** The creator gets the entered sets and an opponent the mirror image. Others get null. */
export function getCasualSets(session: Session, player: SessionPlayer): SetRecord | null {
  if (session.setsWon === null && session.setsLost === null) return null;
  const setsWon = session.setsWon ?? 0;
  const setsLost = session.setsLost ?? 0;
  if (player.userId === session.creatorId) return { won: setsWon, lost: setsLost };
  return player.opponent ? { won: setsLost, lost: setsWon } : null;
}
