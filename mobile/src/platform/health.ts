import AppleHealthKit, {
  type AnchoredQueryResults,
  type HealthKitPermissions,
  type HealthStatusResult,
} from 'react-native-health';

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
  /** Resolves with the ids of this app's workouts that span exactly `interval`. */
  findWorkoutIds: (interval: WorkoutInterval) => Promise<string[]>;
  /** Resolves with false when this device has no workout with `workoutId`. */
  deleteWorkout: (workoutId: string) => Promise<boolean>;
}

// The library declares HealthStatusCode as a type but does not export its values.
const SHARING_AUTHORIZED = 2;

const { Activities, Permissions } = AppleHealthKit.Constants;

// Without read access, a HealthKit query returns only the workouts that this app saved.
const WRITE_WORKOUTS: HealthKitPermissions = {
  permissions: { read: [], write: [Permissions.Workout] },
};

function callHealthKit<Result>(
  invoke: (callback: (error: unknown, result: Result) => void) => void,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    invoke((error, result) => {
      if (error) reject(new Error('HealthKit call failed', { cause: error }));
      else resolve(result);
    });
  });
}

/** The native parser needs milliseconds and a zone, both of which `toISOString` writes. */
function toDateRange({ startMs, endMs }: WorkoutInterval) {
  return { startDate: new Date(startMs).toISOString(), endDate: new Date(endMs).toISOString() };
}

/** The library writes the offset as "+0100", and `Date.parse` is only specified for "+01:00". */
function parseNativeDate(text: string): number {
  return Date.parse(text.replace(/([+-]\d\d)(\d\d)$/, '$1:$2'));
}

async function hasPermission(): Promise<boolean> {
  const { permissions } = await callHealthKit<HealthStatusResult>((callback) =>
    AppleHealthKit.getAuthStatus(WRITE_WORKOUTS, callback),
  );
  return permissions.write.includes(SHARING_AUTHORIZED);
}

export const appleHealth: Health = {
  async requestPermission() {
    // initHealthKit also succeeds when the user denies the prompt.
    await callHealthKit((callback) => AppleHealthKit.initHealthKit(WRITE_WORKOUTS, callback));
    return hasPermission();
  },
  hasPermission,
  saveWorkout: (interval) =>
    callHealthKit((callback) =>
      AppleHealthKit.saveWorkout(
        { type: Activities.Pickleball, ...toDateRange(interval) },
        callback,
      ),
    ),
  async findWorkoutIds(interval) {
    const { data: workouts } = await callHealthKit<AnchoredQueryResults>((callback) =>
      AppleHealthKit.getAnchoredWorkouts(toDateRange(interval), callback),
    );
    return workouts
      .filter(({ start }) => parseNativeDate(start) === interval.startMs)
      .filter(({ end }) => parseNativeDate(end) === interval.endMs)
      .map(({ id }) => id);
  },
  async deleteWorkout(workoutId) {
    const deletedCount = await callHealthKit<number>((callback) =>
      AppleHealthKit.deleteWorkout(workoutId, callback),
    );
    return deletedCount > 0;
  },
};
