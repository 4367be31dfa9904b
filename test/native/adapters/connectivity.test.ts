import { createDeviceConnectivity } from '@dinkbook/mobile/src/platform/connectivity';
import { afterEach, beforeEach, expect, test } from '@jest/globals';
import { DeviceEventEmitter, NativeModules } from 'react-native';

const WIFI = { type: 'wifi', isConnected: true, isInternetReachable: true };
const NO_NETWORK = { type: 'none', isConnected: false, isInternetReachable: false };

const fetchSpy = jest.spyOn(globalThis, 'fetch');

async function emitNetworkState(state: object) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
  await jest.advanceTimersByTimeAsync(0);
}

async function startConnectivity() {
  const connectivity = createDeviceConnectivity('https://api.example.com');
  await jest.advanceTimersByTimeAsync(0);
  return connectivity;
}

beforeEach(() => {
  jest.useFakeTimers();
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(WIFI);
  fetchSpy.mockResolvedValue({ status: 204 });
});

afterEach(() => jest.clearAllTimers());

test('probes only the health check of the API', async () => {
  await startConnectivity();

  const probedUrls = new Set(fetchSpy.mock.calls.map(([url]) => url));
  expect([...probedUrls]).toEqual(['https://api.example.com/healthz']);
});

test('counts an unknown state as online', () => {
  expect(createDeviceConnectivity('https://api.example.com').isOnline()).toBe(true);
});

test('notifies once when the network goes and once when it returns', async () => {
  const connectivity = await startConnectivity();
  const observedStates = [];
  connectivity.subscribe(() => observedStates.push(connectivity.isOnline()));

  await emitNetworkState(NO_NETWORK);
  await emitNetworkState(WIFI);

  expect(observedStates).toEqual([false, true]);
});

test('counts a captive portal as offline', async () => {
  fetchSpy.mockResolvedValue({ status: 200 });

  expect((await startConnectivity()).isOnline()).toBe(false);
});
