import { readBuildSettings } from '@dinkbook/mobile/src/platform/buildSettings';
import { createDeviceAdapters } from '@dinkbook/mobile/src/platform/createDeviceAdapters';
import { expect, test } from '@jest/globals';
import Constants from 'expo-constants';
import { impactAsync, selectionAsync } from 'expo-haptics';
import { getLocales } from 'expo-localization';
import { AppState, Linking, Platform, Share } from 'react-native';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@rnmapbox/maps', () => ({}));
jest.mock('expo-constants', () => ({ expoConfig: null }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));
jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [{ regionCode: 'US', measurementSystem: 'us' }]),
  getCalendars: () => [{ uses24hourClock: true }],
}));

const API_URL = 'https://api.example.com';
const createAdapters = (settings = {}) => createDeviceAdapters({ apiUrl: API_URL, ...settings });

test('offers Apple Health and Apple sign-in on iOS only', () => {
  const { health, appleSignIn } = createAdapters();

  expect(health !== null).toBe(Platform.OS === 'ios');
  expect(appleSignIn !== null).toBe(Platform.OS === 'ios');
});

test('offers a map only with a Mapbox token', () => {
  expect(createAdapters().CourtMap).toBeNull();
  expect(createAdapters({ mapboxToken: 'pk.token' }).CourtMap).toEqual(expect.any(Function));
});

test('reads the settings that the build embedded', () => {
  Constants.expoConfig = { extra: { apiUrl: API_URL, mapboxToken: 'pk.token' } };

  expect(readBuildSettings()).toEqual({ apiUrl: API_URL, mapboxToken: 'pk.token' });
});

test('refuses to start without an API address', () => {
  Constants.expoConfig = { extra: {} };

  expect(readBuildSettings).toThrow('API_URL');
});

test('opens a link in the browser', async () => {
  await createAdapters().links.openUrl('https://example.com/book');

  expect(Linking.openURL.mock.calls).toEqual([['https://example.com/book']]);
});

test('opens the settings of the app', async () => {
  await createAdapters().links.openAppSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('shares text as a message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await createAdapters().sharing.shareText('Dana won');

  expect(share.mock.calls).toEqual([[{ message: 'Dana won' }]]);
});

test.each([
  ['playSelection', selectionAsync, []],
  ['playImpact', impactAsync, ['medium']],
])('%s gives one haptic', (methodName, libraryFunction, expectedArguments) => {
  createAdapters().haptics[methodName]();

  expect(libraryFunction.mock.calls).toEqual([expectedArguments]);
});

test.each([
  ['US', 'us', 'mi'],
  ['GB', 'uk', 'mi'],
  ['CA', 'metric', 'km'],
])('region %s with the %s system measures in %s', (regionCode, measurementSystem, distanceUnit) => {
  getLocales.mockReturnValueOnce([{ regionCode, measurementSystem }]);

  expect(createAdapters().region).toEqual({ regionCode, distanceUnit, uses24HourClock: true });
});

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('the app state %s gives isInForeground %s', (state, expected) => {
  AppState.currentState = state;

  expect(createAdapters().appLifecycle.isInForeground()).toBe(expected);
});

test('unsubscribing removes the app state listener', () => {
  const listener = jest.fn();

  createAdapters().appLifecycle.subscribe(listener)();

  expect(AppState.addEventListener.mock.calls).toEqual([['change', listener]]);
  expect(AppState.addEventListener.mock.results[0].value.remove).toHaveBeenCalledTimes(1);
});
