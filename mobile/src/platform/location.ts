import * as Location from 'expo-location';

export interface Coordinates {
  lat: number;
  lng: number;
}

export type PositionResult =
  { status: 'found'; coordinates: Coordinates } | { status: 'denied' } | { status: 'unavailable' };

export interface LocationProvider {
  /** Never shows a prompt. `promptable` means not granted, and that the system would still ask. */
  getPermission: () => Promise<'granted' | 'denied' | 'promptable'>;
  /** Shows the permission prompt if needed. It never rejects, and it times out by itself. */
  requestPosition: () => Promise<PositionResult>;
}

const POSITION_TIMEOUT_MS = 10_000;

/** expo-location has no timeout of its own, and indoors it can wait indefinitely. */
function getPositionWithTimeout(): Promise<Location.LocationObject> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () => reject(new Error(`No position within ${POSITION_TIMEOUT_MS} ms`)),
      POSITION_TIMEOUT_MS,
    );
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced })
      .finally(() => clearTimeout(timeoutId))
      .then(resolve, reject);
  });
}

export const deviceLocation: LocationProvider = {
  async getPermission() {
    const { granted, canAskAgain } = await Location.getForegroundPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'promptable' : 'denied';
  },
  async requestPosition() {
    try {
      const { granted } = await Location.requestForegroundPermissionsAsync();
      if (!granted) return { status: 'denied' };
      const { coords } = await getPositionWithTimeout();
      return { status: 'found', coordinates: { lat: coords.latitude, lng: coords.longitude } };
    } catch {
      // Location services are switched off, or the timeout passed.
      return { status: 'unavailable' };
    }
  },
};
