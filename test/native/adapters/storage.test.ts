import { deviceStorage } from '@dinkbook/mobile/src/platform/storage';
import { deviceTokenStore } from '@dinkbook/mobile/src/platform/tokenStore';
import { beforeEach, describe, expect, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only',
  getItemAsync: jest.fn(async () => 'stored-token'),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

describe('storage', () => {
  beforeEach(async () => {
    await AsyncStorage.clear();
    await deviceStorage.setItem('a', '1');
    await deviceStorage.setItem('b', '2');
  });

  test('reads values in the order of the keys, in one call', async () => {
    expect(await deviceStorage.getItems(['b', 'a'])).toEqual(['2', '1']);
    expect(AsyncStorage.multiGet.mock.calls).toEqual([[['b', 'a']]]);
  });

  test('reads a missing key as null', async () => {
    expect(await deviceStorage.getItems(['missing'])).toEqual([null]);
  });

  test('removes only the named keys', async () => {
    await deviceStorage.removeItems(['a']);

    expect(await deviceStorage.getAllKeys()).toEqual(['b']);
  });
});

describe('token store', () => {
  const options = { keychainAccessible: 'this device only' };

  test('saves the token for this device only', async () => {
    await deviceTokenStore.setToken('new-token');

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('dinkbook.token', 'new-token', options);
  });

  test('reads the token', async () => {
    expect(await deviceTokenStore.getToken()).toBe('stored-token');
    expect(SecureStore.getItemAsync).toHaveBeenCalledWith('dinkbook.token', options);
  });

  test('clears the token', async () => {
    await deviceTokenStore.clearToken();

    expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('dinkbook.token', options);
  });
});
