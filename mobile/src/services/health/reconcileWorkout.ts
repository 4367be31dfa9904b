import type { Session, ViewerSessionPayload } from '@dinkbook/core';

import type { Health } from '../../platform/health';
import type { SessionChange } from './watchSessionChanges';
import { formatSessionInterval, parseInterval, qualifiesForWorkout } from './workoutIntervals';
import type { JournalEntry, WorkoutJournal } from './workoutJournal';

export interface ReconcileContext {
  userId: string;
  health: Health;
  journal: WorkoutJournal;
  /** Records the session's one workout in its synced fields. */
  publishWorkout: (changes: ViewerSessionPayload) => Promise<void>;
}

async function findUnrecordedWorkoutIds({ health, journal }: ReconcileContext, interval: string) {
  const workoutIds = await health.findWorkoutIds(parseInterval(interval));
  // Another session may span the same interval.
  const recordedIds = new Set([...journal.entries.values()].map((entry) => entry.workoutId));
  return workoutIds.filter((workoutId) => !recordedIds.has(workoutId));
}

/**
 * Deletes the workouts of `entry` other than `publishedId`: one whose session is gone, one that
 * lost a race with another device, or one saved just before a kill. Returns whether any existed.
 */
async function deleteOrphanedWorkouts(
  context: ReconcileContext,
  { workoutId, pendingInterval }: JournalEntry,
  publishedId: string | null,
): Promise<boolean> {
  const unrecordedIds = pendingInterval
    ? await findUnrecordedWorkoutIds(context, pendingInterval)
    : [];
  let hasDeleted = false;
  for (const id of [workoutId, ...unrecordedIds]) {
    if (id && id !== publishedId && (await context.health.deleteWorkout(id))) hasDeleted = true;
  }
  return hasDeleted;
}

async function hasPublishedWorkout(health: Health, session: Session | undefined) {
  if (!session?.healthWorkoutId || !session.healthWorkoutInterval) return false;
  const workoutIds = await health.findWorkoutIds(parseInterval(session.healthWorkoutInterval));
  return workoutIds.includes(session.healthWorkoutId);
}

/** HealthKit cannot edit a workout. The delete comes first, so that two never exist at once. */
async function replaceWorkout(
  { health, journal, publishWorkout }: ReconcileContext,
  sessionId: string,
  publishedId: string | null,
  interval: string | null,
): Promise<void> {
  journal.setEntry(sessionId, { workoutId: publishedId, pendingInterval: interval ?? undefined });
  await journal.flush();
  if (publishedId) await health.deleteWorkout(publishedId);
  const workoutId = interval ? await health.saveWorkout(parseInterval(interval)) : null;
  await publishWorkout({
    sessionId,
    healthWritten: workoutId !== null,
    healthWorkoutId: workoutId,
    healthWorkoutInterval: interval,
  });
  journal.setEntry(sessionId, { workoutId });
}

/**
 * Makes this device's Health store agree with one session. It can be repeated after a failure or
 * a kill at any step. Resolves with false when work remains that needs the Health permission.
 */
export async function reconcileWorkout(
  context: ReconcileContext,
  { sessionId, needsFirstWorkout }: SessionChange,
  session: Session | undefined,
): Promise<boolean> {
  const { userId, health, journal } = context;
  const publishedId = session?.healthWorkoutId ?? null;
  const entry = journal.entries.get(sessionId) ?? { workoutId: publishedId };
  journal.setEntry(sessionId, entry);

  const interval =
    session && qualifiesForWorkout(session, userId) ? formatSessionInterval(session) : null;
  const isStale = publishedId !== null && interval !== session?.healthWorkoutInterval;
  const wasInterrupted = entry.pendingInterval !== undefined;
  const mayHaveOrphan = wasInterrupted || entry.workoutId !== publishedId;
  if (!needsFirstWorkout && !isStale && !mayHaveOrphan) return true;
  if (!(await health.hasPermission())) return false;

  const hadOrphan = await deleteOrphanedWorkouts(context, entry, publishedId);
  const shouldCreate =
    publishedId === null && interval !== null && (needsFirstWorkout || wasInterrupted || hadOrphan);
  // A device that lacks the published workout leaves an edit to the device that has it.
  const shouldReplace =
    isStale &&
    (interval === null || wasInterrupted || (await hasPublishedWorkout(health, session)));

  if (shouldCreate || shouldReplace)
    await replaceWorkout(context, sessionId, publishedId, interval);
  else journal.setEntry(sessionId, { workoutId: publishedId });
  return true;
}
