import { DAY_MS, type Session } from '@dinkbook/core';

import type { Clock } from '../../platform/clock';
import type { AccountStore } from '../types';
import { qualifiesForWorkout } from './workoutIntervals';

export interface SessionChange {
  sessionId: string;
  /** True when the session came to qualify by a save on this device, with Health sync on. */
  needsFirstWorkout: boolean;
}

/**
 * Reports the ended sessions that concern Health, at once and then as they change. Scores of a
 * running round robin leave `endedSessions` untouched, so they cost one comparison.
 */
export function watchSessionChanges(
  store: AccountStore,
  clock: Clock,
  onChanges: (changes: SessionChange[]) => void,
): () => void {
  let previousSessions = store.getSnapshot().endedSessions;

  function describeChange(session: Session, didQualify: boolean): SessionChange {
    const { user, syncStates } = store.getSnapshot();
    const isLocalSave = user.healthSync && syncStates.has(session.id);
    return {
      sessionId: session.id,
      needsFirstWorkout: isLocalSave && !didQualify && qualifiesForWorkout(session, user.id),
    };
  }

  function reportChanges() {
    const { user, endedSessions } = store.getSnapshot();
    if (endedSessions === previousSessions) return;
    const previousById = new Map(previousSessions.map((session) => [session.id, session]));
    previousSessions = endedSessions;
    const changes = endedSessions
      .filter((session) => session !== previousById.get(session.id))
      .map((session) => {
        const previous = previousById.get(session.id);
        return describeChange(session, !!previous && qualifiesForWorkout(previous, user.id));
      });
    onChanges(changes);
  }

  // A kill can fall between a save and its workout, so a recent unsynced session counts as new.
  const isOld = (session: Session) => clock.getNowMs() - Date.parse(session.createdAt) > DAY_MS;
  const { syncStates } = store.getSnapshot();
  onChanges(
    previousSessions
      .filter((session) => session.healthWorkoutId !== null || syncStates.has(session.id))
      .map((session) => describeChange(session, isOld(session))),
  );
  return store.subscribe(reportChanges);
}
