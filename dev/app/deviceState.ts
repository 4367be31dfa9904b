import type { WorkoutInterval } from '@dinkbook/mobile/src/platform/health';

export interface Workout extends WorkoutInterval {
  id: string;
  type: 'Pickleball';
}

/** What a phone's operating system would hold, outside the app's own storage. */
export interface DeviceState {
  isLocationDenied: boolean;
  isHealthDenied: boolean;
  healthPromptCount: number;
  workouts: Workout[];
}

export const DEVICE_STATE_KEY = 'dinkbook-dev:device';
export const DEVICE_PANEL_PATH = '/device';

/** Springfield, Illinois, where the sample courts are. */
export const DEVICE_COORDINATES = { lat: 39.799, lng: -89.644 };

const INITIAL_DEVICE_STATE: DeviceState = {
  isLocationDenied: false,
  isHealthDenied: false,
  healthPromptCount: 0,
  workouts: [],
};

export function parseDeviceState(json: string | null): DeviceState {
  return { ...INITIAL_DEVICE_STATE, ...(JSON.parse(json ?? '{}') as Partial<DeviceState>) };
}

export function readDeviceState(): DeviceState {
  return parseDeviceState(localStorage.getItem(DEVICE_STATE_KEY));
}

export function updateDeviceState(changes: Partial<DeviceState>): void {
  localStorage.setItem(DEVICE_STATE_KEY, JSON.stringify({ ...readDeviceState(), ...changes }));
}
