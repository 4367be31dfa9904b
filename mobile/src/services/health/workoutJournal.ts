import type { KeyValueStorage } from '../../platform/storage';

export interface JournalEntry {
  /** The session's last known workout. It is needed after the session's own record is gone. */
  workoutId: string | null;
  /** Set while this device is saving a workout, so that a restart can find it and finish. */
  pendingInterval?: string;
}

/** What this device knows of an account's workouts. It outlives a sign-out, as the workouts do. */
export interface WorkoutJournal {
  /** By session id. */
  entries: ReadonlyMap<string, JournalEntry>;
  setEntry: (sessionId: string, entry: JournalEntry) => void;
  /** Writes the entries to storage if any has changed. */
  flush: () => Promise<void>;
}

export function getWorkoutJournalKey(userId: string): string {
  return `health-journal:v1:${userId}`;
}

function parseEntries(json: string | null | undefined): Map<string, JournalEntry> {
  try {
    return new Map(JSON.parse(json ?? '[]') as [string, JournalEntry][]);
  } catch {
    // The sessions' synced workout ids rebuild a corrupt journal.
    return new Map();
  }
}

export async function loadWorkoutJournal(
  storage: KeyValueStorage,
  userId: string,
): Promise<WorkoutJournal> {
  const key = getWorkoutJournalKey(userId);
  const [json] = await storage.getItems([key]);
  const entries = parseEntries(json);
  let isDirty = false;

  return {
    entries,
    setEntry(sessionId, entry) {
      const { workoutId = null, pendingInterval } = entries.get(sessionId) ?? {};
      if (entry.workoutId === workoutId && entry.pendingInterval === pendingInterval) return;
      if (entry.workoutId || entry.pendingInterval) entries.set(sessionId, entry);
      else entries.delete(sessionId);
      isDirty = true;
    },
    async flush() {
      if (!isDirty) return;
      await storage.setItem(key, JSON.stringify([...entries]));
      isDirty = false;
    },
  };
}
