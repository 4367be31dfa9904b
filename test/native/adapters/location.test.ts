import { deviceLocation } from '@dinkbook/mobile/src/platform/location';
import { beforeEach, expect, test } from '@jest/globals';
import * as Location from 'expo-location';

jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location').Accuracy,
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

beforeEach(() => {
  jest.useFakeTimers();
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
});

test('returns the position at balanced accuracy', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 39, longitude: -89 } });

  expect(await deviceLocation.requestPosition()).toEqual({
    status: 'found',
    coordinates: { lat: 39, lng: -89 },
  });
  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({
    accuracy: Location.Accuracy.Balanced,
  });
});

test('asks for no position after a denial', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await deviceLocation.requestPosition()).toEqual({ status: 'denied' });
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('is unavailable when location services are off', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

  expect(await deviceLocation.requestPosition()).toEqual({ status: 'unavailable' });
});

test('is unavailable after ten seconds without a position', async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const result = deviceLocation.requestPosition();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await result).toEqual({ status: 'unavailable' });
});

test.each([
  { granted: true, canAskAgain: true, expected: 'granted' },
  { granted: false, canAskAgain: true, expected: 'promptable' },
  { granted: false, canAskAgain: false, expected: 'denied' },
])(
  'reads granted $granted and canAskAgain $canAskAgain as $expected, without a prompt',
  async ({ expected, ...permission }) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(permission);

    expect(await deviceLocation.getPermission()).toBe(expected);
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  },
);
