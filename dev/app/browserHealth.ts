import type { Health } from '@dinkbook/mobile/src/platform/health';

import { createBrowserId } from './createBrowserId';
import { readDeviceState, updateDeviceState, type Workout } from './deviceState';

function hasPermission(): boolean {
  const { healthPromptCount, isHealthDenied } = readDeviceState();
  return healthPromptCount > 0 && !isHealthDenied;
}

function readWorkouts(): Promise<Workout[]> {
  return hasPermission()
    ? Promise.resolve(readDeviceState().workouts)
    : Promise.reject(new Error('Health permission is not granted'));
}

export const browserHealth: Health = {
  requestPermission() {
    updateDeviceState({ healthPromptCount: readDeviceState().healthPromptCount + 1 });
    return Promise.resolve(hasPermission());
  },
  hasPermission: () => Promise.resolve(hasPermission()),
  async saveWorkout({ startMs, endMs }) {
    const workout: Workout = { id: createBrowserId(), type: 'Pickleball', startMs, endMs };
    updateDeviceState({ workouts: [...(await readWorkouts()), workout] });
    return workout.id;
  },
  async findWorkoutIds({ startMs, endMs }) {
    return (await readWorkouts())
      .filter((workout) => workout.startMs === startMs && workout.endMs === endMs)
      .map((workout) => workout.id);
  },
  async deleteWorkout(workoutId) {
    const workouts = await readWorkouts();
    updateDeviceState({ workouts: workouts.filter((workout) => workout.id !== workoutId) });
    return workouts.some((workout) => workout.id === workoutId);
  },
};
