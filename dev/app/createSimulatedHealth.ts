import type { Health } from '@dinkbook/mobile/src/platform/health';

import { createBrowserId } from './createBrowserId';
import type { DeviceState, Workout } from './deviceState';

export function createSimulatedHealth(
  readState: () => DeviceState,
  updateState: (changes: Partial<DeviceState>) => void,
): Health {
  function hasPermission(): boolean {
    const { healthPromptCount, isHealthDenied } = readState();
    return healthPromptCount > 0 && !isHealthDenied;
  }

  function accessWorkouts<Result>(access: (workouts: Workout[]) => Result): Promise<Result> {
    return hasPermission()
      ? Promise.resolve(access(readState().workouts))
      : Promise.reject(new Error('Health permission is not granted'));
  }

  return {
    requestPermission() {
      updateState({ healthPromptCount: readState().healthPromptCount + 1 });
      return Promise.resolve(hasPermission());
    },
    hasPermission: () => Promise.resolve(hasPermission()),
    saveWorkout: (interval) =>
      accessWorkouts((workouts) => {
        const id = createBrowserId();
        updateState({ workouts: [...workouts, { id, type: 'Pickleball', ...interval }] });
        return id;
      }),
    findWorkoutIds: ({ startMs, endMs }) =>
      accessWorkouts((workouts) =>
        workouts
          .filter((workout) => workout.startMs === startMs && workout.endMs === endMs)
          .map((workout) => workout.id),
      ),
    deleteWorkout: (workoutId) =>
      accessWorkouts((workouts) => {
        updateState({ workouts: workouts.filter((workout) => workout.id !== workoutId) });
        return workouts.some((workout) => workout.id === workoutId);
      }),
  };
}
