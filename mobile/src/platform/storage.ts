import AsyncStorage from '@react-native-async-storage/async-storage';

/** Durable string storage. Only a single `setItem` call may be assumed atomic. */
export interface KeyValueStorage {
  getAllKeys: () => Promise<readonly string[]>;
  /** Resolves with the values in the order of `keys`, and null for a missing key. */
  getItems: (keys: readonly string[]) => Promise<(string | null)[]>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItems: (keys: readonly string[]) => Promise<void>;
}

export const deviceStorage: KeyValueStorage = {
  getAllKeys: () => AsyncStorage.getAllKeys(),
  async getItems(keys) {
    const entries = await AsyncStorage.multiGet(keys);
    return entries.map(([, value]) => value ?? null);
  },
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  removeItems: (keys) => AsyncStorage.multiRemove(keys),
};
