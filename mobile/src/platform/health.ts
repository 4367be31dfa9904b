export interface WorkoutInterval {
  startMs: number;
  endMs: number;
}

export interface Health {
  /** Shows the system prompt on the first call, and resolves with whether writing is allowed. */
  requestPermission: () => Promise<boolean>;
  /** Never shows a prompt. */
  hasPermission: () => Promise<boolean>;
  /** Saves a pickleball workout and resolves with its id. */
  saveWorkout: (interval: WorkoutInterval) => Promise<string>;
  /** Resolves with false when this device has no workout with `workoutId`. */
  deleteWorkout: (workoutId: string) => Promise<boolean>;
}
