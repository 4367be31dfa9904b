import type { ViewerSessionPayload } from '@dinkbook/core';

import type { Health } from '../../platform/health';
import type { KeyValueStorage } from '../../platform/storage';
import type { Account } from '../types';
import { reconcileWorkout, type ReconcileContext } from './reconcileWorkout';
import type { SessionChange } from './watchSessionChanges';
import { loadWorkoutJournal, type WorkoutJournal } from './workoutJournal';

interface WorkoutReconciler {
  addChange: (change: SessionChange) => void;
  /** Resolves with false when a retry is needed, and never rejects. Calls must not overlap. */
  reconcileChanges: () => Promise<boolean>;
  stop: () => void;
}

export function createWorkoutReconciler(
  { store, sync, actions }: Account,
  health: Health,
  storage: KeyValueStorage,
): WorkoutReconciler {
  const userId = store.getSnapshot().user.id;
  const changesBySessionId = new Map<string, SessionChange>();
  let journal: WorkoutJournal | undefined;
  let isStopped = false;

  function addChange(change: SessionChange) {
    if (changesBySessionId.get(change.sessionId)?.needsFirstWorkout) return;
    changesBySessionId.set(change.sessionId, change);
  }

  async function publishWorkout(changes: ViewerSessionPayload) {
    if (isStopped) throw new Error('Cannot publish a workout after the account is closed');
    await actions.updateViewerSessionState(changes);
  }

  /** Keeps a change that failed, or that waits for the permission, for a later pass. */
  async function reconcileChange(context: ReconcileContext, sessionId: string): Promise<boolean> {
    const change = changesBySessionId.get(sessionId);
    const session = store.getSession(sessionId);
    // Until the whole history has arrived, a missing session is not a deleted one.
    if (!change || (!session && !sync.getSnapshot().hasCompletedFirstPull)) return true;

    changesBySessionId.delete(sessionId);
    try {
      const isDone = await reconcileWorkout(context, change, session);
      if (!isDone) addChange({ sessionId, needsFirstWorkout: false });
      return true;
    } catch {
      addChange(change);
      return false;
    }
  }

  async function reconcileAll(): Promise<boolean> {
    journal ??= await loadWorkoutJournal(storage, userId);
    for (const [sessionId, { workoutId, pendingInterval }] of journal.entries) {
      if (pendingInterval || workoutId !== store.getSession(sessionId)?.healthWorkoutId) {
        addChange({ sessionId, needsFirstWorkout: false });
      }
    }

    const context = { userId, health, journal, publishWorkout };
    let hasSucceeded = true;
    for (const sessionId of [...changesBySessionId.keys()]) {
      if (!isStopped && !(await reconcileChange(context, sessionId))) hasSucceeded = false;
    }
    if (!isStopped) await journal.flush();
    return hasSucceeded;
  }

  return {
    addChange,
    reconcileChanges: async () => (await reconcileAll().catch(() => false)) || isStopped,
    stop() {
      isStopped = true;
    },
  };
}
