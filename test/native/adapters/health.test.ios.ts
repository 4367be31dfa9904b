import { readFileSync } from 'node:fs';

import { expect, test } from '@jest/globals';
import { NativeModules } from 'react-native';

const INTERVAL = {
  startMs: Date.parse('2027-01-05T16:30:00Z'),
  endMs: Date.parse('2027-01-05T17:15:00Z'),
};
const DATE_RANGE = { startDate: '2027-01-05T16:30:00.000Z', endDate: '2027-01-05T17:15:00.000Z' };
const WRITE_ONLY = { permissions: { read: [], write: ['Workout'] } };

const nativeMethods = {
  initHealthKit: jest.fn(),
  getAuthStatus: jest.fn(),
  saveWorkout: jest.fn(),
  getAnchoredWorkouts: jest.fn(),
  deleteWorkout: jest.fn(),
};

// As on the New Architecture, the module inherits its methods. The library reads it on import.
NativeModules.AppleHealthKit = Object.create(nativeMethods);
const { appleHealth } = jest.requireActual('@dinkbook/mobile/src/platform/health');

function mockNativeResult(methodName: string, result: unknown, error: unknown = null) {
  nativeMethods[methodName].mockImplementation((_input, callback) => callback(error, result));
}

const getNativeInputs = (methodName: string) =>
  nativeMethods[methodName].mock.calls.map(([input]) => input);

const readNativeSource = (suffix: string) =>
  readFileSync(
    require.resolve(`react-native-health/RCTAppleHealthKit/RCTAppleHealthKit${suffix}.m`),
    'utf8',
  );

test('asks only to write workouts', async () => {
  mockNativeResult('initHealthKit', true);
  mockNativeResult('getAuthStatus', { permissions: { read: [], write: [2] } });

  expect(await appleHealth.requestPermission()).toBe(true);
  expect(getNativeInputs('initHealthKit')).toEqual([WRITE_ONLY]);
  expect(getNativeInputs('getAuthStatus')).toEqual([WRITE_ONLY]);
});

test('reports a denial although initHealthKit succeeds', async () => {
  mockNativeResult('initHealthKit', true);
  mockNativeResult('getAuthStatus', { permissions: { read: [], write: [1] } });

  expect(await appleHealth.requestPermission()).toBe(false);
});

test('reads the permission without a prompt', async () => {
  mockNativeResult('getAuthStatus', { permissions: { read: [], write: [0] } });

  expect(await appleHealth.hasPermission()).toBe(false);
  expect(nativeMethods.initHealthKit).not.toHaveBeenCalled();
});

test('saves only the type, start and end', async () => {
  mockNativeResult('saveWorkout', 'WORKOUT-ID');

  expect(await appleHealth.saveWorkout(INTERVAL)).toBe('WORKOUT-ID');
  expect(getNativeInputs('saveWorkout')).toEqual([{ type: 'Pickleball', ...DATE_RANGE }]);
});

test('rejects when HealthKit reports an error', async () => {
  mockNativeResult('saveWorkout', undefined, { message: 'Not authorized' });

  await expect(appleHealth.saveWorkout(INTERVAL)).rejects.toThrow('HealthKit call failed');
});

test('finds only the workouts with the same start and end', async () => {
  const workout = { start: '2027-01-05T10:30:00.000-0600', end: '2027-01-05T11:15:00.000-0600' };
  const data = [
    { ...workout, id: 'SAME' },
    { ...workout, id: 'LONGER', end: '2027-01-05T11:30:00.000-0600' },
    { ...workout, id: 'LATER', start: '2027-01-05T10:45:00.000-0600' },
  ];
  mockNativeResult('getAnchoredWorkouts', { anchor: '', data });

  expect(await appleHealth.findWorkoutIds(INTERVAL)).toEqual(['SAME']);
  expect(getNativeInputs('getAnchoredWorkouts')).toEqual([DATE_RANGE]);
});

test.each([
  [1, true],
  [0, false],
])('a delete that removes %i workouts resolves with %s', async (deletedCount, expected) => {
  mockNativeResult('deleteWorkout', deletedCount);

  expect(await appleHealth.deleteWorkout('WORKOUT-ID')).toBe(expected);
  expect(getNativeInputs('deleteWorkout')).toEqual(['WORKOUT-ID']);
});

test.each(Object.keys(nativeMethods))('the patched native source exports %s', (methodName) => {
  expect(readNativeSource('')).toContain(`RCT_EXPORT_METHOD(${methodName}:`);
});

test('the patched native source does not call setBridge:, which React Native compiles out', () => {
  expect(readNativeSource('')).not.toContain('setBridge:');
});

test('the native source maps the Pickleball type, which would otherwise become football', () => {
  expect(readNativeSource('+TypesAndPermissions')).toContain(
    '@"Pickleball": @(HKWorkoutActivityTypePickleball)',
  );
});
